import { formatNumber } from '@lukluk/domain/money/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { Text, Toggle } from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';

const MOST_GOODS_NAMED = 2;
// With more rows than these, what follows them is out of sight.
const MOST_ROWS_IN_VIEW = 5;

export function ItemName({ row, ...props }) {
  const nameOf = useNameOf();
  return (
    <Text variant="strong" color={row.dropped ? 'muted' : 'ink'} {...props}>
      {nameOf(row)}
      <Text color="muted">{` ×\u00a0${formatNumber(row.wantedQty)}`}</Text>
    </Text>
  );
}

/** Returns a function that names the shops that have a line in a row. */
export function useShopsAskedFor() {
  const { offers } = useShownComparison();
  return ({ cells }) =>
    offers.flatMap(({ shop }, column) => (cells[column].line ? shop.name : [])).join(', ');
}

/** The rows to show, the dropped ones last, and the "Differences only" switch that filters them. */
export function useShownRows() {
  const { t } = useTranslation('comparisons');
  const { rows, offers } = useShownComparison();
  const [isFiltered, setFiltered] = useState(false);
  return {
    rows: rows
      .filter(({ differs, dropped }) => !isFiltered || (differs && !dropped))
      .sort((a, b) => a.dropped - b.dropped),
    isLong: rows.length > MOST_ROWS_IN_VIEW,
    filter: offers.some(({ quotation }) => quotation) && (
      <Toggle label={t('rows.differencesOnly')} value={isFiltered} onChange={setFiltered} />
    ),
  };
}

/** What the Same goods figure prices, in words. Null unless two offers have goods in common. */
export function useSameGoodsText() {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const { sameGoods, rowOf } = useShownComparison();
  if (!sameGoods || Object.keys(sameGoods.totals).length < 2) return null;

  const { items } = sameGoods;
  if (items.length > MOST_GOODS_NAMED || items.some(({ qty }) => !Number.isInteger(qty))) {
    return t('sameGoods.counted', { count: items.length });
  }
  const goods = items.map(({ rowId, qty }) => `${formatNumber(qty)} × ${nameOf(rowOf(rowId))}`);
  return t('sameGoods.named', { goods: goods.join(' + ') });
}
