import { useTranslation } from 'react-i18next';
import { Button, EmptyState, hasContent, PlaceholderScreen } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useCreateProduct, useOwnProduct, useUpdateProduct } from '../../../services/inventory';
import { ProductForm } from './ProductForm';

function NewProduct({ business }) {
  return <ProductForm business={business} save={useCreateProduct(business.id)} />;
}

function ExistingProduct({ business, productId }) {
  const { t } = useTranslation('inventory');
  const product = useOwnProduct(business.id, productId);
  const update = useUpdateProduct(business.id, productId);
  if (hasContent(product)) {
    return <ProductForm business={business} product={product.data} save={update} />;
  }
  const gone = (
    <EmptyState icon="cube-outline" title={t('editor.goneTitle')}>
      <Button
        label={t('editor.backToList')}
        to={{ screen: 'Products', params: { businessId: business.id } }}
      />
    </EmptyState>
  );
  return (
    <PlaceholderScreen query={product} notFound={gone} title={t('editor.title')} width="wide" />
  );
}

export function ProductEditorScreen({ route }) {
  const { businessId, productId } = route.params;
  const { data: business } = useBusiness(businessId);
  if (productId === 'new') return <NewProduct business={business} />;
  return <ExistingProduct business={business} productId={productId} />;
}
