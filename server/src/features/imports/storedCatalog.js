import { notFound } from '@lukluk/domain/api/problem';
import { CELL_FIELDS } from '@lukluk/domain/imports/priceLists';
import once from 'lodash/once.js';
import sql from 'sql-template-tag';
import { columnsOf } from '../../plumbing/db/fragments.js';
import { machineFieldsOf, PRODUCT_TEXTS } from '../translation/marks.js';
import { pathsById } from './categoryPaths.js';
import { nameKey, describeOptions } from './planning/keys.js';

export async function readShopSettings(db, businessId) {
  const shop = await db.row(sql`
    select name, slug, timezone, vat_registered, prices_include_vat
    from businesses where id = ${businessId}`);
  if (!shop) throw notFound('shop');
  return shop;
}

/** Runs `read(tx)` on the database as it is at one moment, and locks nothing. */
export const atOneMoment = (db, read) =>
  db.transaction(async (tx) => {
    await tx.rows(sql`set transaction isolation level repeatable read, read only`);
    return read(tx);
  });

async function readProducts(tx, businessId, paths) {
  await tx.rows(sql`
    declare shop_products cursor for
    select id, category_id, ${columnsOf('p', CELL_FIELDS)}, group_id, option_values,
      said as last_imported, origin, ${machineFieldsOf('p', PRODUCT_TEXTS)}
    from products p
      left join last_imported on last_imported.product_id = id
      left join product_origins on product_origins.product_id = id
    where business_id = ${businessId} order by id`);
  const addPaths = (item) => item && Object.assign(item, paths.get(item.categoryId));
  const products = [];
  let rows;
  do {
    // All at once, they would be in memory twice.
    rows = await tx.rows(sql`fetch 2000 from shop_products`);
    for (const { origin } of rows) addPaths(origin);
    products.push(...rows.map(addPaths));
  } while (rows.length > 0);
  await tx.rows(sql`close shop_products`);
  return products;
}

/**
 * A shop's `categories`, their `formerPaths`, its `groups`, and its `products` with every field that
 * a price list has. A variant has its `group`, and that its `products`.
 */
export async function readCatalog(tx, businessId) {
  const categories = await tx.rows(sql`
    select id, parent_id, name_en, name_fr, path, listed
    from categories where business_id = ${businessId} order by sort_order, id`);
  const groups = await tx.rows(sql`
    select id, name_en, name_fr, option_names from product_groups where business_id = ${businessId}`);
  const formerPaths = await tx.rows(sql`
    select names, category_id from former_category_paths f join categories c on c.id = category_id
    where business_id = ${businessId} order by f.id`);

  const paths = pathsById(categories);
  const groupsById = new Map(groups.map((group) => [group.id, { ...group, products: [] }]));
  const products = await readProducts(tx, businessId, paths);
  for (const product of products) {
    const group = groupsById.get(product.groupId);
    if (!group) continue;
    const options = describeOptions(group.optionNames, product.optionValues);
    Object.assign(product, { group, groupEn: group.nameEn, groupFr: group.nameFr, options });
    group.products.push(product);
  }
  return { categories, formerPaths, groups: [...groupsById.values()], products };
}

/** What the shop's own products tell the reader of a file. */
export function knownFrom(products) {
  const keysOf = (field) =>
    once(() => new Set(products.flatMap((one) => one[field] ?? []).map(nameKey)));
  const [english, french, skus] = ['nameEn', 'nameFr', 'sku'].map(keysOf);
  const pairKey = (sku, name) => `${nameKey(sku)}\n${nameKey(name)}`;
  const pairsOf = ({ sku, nameEn, nameFr }) =>
    [nameEn, nameFr].flatMap((name) => (sku && name ? pairKey(sku, name) : []));
  const pairs = once(() => new Set(products.flatMap(pairsOf)));
  const inEnglish = products.filter(({ nameEn }) => nameEn).length;
  const mainLanguage = inEnglish * 2 >= products.length ? 'en' : 'fr';
  return {
    mainLanguage: products.length > 0 ? mainLanguage : undefined,
    isProduct: (text) => [english, french, skus].some((keys) => keys().has(nameKey(text))),
    isSkuOf: (sku, name) => pairs().has(pairKey(sku, name)),
    /** Of a name that the shop has in one language only. */
    languageOf(name) {
      const [isEnglish, isFrench] = [english, french].map((keys) => keys().has(nameKey(name)));
      if (isEnglish === isFrench) return undefined;
      return isEnglish ? 'en' : 'fr';
    },
  };
}
