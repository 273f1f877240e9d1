// The parts of one shop's line, drawn from a CellView.
import { qtyAndName } from '@lukluk/domain/comparisons/view/cellView';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footnote, Text } from '../../../components/kit';

export const Remarks = ({ remarks }) =>
  remarks.map((remark) => <Footnote key={remark}>{remark}</Footnote>);

/** What the shop calls it and how many it gives, unless the row says the same. */
export function OwnName({ row, cell }) {
  const isSame = cell.name === null || (cell.name === row.name && cell.qty === row.qty);
  return !isSame && <Text variant="small">{qtyAndName(cell)}</Text>;
}

/** Struck out where the offer's total leaves it out. */
export function Amount({ cell: { amountVt, isCounted = true }, isMuted, variant = 'strong' }) {
  if (amountVt === null) return null;
  return (
    <Text
      variant={variant}
      level={0}
      color={isCounted && !isMuted ? 'ink' : 'muted'}
      style={!isCounted && styles.struck}
    >
      {formatVatu(amountVt)}
    </Text>
  );
}

/** Not for another pack or product, whose price beside the others' would mislead. */
export function UnitPrice({ cell: { qty, unitVt, marks } }) {
  const { t } = useTranslation('comparisons');
  const isUnlike = marks.some(({ kind }) => kind === 'otherPack' || kind === 'substitute');
  if (unitVt === null || qty === 1 || isUnlike) return null;
  return <Footnote>{t('rows.each', { unitVt })}</Footnote>;
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
