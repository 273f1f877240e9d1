// What shoppers may see. Each function takes the alias that the caller's query gives its table.
import sql, { raw } from 'sql-template-tag';
import { IS_ENABLED_OWNER } from '../members/owners.js';

const hasEnabledOwner = (businessId) =>
  sql`${businessId} in (select business_id from memberships where ${IS_ENABLED_OWNER})`;

export const shopIsListed = (shop) => hasEnabledOwner(raw(`${shop}.id`));

export const categoryIsListed = (category) =>
  sql`(${raw(category)}.listed and ${hasEnabledOwner(raw(`${category}.business_id`))})`;

/** A product is listed if it is visible, so is its category chain, and its shop has an owner. */
export const productIsListed = (product) => sql`(
  ${raw(product)}.visible
  and (${raw(product)}.category_id in (select id from categories where not listed)) is not true
  and ${hasEnabledOwner(raw(`${product}.business_id`))})`;

export const dealIsLive = (deal, now) =>
  sql`(${raw(deal)}.starts_at <= ${now} and ${now} < ${raw(deal)}.ends_at)`;

export const categoryAndDescendants = (categoryId) =>
  sql`select id from categories where path @> array[${categoryId}::bigint]`;

/** A category includes the products of its descendants. */
export const productIsInCategory = (product, categoryId) =>
  sql`${raw(product)}.category_id in (${categoryAndDescendants(categoryId)})`;
