import { suggestPairs } from '@lukluk/domain/comparisons/suggestions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Differences } from '../../../components/catalog/Differences';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  OfflineReason,
  Row,
  Stack,
  Text,
} from '../../../components/kit';
import { useRearrange } from '../../../services/comparisons';
import { useShownComparison } from './ComparisonContext';
import { ItemName, useShopsAskedFor } from './rowParts';

const editOf = (type, { row, other }) => ({ type, lineId: row.id, otherLineId: other.id });

/** Asks about one near match at a time. Until they are paired, each shop seems to lack an item. */
export function SameItemPrompt() {
  const { t } = useTranslation('comparisons');
  const { id, rows } = useShownComparison();
  const shopsAskedFor = useShopsAskedFor();
  const rearrange = useRearrange(id);
  const pairs = useMemo(() => suggestPairs(rows), [rows]);
  if (pairs.length === 0) return null;

  const [first] = pairs;
  const sure = pairs.filter(({ fit }) => fit === 'sure');
  const answer = (type, answered) => ({
    small: true,
    needsNetwork: true,
    disabled: rearrange.isPending,
    onPress: () => rearrange.mutate({ edits: answered.map((pair) => editOf(type, pair)) }),
  });
  return (
    <Card>
      <Row>
        <Text variant="heading" grow>
          {t('sameItem.title')}
        </Text>
        <Badge tone="warning" label={t('sameItem.toCheck', { count: pairs.length })} />
      </Row>
      {[first.row, first.other].map((row) => (
        <Stack key={row.id} gap="none">
          <ItemName row={row} />
          <Text variant="small" color="muted" numberOfLines={2}>
            {shopsAskedFor(row)}
          </Text>
          {row === first.other && <Differences match={first} />}
        </Stack>
      ))}
      <ErrorNotice error={rearrange.error} />
      <Row wrap>
        <Button label={t('sameItem.yes')} {...answer('pair', [first])} />
        <Button variant="secondary" label={t('sameItem.no')} {...answer('keepApart', [first])} />
        {sure.length > 1 && (
          <Button
            variant="ghost"
            label={t('sameItem.all', { count: sure.length })}
            {...answer('pair', sure)}
          />
        )}
      </Row>
      <OfflineReason />
    </Card>
  );
}
