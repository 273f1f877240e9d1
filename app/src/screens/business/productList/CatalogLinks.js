import { can } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components/kit';

const LINKS = {
  Import: { icon: 'swap-vertical', label: 'products.import', access: 'importProducts' },
  AddPhotos: { icon: 'images-outline', label: 'photos:title' },
  Categories: { icon: 'folder-open-outline', label: 'categories.title' },
  SuggestedGroups: { icon: 'albums-outline', label: 'groups:suggested.link' },
  RecentChanges: { icon: 'time-outline', label: 'changes:recent.title' },
};

export const toProductEditor = (businessId, productId) => ({
  screen: 'ProductEditor',
  params: { businessId, productId },
});

/** Buttons to the other ways of working on the catalog: all of them, unless `screens` says which. */
export function CatalogLinks({ business, screens = Object.keys(LINKS), variant = 'soft' }) {
  const { t } = useTranslation('inventory');
  return screens
    .filter((screen) => can(business.role, LINKS[screen].access ?? 'editCatalog'))
    .map((screen) => (
      <Button
        key={screen}
        small
        variant={variant}
        icon={LINKS[screen].icon}
        label={t(LINKS[screen].label)}
        to={{ screen, params: { businessId: business.id } }}
      />
    ));
}

export function NoProductsYet({ business }) {
  const { t } = useTranslation('inventory');
  return (
    <EmptyState
      icon="cube-outline"
      title={t('products.emptyTitle')}
      message={t('products.emptyMessage')}
    >
      <Button icon="add" label={t('products.addFirst')} to={toProductEditor(business.id, 'new')} />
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
