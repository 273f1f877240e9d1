import { formatNumber } from '@lukluk/domain/money/format';
import { fold } from '@lukluk/domain/text/fold';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SearchBar, Text, Toggle } from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';

// With more rows than these, what follows them is out of sight.
const MOST_ROWS_IN_VIEW = 5;
const MOST_ROWS_UNSEARCHED = 20;

export function ItemName({ row, ...props }) {
  const { name, qty } = useShownComparison().viewOfRow(row);
  return (
    <Text variant="strong" color={row.dropped ? 'muted' : 'ink'} {...props}>
      <Text color="muted">{`${formatNumber(qty)}\u00a0× `}</Text>
      {name}
    </Text>
  );
}

/** Returns a function that names the shops that have a line in a row. */
export function useShopsAskedFor() {
  const { offers } = useShownComparison();
  return ({ cells }) =>
    offers.flatMap(({ heading }, column) => (cells[column].line ? heading : [])).join(', ');
}

const plain = (text) => fold(text).toLowerCase();

function hasWords({ name, cells }, search) {
  const names = plain([name, ...cells.map((cell) => cell.name)].join(' '));
  return plain(search)
    .split(' ')
    .every((word) => names.includes(word));
}

/** The rows to show, the dropped ones last, and the `search` and the `filter` that narrow them. */
export function useShownRows() {
  const { t } = useTranslation('comparisons');
  const { rows, offers, view } = useShownComparison();
  const [isFiltered, setFiltered] = useState(false);
  const [search, setSearch] = useState('');
  const found = useMemo(
    () => (search ? rows.filter((_, index) => hasWords(view.rows[index], search)) : rows),
    [rows, view, search],
  );
  return {
    rows: found
      .filter(({ differs, dropped }) => !isFiltered || (differs && !dropped))
      .sort((a, b) => a.dropped - b.dropped),
    foundIds: search ? new Set(found.map(({ id }) => id)) : undefined,
    emptyText: t(found.length === 0 ? 'rows.noneFound' : 'rows.noDifferences'),
    isLong: rows.length > MOST_ROWS_IN_VIEW,
    search: (search || rows.length > MOST_ROWS_UNSEARCHED) && (
      <SearchBar value={search} placeholder={t('rows.find')} onSearch={setSearch} />
    ),
    filter: offers.some(({ quotation }) => quotation) && (
      <Toggle label={t('rows.differencesOnly')} value={isFiltered} onChange={setFiltered} />
    ),
  };
}

/** A long list a batch at a time, with the button for `more`. What `mustShow` never waits. */
export function useBatches(items, size, mustShow = () => false) {
  const { t } = useTranslation('comparisons');
  const [limit, setLimit] = useState(size);
  const shown = items.filter((item, index) => index < limit || mustShow(item));
  const left = items.length - shown.length;
  return {
    shown,
    more: left > 0 && (
      <Button
        small
        variant="ghost"
        icon="chevron-down"
        label={t('rows.showMore', { left })}
        onPress={() => setLimit(limit * 3)}
      />
    ),
  };
}
