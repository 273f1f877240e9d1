// The pieces of SQL that product lists are built from. Several keep the planner to one plan.
import sql, { join, raw } from 'sql-template-tag';

/**
 * A value that the planner may not look at. Planning a product list costs more than running it,
 * and PostgreSQL keeps a prepared plan only if knowing the values would give no better one.
 */
export const opaque = (value, type) => sql`(select ${value}::${raw(type)})`;
export const bigint = (id) => opaque(id, 'bigint');
export const moment = (date) => opaque(date, 'timestamptz');

/** Ends a subquery that the planner must not merge into the query around it. */
export const AS_WRITTEN = sql`offset 0`;

/** No limit at all, but the planner takes it to mean that an index will beat a sort. */
export const READ_IN_PART = sql`limit (select null::integer)`;

/** All of the conditions. Those that are falsy are left out. */
export const every = (conditions) =>
  sql`(${join([sql`true`, ...conditions.filter(Boolean)], ' and ')})`;

/** The same, but tested row by row in the order given, and never turned into a join or a scan. */
export const checkedInTurn = (conditions) => sql`${every(conditions)} is true`;

/** Follows a `from` item `page`: each of its products `p`, by its key. */
export const WITH_PRODUCT = sql`
  cross join lateral (select * from products where id = page.product_id ${AS_WRITTEN}) p`;
