import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, toPage } from '../db/paging.js';
import { dealIsLive, productIsInCategory, productIsListed } from './listing.js';
import { productColumns, toProduct } from './products.js';

/** A page of a shop's catalog as of `now`. `query` is what `catalogQuery` gives. */
export async function readShopProducts(db, shopId, query, now) {
  const { category, deal, inStock, sort, cursor, limit, words = [] } = query;
  const skipped = readCursor(cursor, z.int32().min(0)) ?? 0;
  const rows = await db.rows(sql`
    select ${productColumns(now)} from products p join businesses b on b.id = p.business_id
    where ${productIsListed('p')} ${shopId ? sql`and b.id = ${shopId}` : empty}
    and fold_text(concat_ws(' ', p.name_en, p.name_fr, p.sku, b.name)) like all (${words})
    ${category ? sql`and ${productIsInCategory('p', category)}` : empty}
    ${inStock ? sql`and p.stock > 0` : empty}
    ${
      deal
        ? sql`and p.id in (
            select product_id from deal_products join deals d on d.id = deal_id
            where ${dealIsLive('d', now)} and ${deal} in ('any', d.id::text))`
        : empty
    }
    order by fold_text(coalesce(p.name_en, p.name_fr)), p.id`);
  const direction = { price: 1, '-price': -1 }[sort] ?? 0;
  const products = rows
    .map((row) => toProduct(row, now))
    .sort((a, b) => direction * (a.payableVt - b.payableVt));
  return toPage(products.slice(skipped), limit, () => skipped + limit);
}
