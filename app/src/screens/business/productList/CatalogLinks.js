import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, useLayout } from '../../../components/kit';

const LINKS = [
  { screen: 'Categories', icon: 'folder-open-outline', label: 'categories.title' },
  { screen: 'Import', icon: 'swap-vertical', label: 'products.import', access: 'importProducts' },
  { screen: 'RecentChanges', icon: 'time-outline', label: 'changes:recent.title' },
];

export const toEditor = (businessId, productId) => ({
  screen: 'ProductEditor',
  params: { businessId, productId },
});

/** Buttons to the other ways of working on the catalog. */
export function CatalogLinks({ business }) {
  const { t } = useTranslation('inventory');
  const variant = useLayout().isWide ? 'secondary' : 'soft';
  return LINKS.filter(({ access = 'editCatalog' }) => can(business.role, access)).map(
    ({ screen, icon, label }) => (
      <Button
        key={screen}
        small
        variant={variant}
        icon={icon}
        label={t(label)}
        to={{ screen, params: { businessId: business.id } }}
      />
    ),
  );
}

export function NoProductsYet({ business }) {
  const { t } = useTranslation('inventory');
  return (
    <EmptyState
      icon="cube-outline"
      title={t('products.emptyTitle')}
      message={t('products.emptyMessage')}
    >
      <Button icon="add" label={t('products.addFirst')} to={toEditor(business.id, 'new')} />
      {can(business.role, 'importProducts') && (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('start.title', { ns: 'imports' })}
          to={{ screen: 'Import', params: { businessId: business.id } }}
        />
      )}
    </EmptyState>
  );
}
