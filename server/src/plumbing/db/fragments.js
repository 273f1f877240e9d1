// SQL for objects whose keys name columns. The keys must come from our code or a zod schema.
import snakeCase from 'lodash/snakeCase.js';
import sql, { join, raw } from 'sql-template-tag';

const givenColumns = (fields) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ column: raw(snakeCase(name)), value }));

/** `t.a, t.b` */
export const columnsOf = (alias, names) =>
  raw(names.map((name) => `${alias}.${snakeCase(name)}`).join(', '));

/** `(a, b) values ($1, $2)`. Fields left undefined take their column's default. */
export function insertion(fields) {
  const given = givenColumns(fields);
  const columns = join(given.map(({ column }) => column));
  return sql`(${columns}) values (${join(given.map(({ value }) => value))})`;
}

/** `a = $1, b = $2` for the fields that are not undefined. There must be at least one. */
export const assignments = (fields) =>
  join(givenColumns(fields).map(({ column, value }) => sql`${column} = ${value}`));

/** A jsonb value. Left alone, pg would send a JavaScript array as an SQL array. */
export const jsonb = (value) =>
  value === undefined ? undefined : sql`${JSON.stringify(value)}::jsonb`;

/** How many there are of `rows`, which is what would follow `from`. */
export const countOf = (rows) => sql`(select count(*)::int from ${rows})`;
