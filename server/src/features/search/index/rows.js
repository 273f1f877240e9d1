// What the index reads of the database. Whether a shelf is listed is for catalog/listing.js to say.
import sql from 'sql-template-tag';
import { productIsListed } from '../../catalog/listing.js';

/** Every shelf that a product of the shop could be on. */
export const readShelves = (db, shopId) =>
  db.rows(sql`
    select p.*, ${productIsListed('p')} as listed
    from (
      select b.id as business_id, b.name as shop_name, c.*, visible
      from businesses b, unnest(array[true, false]) visible, (
        select id as category_id, name_en, name_fr, path from categories where business_id = ${shopId}
        union all select null, null, null, null
      ) c
      where b.id = ${shopId}
    ) p`);

/** The shop's sales, past and future too, each with the shop's VAT set-up. */
export const readSales = (db, shopId) =>
  db.rows(sql`
    select sale.id::float8, percent_off, whole_shop, category_ids, starts_at, ends_at,
      b.vat_registered, b.vat_rate, b.prices_include_vat
    from deals sale join businesses b on b.id = sale.business_id
    where is_sale and business_id = ${shopId}`);

export const readProducts = (db, ids) =>
  db.rows(sql`
    select p.id, p.business_id, p.category_id, p.visible, ${productIsListed('p')} as listed,
      p.name_en, p.name_fr, p.desc_en, p.desc_fr, p.sku,
      hashtextextended(row(p.name_en, p.name_fr, p.desc_en, p.desc_fr, p.sku)::text, 0)::float8
        as wording_hash,
      i.in_stock, i.regular_payable_vt, p.price_vt, p.featured, p.group_id,
      (
        select json_agg(json_build_object(
          'id', deal_id, 'payableVt', payable_vt,
          'startsAt', extract(epoch from starts_at) * 1000, 'endsAt', extract(epoch from ends_at) * 1000
        ))
        from deal_prices where product_id = p.id
      ) as deals
    from products p join product_index i on i.product_id = p.id
    where p.id = any (${ids}) and i.product_id = any (${ids})`);
