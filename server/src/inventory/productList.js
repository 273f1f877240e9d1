import { wordsOf } from '@lukluk/domain/text/fold';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { productIsInCategory, productIsListed } from '../catalog/listing.js';
import { readCursor, toPage } from '../db/paging.js';
import { ownProductColumns } from './products.js';

export async function readOwnProducts(db, businessId, query) {
  const { q, category, hidden, outOfStock, ids, cursor, limit } = query;
  const skipped = readCursor(cursor, z.int32().min(0)) ?? 0;
  const words = wordsOf(q).map((word) => `%${word}%`);
  const rows = await db.rows(sql`
    select ${ownProductColumns} from products p where p.business_id = ${businessId}
    and fold_text(concat_ws(' ', p.name_en, p.name_fr, p.sku)) like all (${words})
    ${category ? sql`and ${productIsInCategory('p', category)}` : empty}
    ${hidden ? sql`and not ${productIsListed('p')}` : empty}
    ${outOfStock ? sql`and p.stock = 0` : empty}
    ${ids ? sql`and p.id = any(${ids})` : empty}
    order by fold_text(coalesce(p.name_en, p.name_fr)), p.id offset ${skipped} limit ${limit + 1}`);
  return toPage(rows, limit, () => skipped + limit);
}
