import { conflict, invalidFields } from '@lukluk/domain/api/problem';
import { MAX_DEAL_PRODUCTS } from '@lukluk/domain/deals/planner/inputs';
import difference from 'lodash/difference.js';
import sql, { empty } from 'sql-template-tag';
import { holdsText } from '../../../plumbing/db/holdsText.js';
import { UNKNOWN_CATEGORY } from '../../catalog/inventory/refusals.js';
import { productIsInCategory } from '../../catalog/listing.js';

const tooManyForDeal = () =>
  conflict('too_many_for_deal', 'These are more products than one deal can take.', {
    max: MAX_DEAL_PRODUCTS,
  });

/** The lock keeps the products from being deleted before they are linked. */
async function requireOwnProducts(tx, businessId, productIds) {
  const found = await tx.rows(sql`
    select id from products where business_id = ${businessId} and id = any(${productIds})
    for key share`);
  const own = new Set(found.map(({ id }) => id));
  const unknownIds = productIds.filter((id) => !own.has(id));
  if (unknownIds.length === 0) return;
  throw invalidFields({
    productIds: { code: 'unknown_products', message: 'are not all of this shop', unknownIds },
  });
}

/** A category that was deleted while it was on the deal may stay: an undo can bring it back. */
export async function requireOwnCategories(tx, current, { categoryIds }) {
  const added = difference(categoryIds, current.categoryIds);
  if (added.length === 0) return;
  const found = await tx.rows(sql`
    select from categories where business_id = ${current.businessId} and id = any(${added})`);
  if (found.length < added.length) throw invalidFields({ categoryIds: UNKNOWN_CATEGORY });
}

/** Selects the rows of deal_products that a deal with these terms has. */
export function selectLinks(dealId, { productIds, prices, bundles, whileStocksLast }) {
  const limited = new Set(whileStocksLast);
  const column = (valueOf) => productIds.map((id) => valueOf(id) ?? null);
  return sql`
    select ${dealId}::bigint, * from unnest(
      ${productIds}::bigint[],
      ${column((id) => prices[id])}::integer[],
      ${column((id) => bundles[id]?.qty)}::integer[],
      ${column((id) => bundles[id]?.priceVt)}::integer[],
      ${column((id) => limited.has(id))}::boolean[])`;
}

/** Makes these the deal's products, and writes only the links that differ. */
export async function linkProducts(tx, { businessId, dealId }, terms) {
  const { productIds } = terms;
  await requireOwnProducts(tx, businessId, productIds);
  await tx.rows(sql`
    insert into deal_products as link ${selectLinks(dealId, terms)}
    on conflict (deal_id, product_id) do update
    set set_price_vt = excluded.set_price_vt, bundle_qty = excluded.bundle_qty,
      bundle_price_vt = excluded.bundle_price_vt, while_stocks_last = excluded.while_stocks_last
    where row(link.*) is distinct from row(excluded.*)`);
  // Last, since adding waits for the shop's product editors, and they wait for a deleted link.
  await tx.rows(sql`
    delete from deal_products
    where deal_id = ${dealId} and product_id not in (select unnest(${productIds}::bigint[]))`);
}

export async function requireRoomOnDeal(tx, dealId, wanted) {
  const { count } = await tx.row(
    sql`select count(*)::int from deal_products where deal_id = ${dealId}`,
  );
  if (count + wanted > MAX_DEAL_PRODUCTS) throw tooManyForDeal();
}

/** The caller has locked the deal and these products of its shop, which are not yet on it. */
export async function addToDeal(tx, dealId, productIds) {
  await tx.rows(sql`update deals set version = version + 1 where id = ${dealId}`);
  await tx.rows(sql`
    insert into deal_products (deal_id, product_id) select ${dealId}, unnest(${productIds}::bigint[])`);
}

export async function readPickableIds(db, businessId, { category }) {
  const { productIds } = await db.row(sql`
    select array(
      select p.id from products p where p.business_id = ${businessId}
      ${category ? sql`and ${productIsInCategory('p', category)}` : empty}
      order by p.id limit ${MAX_DEAL_PRODUCTS + 1}
    ) as product_ids`);
  if (productIds.length <= MAX_DEAL_PRODUCTS) return { productIds };
  throw tooManyForDeal();
}

export const findAmong = (db, businessId, { productIds, q }) =>
  db.row(sql`
    select array(
      select id from products
      where business_id = ${businessId} and id = any(${productIds})
        and ${holdsText(['name_en', 'name_fr', 'sku'], q)}
      order by id
    ) as product_ids`);
