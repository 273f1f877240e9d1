import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../../components/inventory/DeleteButton';
import { useDeleteProduct } from '../../../services/inventory';

export function DeleteProduct({ product, onDeleted }) {
  const { t } = useTranslation('inventory');
  return (
    <DeleteButton
      item={product}
      removal={useDeleteProduct(product.businessId, product.id)}
      label={t('editor.delete')}
      consequence={t('editor.deleteMessage')}
      onDeleted={onDeleted}
    />
  );
}
