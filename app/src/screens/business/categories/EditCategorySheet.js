import { useTranslation } from 'react-i18next';
import { CategorySheet } from '../../../components/inventory/CategorySheet';
import { DeleteButton } from '../../../components/inventory/DeleteButton';
import { Button, Stack } from '../../../components/kit';
import { useDeleteCategory, useUpdateCategory } from '../../../services/inventory';
import { MoveAndDelete } from './MoveAndDelete';

export function EditCategorySheet({ category, onSaved, onClose }) {
  const { id, businessId, productCount, hasChildren } = category;
  const { t } = useTranslation('inventory');
  const update = useUpdateCategory(businessId, id);
  const removal = useDeleteCategory(businessId, id);
  return (
    <CategorySheet
      businessId={businessId}
      category={category}
      save={update}
      onSaved={onSaved}
      onClose={onClose}
    >
      <Stack gap="sm">
        {productCount > 0 && (
          <Button
            small
            variant="secondary"
            icon="cube-outline"
            label={t('categories.seeProducts')}
            to={{ screen: 'Products', params: { businessId, category: id } }}
            onPress={onClose}
          />
        )}
        {productCount > 0 || hasChildren ? (
          <MoveAndDelete category={category} removal={removal} onDeleted={onClose} />
        ) : (
          <DeleteButton
            item={category}
            removal={removal}
            label={t('categories.delete')}
            consequence={t('categories.deleteMessage')}
            onDeleted={onClose}
          />
        )}
      </Stack>
    </CategorySheet>
  );
}
