import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, ListRow, OfflineReason, Sheet, toast } from '../../../components/kit';
import { BuyerFields } from '../../../components/quotes/BuyerFields';
import { useNameBuyer } from '../../../services/quotes';

/** Names a request's organisation and order number, which is often known only after accepting. */
export function BuyerRow({ request }) {
  const { t } = useTranslation('quotes');
  const [isOpen, setOpen] = useState(false);
  const [edits, setEdits] = useState({});
  const saving = useNameBuyer(request.id);

  function finish() {
    toast(t('saved'));
    setEdits({});
    setOpen(false);
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} namespace="quotes" />
      <OfflineReason />
      <Button
        needsNetwork
        label={t('actions.save')}
        busy={saving.isPending}
        onPress={() => saving.mutate(edits, { onSuccess: finish })}
      />
    </>
  );
  return (
    <>
      <ListRow icon="create-outline" title={t('buyer.edit')} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('buyer.edit')}
        footer={footer}
        onClose={() => setOpen(false)}
      >
        <BuyerFields
          buyer={{ ...request, ...edits }}
          onChange={(changes) => setEdits({ ...edits, ...changes })}
        />
      </Sheet>
    </>
  );
}
