import { z } from 'zod/v3';
import { pageOf } from '../api/paging.js';

/**
 * A page of what a text found. An item is `near` where some of the text is not met. `corrections`
 * are the words that were taken to mean others.
 */
export const resultsOf = (item) =>
  pageOf(item.extend({ match: z.enum(['full', 'near']).default('full') })).extend({
    corrections: z.array(z.object({ typed: z.string(), meant: z.string() })).default([]),
  });
