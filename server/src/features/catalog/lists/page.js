import sql from 'sql-template-tag';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { inOrder, selectFirstCards } from './cards.js';
import { WITH_PRODUCT } from './fragments.js';

/**
 * @typedef {object} List
 * @property {object} columns what to select of the product `p`
 * @property {import('./orders.js').Order} order
 * @property {string} shopId
 * @property {string} [categoryId]
 * @property {string[]} [onlyInCategoryIds] where it is known that `checks` pass in no others
 * @property {string[]} [onlyProductIds] likewise
 * @property {string} [deal] the id of a live deal, or 'any'
 * @property {boolean} [featured] only the shop's picks
 * @property {boolean} [grouped] one product for each group
 * @property {object} [shopCheck] a condition without which the list is empty
 * @property {object[]} checks conditions on a row `i` of card_index; falsy ones are skipped
 * @property {Date} now
 * @property {string} [cursor]
 * @property {number} limit
 */

const readRows = (db, list, position, count) =>
  db.rows(
    sql`
      select ${list.columns}, sort_key, card_id
      from (${selectFirstCards(list, position, count)}) page ${WITH_PRODUCT} ${inOrder(list)}`,
    { prepared: true },
  );

/**
 * A page of a shop's products, found without reading many more.
 *
 * @param {List} list
 */
export async function readProductPage(db, list) {
  const { order, cursor, limit } = list;
  const position = readCursor(cursor, order.positionSchema);
  const rows = [];
  for (const start of order.stretchesAfter?.(position) ?? [position]) {
    if (rows.length <= limit)
      rows.push(...(await readRows(db, list, start, limit + 1 - rows.length)));
  }
  return toPage(rows, limit, ({ sortKey, cardId }) => ({ key: sortKey, id: cardId }));
}
