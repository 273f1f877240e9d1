import uniqBy from 'lodash/uniqBy';
import { useCallback, useMemo, useState } from 'react';
import { useOwnGroups } from '../../../services/groups';
import { toggled } from '../../../utils/lists';

/**
 * @typedef {object} ProductRow
 * @property {'product' | 'group' | 'variant'} kind a variant is listed under its open group
 * @property {string} key
 * @property {string} id of `product`, by which the list knows what is in view
 * @property {object} product for a group, its cheapest variant with the totals of them all
 */

/** The products that ticking this one selects. */
export const idsOf = (product) => product.variants?.ids ?? [product.id];

const rowOf = (kind, product, key = product.id) => ({ kind, key, id: product.id, product });

/** The list's items as `rows`, with the variants of the groups that have been opened. */
export function useProductRows(businessId, items) {
  const [openIds, setOpenIds] = useState([]);
  const openGroups = useOwnGroups(businessId, openIds);

  const rows = useMemo(() => {
    function rowsOf(item) {
      if (!item.variants || !item.group) return rowOf('product', item);
      const variants = openGroups.find((group) => group?.id === item.group.id)?.variants ?? [];
      const passing = variants.filter(({ id }) => item.variants.ids.includes(id));
      return [
        rowOf('group', item, item.group.id),
        ...passing.map((variant) => rowOf('variant', variant)),
      ];
    }
    // Pages of different ages can each have the same group, under another variant.
    return uniqBy(items?.flatMap(rowsOf), 'key');
  }, [items, openGroups]);

  return {
    rows,
    openIds,
    toggleGroup: useCallback((id) => setOpenIds((ids) => toggled(ids, id)), []),
  };
}
