import { MAX_VARIANTS } from '@lukluk/domain/catalog/variants/inputs';
import { mayChange } from '@lukluk/domain/changes/kinds';

/** The kinds of bulk edit that this member may make, less those known to change nothing. */
export function actionsFor(role, selection, rows) {
  const inSight = rows.filter(({ kind, product }) => kind !== 'group' && selection.tickOf(product));
  const maySomeHave = (field, value) =>
    inSight.length < selection.count || inSight.some(({ product }) => product[field] === value);
  const isOfUse = {
    prices: true,
    move: true,
    hide: maySomeHave('visible', true),
    show: maySomeHave('visible', false),
    group: selection.count > 1 && selection.toInput().ids?.length <= MAX_VARIANTS,
    feature: maySomeHave('featured', false),
    unfeature: maySomeHave('featured', true),
    deal: true,
    delete: true,
  };
  return Object.keys(isOfUse).filter((kind) => isOfUse[kind] && mayChange(role, kind));
}
