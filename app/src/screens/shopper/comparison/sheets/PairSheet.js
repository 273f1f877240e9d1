import { packCount } from '@lukluk/domain/comparisons/inputs';
import { pairEdit, pairingOf } from '@lukluk/domain/comparisons/packs';
import { canPair } from '@lukluk/domain/comparisons/suggestions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Form, NumberField, SubmitButton, useForm } from '../../../../components/form';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  ListRow,
  OfflineReason,
  Row,
  Sheet,
  Stack,
  Text,
  TickBox,
} from '../../../../components/kit';
import { useRearrange } from '../../../../services/comparisons';
import { toggled } from '../../../../utils/lists';
import { useShownComparison } from '../ComparisonContext';
import { useBatches, useShopsAskedFor } from '../rowParts';
import { NearMatch } from '../SameItemPrompt';
import { useRowEditor } from './rowEditing';

const ROWS_AT_FIRST = 40;

/** Sizes that cannot be compared, such as sheets of 3 m and of 2.4 m, are the shopper's to judge. */
function PackCountSheet({ pairing: { kept, joining, edits }, onClose }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const rearrange = useRearrange(useShownComparison().id);
  const form = useForm({
    schema: packCount,
    initialValues: { qty: '' },
    onSubmit: ({ qty }) => rearrange.mutateAsync({ edits: edits(qty) }).then(onClose),
  });
  const facts = { other: nameOf(joining), qty: kept.wantedQty, item: nameOf(kept) };
  return (
    <Sheet title={t('row.otherSize')} footer={<SubmitButton form={form} />} onClose={onClose}>
      <Text>{t('row.howMany', facts)}</Text>
      <Form form={form}>
        <NumberField
          name="qty"
          label={t('row.quantity')}
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      </Form>
    </Sheet>
  );
}

export function PairSheet({ row, onClose }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const shopsAskedFor = useShopsAskedFor();
  const { apply, disabled, error } = useRowEditor();
  const [unsized, setUnsized] = useState(null);
  const pairable = useShownComparison().rows.filter((other) => canPair(row, other));
  const { shown, more } = useBatches(pairable, ROWS_AT_FIRST);
  if (unsized) return <PackCountSheet pairing={unsized} onClose={onClose} />;

  function pairWith(other) {
    const pairing = pairingOf(row, other);
    if (pairing.needsQty) setUnsized(pairing);
    else apply(pairing.edits(), onClose);
  }
  return (
    <Sheet title={t('row.pairTitle', { item: nameOf(row) })} onClose={onClose}>
      <ErrorNotice error={error} />
      <OfflineReason />
      <ListGroup>
        {shown.map((other) => (
          <ListRow
            key={other.id}
            title={nameOf(other)}
            subtitle={shopsAskedFor(other)}
            disabled={disabled}
            onPress={() => pairWith(other)}
          />
        ))}
      </ListGroup>
      {more}
    </Sheet>
  );
}

/** Shows every one of the close `pairs` before joining those that stay ticked. */
export function PairAllSheet({ pairs, onClose }) {
  const { t } = useTranslation('comparisons');
  const { apply, disabled, error } = useRowEditor();
  const [ticked, setTicked] = useState(pairs);
  const pairTicked = () =>
    apply(
      ticked.map(({ row, other }) => pairEdit(row, other)),
      onClose,
    );
  return (
    <Sheet title={t('sameItem.title')} onClose={onClose}>
      <Stack gap="sm">
        {pairs.map((pair) => (
          <Card
            key={pair.row.id}
            role="checkbox"
            aria-checked={ticked.includes(pair)}
            onPress={() => setTicked(toggled(ticked, pair))}
          >
            <Row gap="md">
              <TickBox isTicked={ticked.includes(pair)} />
              <Stack gap="sm" grow>
                <NearMatch pair={pair} />
              </Stack>
            </Row>
          </Card>
        ))}
      </Stack>
      <ErrorNotice error={error} />
      <OfflineReason />
      {/* After the list, and not in a footer, so that no pair is joined unseen. */}
      <Button
        label={t('sameItem.pair', { count: ticked.length })}
        disabled={disabled || ticked.length === 0}
        onPress={pairTicked}
      />
    </Sheet>
  );
}
