import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { LANGUAGES } from '../text/languages.js';

export const documentQuery = z.object({
  language: z.enum(LANGUAGES).optional(),
  as: z.enum(['file', 'address']).default('file'),
});

/** A route that replies with a drawn file or, given `as=address`, with where it can be fetched. */
export const documentEndpoint = (signature, contract) =>
  endpoint(signature, { query: documentQuery, ...contract });

/** A document's endpoint, for a call with `as=address`. */
export const givingAddress = (document) => ({
  ...document,
  reply: z.object({ path: z.string() }),
});
