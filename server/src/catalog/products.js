import { priceAt } from '@lukluk/domain/deals/prices';
import sql from 'sql-template-tag';
import { dealIsLive, productIsListed } from './listing.js';

/** What `toProduct` needs of a product `p` and its shop `b`. */
export const productColumns = (now) => sql`
  p.id, p.business_id, p.category_id, p.name_en, p.name_fr, p.sku, p.stock, p.image_urls, p.price_vt,
  b.slug, b.name, b.theme_color, b.vat_registered, b.vat_rate, b.prices_include_vat,
  (
    select json_agg(json_build_object(
      'id', deal_id::text, 'percentOff', percent_off, 'setPriceVt', set_price_vt, 'endsAt', ends_at
    ))
    from deal_prices dp where dp.product_id = p.id and ${dealIsLive('dp', now)}
  ) as deals`;

export function toProduct(row, now) {
  const { businessId, slug, name, themeColor, vatRegistered, vatRate, pricesIncludeVat } = row;
  const shop = { id: businessId, slug, name, themeColor, vatRegistered, vatRate, pricesIncludeVat };
  const deals = (row.deals ?? []).map((deal) => ({
    ...deal,
    endsAt: new Date(deal.endsAt).toISOString(),
  }));
  const { dealPriceVt, payableVt } = priceAt({ priceVt: row.priceVt, deals }, shop, now);
  return { ...row, shop, deals, dealPriceVt, payableVt };
}

const selectListedProducts = (now) => sql`
  select ${productColumns(now)}, p.desc_en, p.desc_fr
  from products p join businesses b on b.id = p.business_id
  where ${productIsListed('p')}`;

export async function findListedProduct(db, productId, now) {
  const row = await db.row(sql`${selectListedProducts(now)} and p.id = ${productId}`, {
    prepared: true,
  });
  return row && toProduct(row, now);
}

/** Those of `ids` that are listed, in the order given, priced as of `now`. */
export async function findListedProducts(db, ids, now) {
  const rows = await db.rows(sql`
    ${selectListedProducts(now)} and p.id = any(${ids})
    order by array_position(${ids}::bigint[], p.id)`);
  return rows.map((row) => toProduct(row, now));
}
