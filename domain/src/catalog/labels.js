import { nameIn } from '../text/languages.js';
import { unitText } from './sellingUnits.js';
import { optionsText } from './variants/wording.js';
import { dotted } from './wording.js';

/**
 * @typedef {object} Label What a list says of a product, or of the group that it stands for.
 * @property {string} name
 * @property {string} detail such as "4 sizes · per metre", or ''
 * @property {?number} stock
 * @property {boolean} isFromPrice other variants may cost more, as entered or for lack of its deal
 */

/** One variant's count says nothing of the others'. */
function groupStock({ stock, group }) {
  if (!group.inStock) return 0;
  return stock === null ? null : Infinity;
}

/** @returns {Label} */
export function labelOf(language, item) {
  const group = item.standsForGroup && item.group;
  return {
    name: nameIn(language, group || item),
    detail: dotted(group && optionsText(language, group), unitText(language, item.unit)),
    stock: group ? groupStock(item) : item.stock,
    isFromPrice:
      Boolean(group) && (group.pricesVary || item.deals.some(({ hasDiscount }) => hasDiscount)),
  };
}
