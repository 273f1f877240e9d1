import { z } from 'zod';
import { text, wholeNumber } from '../validation/fields.js';

export const PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 100;

/** The query string of a list, with the filters of that list added. */
export const pageQuery = (filters = {}) =>
  z.object({
    cursor: text(2000).optional(),
    limit: wholeNumber(1, MAX_PAGE_SIZE).default(PAGE_SIZE),
    ...filters,
  });

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
