import sql from 'sql-template-tag';
import { byRelevance } from '../../search/relevance.js';
import { readMatches } from '../../search/slips.js';
import { productIsListed } from '../listing.js';
import { byName } from '../lists/orders.js';
import { readProductPage } from '../lists/page.js';
import { ownProductColumns } from './products.js';

/** A page of all the shop's products, hidden ones too: by name, or by relevance to `q`. */
export function readOwnProducts(db, shopId, query) {
  const { q, category, hidden, outOfStock, ids, language, cursor, limit } = query;
  return readMatches(db, q, {
    shopId,
    read: (match) =>
      readProductPage(db, {
        columns: ownProductColumns,
        order: match ? byRelevance(match.ranks) : byName(language),
        shopId,
        categoryId: category,
        wanted: match?.wanted,
        among: ids && sql`select unnest(${ids}::bigint[]) as product_id`,
        checks: [outOfStock && sql`not i.in_stock`, hidden && sql`not ${productIsListed('i')}`],
        cursor,
        limit,
      }),
  });
}
