import { can } from '@lukluk/domain/businesses/roles';
import { isId } from '@lukluk/domain/validation/fields';
import { useTranslation } from 'react-i18next';
import { ShopSwitcher } from '../../../components/businesses/ShopSwitcher';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { VisibilityCaption } from '../../../components/inventory/visibility';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  useLayout,
} from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useOwnProducts } from '../../../services/inventory';
import { useLanguage } from '../../../stores/preferences';
import { OwnProductRow } from './OwnProductRow';
import { NoneMatch, ProductFilters } from './ProductFilters';

const readFilters = ({ q, category, hidden, outOfStock }) => ({
  q,
  category: isId(category) ? category : undefined,
  hidden: hidden === 'true' || undefined,
  outOfStock: outOfStock === 'true' || undefined,
});

const renderProduct = ({ item }) => <OwnProductRow product={item} />;

export function ProductsScreen({ route }) {
  const { businessId } = route.params;
  const { t } = useTranslation('inventory');
  const { data: business } = useBusiness(businessId);
  const [filters, onFilter] = useAddressFilters(readFilters);
  const products = useOwnProducts(businessId, { ...filters, language: useLanguage() });
  const AddButton = useLayout().isWide ? Button : IconButton;

  const mayImport = can(business.role, 'importProducts');
  const isFiltered = Object.values(filters).some(Boolean);
  const isBare = !isFiltered && products.data?.length === 0 && !products.isPlaceholderData;
  const linkTo = (screen, params) => ({ screen, params: { businessId, ...params } });
  const add = {
    icon: 'add',
    label: t('products.add'),
    to: linkTo('ProductEditor', { productId: 'new' }),
  };

  const header = (
    <>
      <Row wrap>
        <Button
          small
          variant="soft"
          icon="folder-open-outline"
          label={t('categories.title')}
          to={linkTo('Categories')}
        />
        {mayImport && (
          <Button
            small
            variant="soft"
            icon="swap-vertical"
            label={t('products.import')}
            to={linkTo('Import')}
          />
        )}
      </Row>
      {!isBare && <ProductFilters businessId={businessId} filters={filters} onFilter={onFilter} />}
      {products.data?.length > 0 && <VisibilityCaption />}
    </>
  );
  const noneYet = (
    <EmptyState
      icon="cube-outline"
      title={t('products.emptyTitle')}
      message={t('products.emptyMessage')}
    >
      <Button {...add} label={t('products.addFirst')} />
      {mayImport && (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('start.title', { ns: 'imports' })}
          to={linkTo('Import')}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      scroll={false}
      eyebrow={<ShopSwitcher businessId={businessId} />}
      title={t('products.title')}
      actions={<AddButton variant="primary" {...add} />}
      onRefresh={products.refetch}
    >
      <PagedList
        query={products}
        renderItem={renderProduct}
        header={header}
        empty={isBare ? noneYet : <NoneMatch onFilter={onFilter} />}
      />
    </Screen>
  );
}
