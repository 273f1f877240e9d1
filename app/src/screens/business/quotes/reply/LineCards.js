import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Sheet } from '../../../../components/kit';
import { useVatModeText } from '../../../../components/quotes/hooks';
import { plainColumn } from '../../../../platform/longRows';
import { ItemSearch } from './ItemSearch';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { useReplyLines } from './useReplyLines';

const AddItem = memo(function AddItem({ businessId, onAdd }) {
  const { t } = useTranslation('desk');
  const [isOpen, setOpen] = useState(false);
  function add(offer) {
    setOpen(false);
    onAdd(offer);
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label={t('search.add')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('search.add')} onClose={() => setOpen(false)}>
        <ItemSearch autoFocus businessId={businessId} label={t('search.label')} onChoose={add} />
      </Sheet>
    </>
  );
});

export function LineCards({ request, form }) {
  const { t } = useTranslation('desk');
  const { businessId, shop } = request;
  const { rows, actions, canAdd, sureCount, takeSure } = useReplyLines(request, form);
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <Section title={t('table.title')} hint={useVatModeText(shop)}>
      {sureCount > 1 && (
        <Button
          variant="soft"
          label={t('table.takeSure', { count: sureCount })}
          onPress={takeSure}
        />
      )}
      <Card flush role="list" aria-label={t('table.title')} style={plainColumn}>
        {rows.map((row) => (
          <LineCard key={row.index} {...row} onOpen={setOpenIndex} />
        ))}
      </Card>
      {canAdd && <AddItem businessId={businessId} onAdd={actions.add} />}
      {rows[openIndex] && (
        <LineSheet
          businessId={businessId}
          row={rows[openIndex]}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
}
