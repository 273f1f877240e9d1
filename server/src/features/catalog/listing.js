// What shoppers may see. Each function takes the alias that the caller's query gives its table.
import sql, { raw } from 'sql-template-tag';
import { IS_ENABLED_OWNER } from '../members/owners.js';

/** A shop needs an owner, which a deleted one lacks, and must not be withheld by the operator. */
const LISTED_SHOP_IDS = sql`
  select business_id from memberships
  where ${IS_ENABLED_OWNER} and business_id <> all (
    array(select id from businesses where suspended or resembles is not null))`;

const isListedShopId = (businessId) => sql`${businessId} in (${LISTED_SHOP_IDS})`;

export const shopIsListed = (shop) => isListedShopId(raw(`${shop}.id`));

/** The same of one shop, without reading which others are listed. */
export const shopIdIsListed = (shopId) =>
  sql`exists (${LISTED_SHOP_IDS} and business_id = ${shopId})`;

export const categoryIsListed = (category) =>
  sql`(${raw(category)}.listed and ${isListedShopId(raw(`${category}.business_id`))})`;

/** The part that a shop decides: the product is visible, and so is its category chain. */
export const productIsSwitchedOn = (product) => sql`(
  ${raw(product)}.visible
  and (${raw(product)}.category_id in (select id from categories where not listed)) is not true)`;

export const productIsListed = (product) =>
  sql`(${productIsSwitchedOn(product)} and ${isListedShopId(raw(`${product}.business_id`))})`;

/** A shop with no listed product is in no list of shops, though its own link works. */
export const shopListsAProduct = (shop) => sql`(
  select true from products stocked
  where stocked.business_id = ${raw(shop)}.id and ${productIsListed('stocked')}
  order by stocked.category_id limit 1)`;

export const dealIsLive = (deal, now) =>
  sql`(${raw(deal)}.starts_at <= ${now} and ${now} < ${raw(deal)}.ends_at)`;

export const categoryAndDescendants = (categoryId) =>
  sql`select id from categories where path @> array[${categoryId}::bigint]`;

/** A category includes the products of its descendants. */
export const productIsInCategory = (product, categoryId) =>
  sql`${raw(product)}.category_id in (${categoryAndDescendants(categoryId)})`;
