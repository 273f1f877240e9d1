// What the index reads of the database. Whether a shelf is listed is for catalog/listing.js to say.
import sql from 'sql-template-tag';
import { columnsOf } from '../../../plumbing/db/fragments.js';
import { productIsListed } from '../../catalog/listing.js';
import { SHOWN_FIELDS } from '../../catalog/products.js';

const readSummary = (db, shopId) =>
  db.row(sql`
    select id, slug, name, theme_color, vat_registered, vat_rate, prices_include_vat
    from businesses where id = ${shopId}`);

/** Every shelf that a product of the shop could be on. */
const readShelves = (db, shopId) =>
  db.rows(sql`
    select p.*, ${productIsListed('p')} as listed
    from (
      select ${shopId}::bigint as business_id, c.*, visible
      from unnest(array[true, false]) visible, (
        select id as category_id, name_en, name_fr, path from categories where business_id = ${shopId}
        union all select null, null, null, null
      ) c
    ) p`);

const readDeals = (db, shopId) =>
  db.rows(sql`
    select id, starts_at, ends_at, percent_off, has_discount, is_sale, whole_shop, category_ids
    from deals where business_id = ${shopId}`);

/** Its deals are the past and future ones too. */
export const readShopEntry = async (db, shopId) => ({
  summary: await readSummary(db, shopId),
  shelves: await readShelves(db, shopId),
  deals: await readDeals(db, shopId),
});

/** A product's `offers` are what each deal that names it makes of it. */
export const readProducts = (db, ids) =>
  db.rows(sql`
    select p.id, p.business_id, ${columnsOf('p', SHOWN_FIELDS)}, p.desc_en, p.desc_fr,
      p.visible, ${productIsListed('p')} as listed,
      hashtextextended(row(p.name_en, p.name_fr, p.desc_en, p.desc_fr, p.sku)::text, 0)::float8
        as wording_hash,
      i.in_stock, payable_vt(p.price_vt, null, null, b) as regular_payable_vt,
      to_json(p.image_urls)::text as image_urls_json, to_json(p.option_values) as option_values,
      p.group_id, (select summary from group_summaries where group_id = p.group_id) as group_summary,
      (
        select json_agg(json_build_object(
          'dealId', deal_id::text, 'payableVt', payable_vt, 'setPriceVt', set_price_vt,
          'bundleQty', bundle_qty, 'bundlePriceVt', bundle_price_vt,
          'whileStocksLast', while_stocks_last
        ))
        from deal_prices where product_id = p.id
      ) as offers
    from products p join product_index i on i.product_id = p.id
    join businesses b on b.id = p.business_id
    where p.id = any (${ids}) and i.product_id = any (${ids})`);
