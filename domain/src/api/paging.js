import { z } from 'zod/v3';
import { text, wholeNumber } from '../validation/fields.js';

export const PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 100;

const cursor = text(2000).optional();
const limit = wholeNumber(1, MAX_PAGE_SIZE);

/** The query string of a list, with the filters of that list added. */
export const pageQuery = (filters = {}) =>
  z.object({ cursor, limit: limit.default(PAGE_SIZE), ...filters });

/** For a list that comes whole unless a `limit` is given, as a tree must to be drawn. */
export const wholeListQuery = z.object({ cursor, limit: limit.optional() });

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
