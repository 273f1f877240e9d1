import { canPair } from '@lukluk/domain/comparisons/suggestions';
import { formatNumber } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import {
  Button,
  Card,
  Checkbox,
  ErrorNotice,
  ListGroup,
  ListRow,
  OfflineReason,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../../components/kit';
import { useRearrange } from '../../../../services/comparisons';
import { useOnline } from '../../../../services/connection';
import { useShownComparison } from '../ComparisonContext';
import { useShopsAskedFor } from '../rowParts';

function useRowEditor() {
  const rearrange = useRearrange(useShownComparison().id);
  return {
    error: rearrange.error,
    disabled: !useOnline() || rearrange.isPending,
    apply: (edit, onSuccess) => rearrange.mutate({ edits: [edit] }, { onSuccess }),
  };
}

function LineCard({ cell: { requestId, line, sameAmount }, others, editor: { apply, disabled } }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const { shop } = useShownComparison().offerOf(requestId);
  const lineId = line.id;
  return (
    <Card gap="xs">
      <Row>
        <Stack gap="none" grow>
          <Text variant="small" color="muted">
            {shop.name}
          </Text>
          <Text variant="label">{`${formatNumber(line.qty)} × ${nameOf(line)}`}</Text>
        </Stack>
        {others.length > 0 && (
          <Button
            small
            variant="secondary"
            label={t('row.unpair')}
            aria-label={`${t('row.unpair')}: ${shop.name}`}
            disabled={disabled}
            onPress={() => apply({ type: 'unpair', lineId })}
          />
        )}
      </Row>
      {(sameAmount || others.some((other) => other.line.qty !== line.qty)) && (
        <Checkbox
          label={t('row.sameAmount')}
          value={sameAmount}
          disabled={disabled}
          onChange={(isOn) => apply({ type: 'setSameAmount', lineId, sameAmount: isOn })}
        />
      )}
    </Card>
  );
}

/** What each shop was asked for in one row, and the ways to rearrange it. */
export function RowSheet({ row, onClose }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const { rows, open } = useShownComparison();
  const editor = useRowEditor();
  const asked = row.cells.filter(({ line }) => line);
  const { id: lineId, dropped } = row;

  const footer = (
    <>
      <ErrorNotice error={editor.error} />
      <OfflineReason />
      {rows.some((other) => canPair(row, other)) && (
        <Button
          variant="soft"
          icon="link"
          label={t('row.pair')}
          onPress={() => open('pair', { lineId })}
        />
      )}
      <Button
        variant="secondary"
        label={t(dropped ? 'row.restore' : 'row.drop')}
        disabled={editor.disabled}
        onPress={() => editor.apply({ type: 'setDropped', lineId, dropped: !dropped }, onClose)}
      />
      <Text variant="small" color="muted" align="center">
        {t('row.dropHint')}
      </Text>
    </>
  );
  return (
    <Sheet title={nameOf(row)} footer={footer} onClose={onClose}>
      <Stack gap="sm">
        {asked.map((cell) => (
          <LineCard
            key={cell.requestId}
            cell={cell}
            others={asked.filter((other) => other !== cell)}
            editor={editor}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export function PairSheet({ row, onClose }) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const shopsAskedFor = useShopsAskedFor();
  const { apply, disabled, error } = useRowEditor();
  const pairable = useShownComparison().rows.filter((other) => canPair(row, other));
  return (
    <Sheet title={t('row.pairTitle', { item: nameOf(row) })} onClose={onClose}>
      <ErrorNotice error={error} />
      <OfflineReason />
      <ListGroup>
        {pairable.map((other) => (
          <ListRow
            key={other.id}
            title={nameOf(other)}
            subtitle={shopsAskedFor(other)}
            disabled={disabled}
            onPress={() => apply({ type: 'pair', lineId: row.id, otherLineId: other.id }, onClose)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
