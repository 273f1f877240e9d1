// Of the bulk edits, only a rise by a percentage.
import { applyBulkEdit, previewBulkEdit } from '@lukluk/domain/catalog/bulk/endpoints';
import { listChanges, undoChange } from '@lukluk/domain/changes/endpoints';
import { percentOf } from '@lukluk/domain/money/amounts';
import { byId, nextId, onePage } from './replies';

const [WHO, WHEN] = ['Mere Kalo', '2027-01-07T00:00:00.000Z'];

export function changesHandlers(products) {
  const changes = [];

  const risesOf = ({ selection, edit }) =>
    selection.ids
      .map((id) => byId(products, id))
      .map(({ priceVt, ...product }) => ({
        ...product,
        fromVt: priceVt,
        toVt: percentOf(priceVt, 100 + edit.percent),
      }));

  const preview = ({ body }) => ({
    count: body.selection.ids.length,
    samples: risesOf(body),
    leftOut: { unchanged: 0, onRequest: 0, outOfRange: 0 },
    forShoppers: { appear: 0, disappear: 0, stayHidden: 0 },
    fingerprint: '',
  });

  function apply({ body }) {
    const rises = risesOf(body);
    for (const { id, toVt } of rises) byId(products, id).priceVt = toVt;
    changes.unshift({
      id: nextId(changes),
      kind: 'prices',
      details: body.edit,
      rises,
      madeBy: WHO,
      madeAt: WHEN,
      productCount: rises.length,
      newProductCount: 0,
      undoneBy: null,
      undoneAt: null,
      keptFieldCount: 0,
      keptProductCount: 0,
    });
    return changes[0];
  }

  function undo({ params }) {
    const change = byId(changes, params.changeId);
    for (const { id, fromVt } of change.rises) byId(products, id).priceVt = fromVt;
    return Object.assign(change, { undoneBy: WHO, undoneAt: WHEN });
  }

  return [
    [previewBulkEdit, preview],
    [applyBulkEdit, apply],
    [listChanges, () => onePage(changes)],
    [undoChange, undo],
  ];
}
