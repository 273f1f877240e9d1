import { badRequest } from '@lukluk/domain/api/problem';
import { id } from '@lukluk/domain/validation/fields';
import sql, { empty, raw } from 'sql-template-tag';
import { z } from 'zod/v3';

/** The position that a cursor holds, checked against `schema`; undefined for the first page. */
export function readCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badRequest('bad_cursor', 'The cursor is not one that this list gave out.');
  }
}

/** A page from up to `limit + 1` rows: the extra one only shows that another page follows. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return wholeList(items);
  const position = JSON.stringify(positionOf(items.at(-1)));
  return { items, nextCursor: Buffer.from(position).toString('base64url') };
}

export const wholeList = (items) => ({ items, nextCursor: null });

/** What a `wholeListQuery` asks for of a list that has been read whole. */
export function slicePage(items, { cursor, limit = items.length }) {
  const start = readCursor(cursor, z.number().int().safe().nonnegative()) ?? 0;
  return toPage(items.slice(start), limit, () => start + limit);
}

const byId =
  (beyond, direction) =>
  (column, { cursor, limit }) => {
    const lastId = readCursor(cursor, id);
    return sql`
      ${lastId ? sql`and ${raw(column)} ${beyond} ${lastId}` : empty}
      order by ${raw(column)} ${direction} limit ${limit + 1}`;
  };

/** These two follow a `where` clause, and select by an id column the rows for `toPageById`. */
export const oldestFirst = byId(sql`>`, sql`asc`);
export const newestFirst = byId(sql`<`, sql`desc`);

export const toPageById = (rows, { limit }) => toPage(rows, limit, (row) => row.id);
