import { useTranslation } from 'react-i18next';
import { useNameOf } from '../catalog/hooks';
import { Button, confirm, ErrorNotice, toast } from '../kit';

/** Deletes a product or a category through its `removal` mutation, after asking. */
export function DeleteButton({ item, removal, consequence, onDeleted, ...button }) {
  const { t } = useTranslation('inventory');
  const name = useNameOf()(item);

  function finish() {
    toast(t('deletion.done', { name }));
    onDeleted();
  }

  async function askAndDelete() {
    const isSure = await confirm({
      title: t('deletion.question', { name }),
      message: consequence,
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (isSure) removal.mutate(undefined, { onSuccess: finish });
  }

  return (
    <>
      <ErrorNotice error={removal.error} />
      <Button
        small
        needsNetwork
        variant="danger"
        icon="trash-outline"
        busy={removal.isPending}
        onPress={askAndDelete}
        {...button}
      />
    </>
  );
}
