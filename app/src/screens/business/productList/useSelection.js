import { MAX_VARIANTS } from '@lukluk/domain/catalog/variants/inputs';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useErrorToast } from '../../../components/kit';
import { useMatchCount, useMatchingIds } from '../../../services/inventory';
import { idsOf } from './useProductRows';

// The `marked` ids are those ticked or, where all that match are selected, those unticked.
const NONE = { isAll: false, marked: new Set() };

const holds = ({ isAll, marked }, id) => isAll !== marked.has(id);

/** Ticks or unticks the row with this key and, as a range, all from the one ticked before. */
function withRowToggled(state, rows, key, asRange) {
  const placeOf = (wanted) => rows.findIndex((row) => row.key === wanted);
  const to = placeOf(key);
  const from = asRange && placeOf(state.lastKey) >= 0 ? placeOf(state.lastKey) : to;
  const wasTicked = idsOf(rows[to].product).every((id) => holds(state, id));
  const marked = new Set(state.marked);
  for (const { product } of rows.slice(Math.min(from, to), Math.max(from, to) + 1)) {
    for (const id of idsOf(product)) marked[wasTicked === state.isAll ? 'add' : 'delete'](id);
  }
  return { ...state, marked, lastKey: key };
}

/** Which products are selected. Other filters start afresh, so nothing unseen stays selected. */
export function useSelection(businessId, filters, rows) {
  const showError = useErrorToast();
  const matchCount = useMatchCount(businessId, filters).data?.count;
  const matchingIds = useMatchingIds(businessId);
  const scope = hashKey([filters]);
  const [state, setState] = useState({ ...NONE, scope });
  if (state.scope !== scope) setState({ ...NONE, scope });
  const select = (next) =>
    setState((last) => (last.scope === scope ? { ...NONE, ...next, scope } : last));

  // A search lists more than its exact matches, so those are ticked by id. So are few enough to group.
  const selectAll = () =>
    filters.q || matchCount <= MAX_VARIANTS
      ? matchingIds.mutate(filters, {
          onSuccess: ({ ids }) => select({ marked: new Set(ids) }),
          onError: showError,
        })
      : select({ isAll: true });

  const { isAll, marked } = state;
  return {
    count: isAll ? matchCount - marked.size : marked.size,
    matchCount,
    /** As a bulk edit takes it. */
    toInput: () => (isAll ? { matching: filters, exceptIds: [...marked] } : { ids: [...marked] }),
    /** True, false or, for a group, 'mixed'. */
    tickOf(product) {
      const ticks = new Set(idsOf(product).map((id) => holds(state, id)));
      return ticks.size > 1 ? 'mixed' : ticks.has(true);
    },
    toggle: useLatestCallback((key, asRange) =>
      setState((last) => withRowToggled(last, rows, key, asRange)),
    ),
    selectAll,
    isSelectingAll: matchingIds.isPending,
    clear: () => select(NONE),
  };
}
