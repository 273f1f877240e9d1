import { notFound } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { pathsById } from './categoryPaths.js';

const NO_CATEGORY = { categoryEn: null, categoryFr: null };

export async function readShop(db, businessId) {
  const shop = await db.row(sql`
    select slug, timezone, vat_registered, prices_include_vat
    from businesses where id = ${businessId}`);
  if (!shop) throw notFound('shop');
  return shop;
}

/** All of a shop's categories, and its products with every field that a price list has. */
export async function readCatalog(db, businessId) {
  const products = await db.rows(sql`
    select id, category_id, sku, name_en, name_fr, desc_en, desc_fr, price_vt, stock, visible
    from products where business_id = ${businessId} order by id`);
  const categories = await db.rows(sql`
    select id, parent_id, name_en, name_fr, sort_order
    from categories where business_id = ${businessId} order by sort_order, id`);
  const paths = pathsById(categories);
  for (const product of products)
    Object.assign(product, paths.get(product.categoryId) ?? NO_CATEGORY);
  return { categories, products };
}
