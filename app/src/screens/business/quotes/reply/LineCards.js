import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Sheet } from '../../../../components/kit';
import { useVatModeText } from '../../../../components/quotes/hooks';
import { plainColumn } from '../../../../platform/longRows';
import { ItemSearch } from './ItemSearch';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { TakeSure, useSureMatches } from './TakeSure';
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
  const { rows, drawn, actions, canAdd } = useReplyLines(request, form);
  const sure = useSureMatches(request, form);
  const [opened, setOpened] = useState(null);
  return (
    <Section title={t('table.title')} hint={useVatModeText(shop)}>
      {sure.count > 1 && <TakeSure sure={sure} />}
      <Card flush role="list" aria-label={t('table.title')} style={plainColumn}>
        {drawn.map((row) => (
          <LineCard key={row.index} {...row} onOpen={setOpened} />
        ))}
      </Card>
      {canAdd && <AddItem businessId={businessId} onAdd={actions.add} />}
      {rows[opened?.index] && (
        <LineSheet
          businessId={businessId}
          row={rows[opened.index]}
          startsAtSearch={opened.startsAtSearch}
          onClose={() => setOpened(null)}
        />
      )}
    </Section>
  );
}
