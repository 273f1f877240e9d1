import { pairEdit } from '@lukluk/domain/comparisons/packs';
import { useTranslation } from 'react-i18next';
import { Differences } from '../../../components/catalog/Differences';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  Footnote,
  OfflineReason,
  Row,
  Stack,
  Text,
} from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';
import { ItemName, useShopsAskedFor } from './rowParts';
import { useRowEditor } from './sheets/rowEditing';

/** Two rows that may be one, each with the shops that were asked for it. */
export function NearMatch({ pair }) {
  const shopsAskedFor = useShopsAskedFor();
  return [pair.row, pair.other].map((row) => (
    <Stack key={row.id} gap="none">
      <ItemName row={row} />
      <Footnote numberOfLines={2}>{shopsAskedFor(row)}</Footnote>
      {row === pair.other && <Differences match={pair} />}
    </Stack>
  ));
}

/** Asks about one near match at a time. Until they are paired, each shop seems to lack an item. */
export function SameItemPrompt() {
  const { t } = useTranslation('comparisons');
  const { nearMatches: pairs, open } = useShownComparison();
  const { apply, disabled, error } = useRowEditor();
  if (pairs.length === 0) return null;

  const [{ row, other }] = pairs;
  const sure = pairs.filter(({ fit }) => fit === 'sure');
  const answer = { small: true, disabled };
  return (
    <Card>
      <Row>
        <Text variant="heading" grow>
          {t('sameItem.title')}
        </Text>
        <Badge tone="warning" label={t('sameItem.toCheck', { count: pairs.length })} />
      </Row>
      <NearMatch pair={pairs[0]} />
      <ErrorNotice error={error} />
      <Row wrap>
        <Button
          {...answer}
          label={t('sameItem.yes')}
          onPress={() => apply([pairEdit(row, other)])}
        />
        <Button
          {...answer}
          variant="secondary"
          label={t('sameItem.no')}
          onPress={() => apply([{ type: 'keepApart', lineId: row.id, otherLineId: other.id }])}
        />
        {sure.length > 1 && (
          <Button
            {...answer}
            variant="ghost"
            label={t('sameItem.all', { count: sure.length })}
            onPress={() => open('pairAll', { pairs: sure })}
          />
        )}
      </Row>
      <OfflineReason />
    </Card>
  );
}
