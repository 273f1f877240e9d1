// What the query strings of product lists are made of.
import { z } from 'zod/v3';
import { pageQuery } from '../api/paging.js';
import { LANGUAGES } from '../text/languages.js';
import { id } from '../validation/fields.js';

export const CATALOG_SORTS = ['name', 'price', '-price'];
export const SEARCH_SORTS = ['relevance', 'price', '-price'];

const MAX_IDS_AT_ONCE = 500;
const MAX_SEARCH_LENGTH = 200;

/** A filter that a cleared form may send empty. */
export const unlessBlank = (schema) => z.preprocess((value) => value || undefined, schema);

export const optionalId = unlessBlank(id.optional());

/** The products of one live deal, or of any. */
export const dealFilter = unlessBlank(z.union([z.literal('any'), id]).optional());

const YES = ['true', '1', 'yes', 'on', 'y', 'enabled'];
const NO = ['false', '0', 'no', 'off', 'n', 'disabled'];

export const flag = z
  .preprocess((value) => String(value || false).toLowerCase(), z.enum([...YES, ...NO]))
  .transform((word) => YES.includes(word));

/** The first choice is the default. */
export const oneOf = (choices) => unlessBlank(z.enum(choices).default(choices[0]));

/** "3,8,21" */
export const idList = z
  .string()
  .transform((ids) => ids.split(',').filter(Boolean))
  .pipe(z.array(id).max(MAX_IDS_AT_ONCE));

/** Whatever was typed or pasted into a search box: it is cut and cleaned, never refused. */
export const searchText = z
  .string()
  .transform((typed) =>
    typed
      .slice(0, MAX_SEARCH_LENGTH)
      .replace(/[\0\ud800-\udfff]/gu, ' ')
      .trim(),
  )
  .default('');

/** A page of one shop's catalog. `language` says which name the order goes by. */
export const catalogQuery = pageQuery({
  category: optionalId,
  deal: dealFilter,
  inStock: flag,
  featured: flag,
  grouped: flag,
  sort: oneOf(CATALOG_SORTS),
  language: oneOf(LANGUAGES),
});
