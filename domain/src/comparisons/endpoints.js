import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { requestShape } from '../quotes/shapes.js';
import { askedShops, choice, comparisonChanges, newComparison, rowEdits } from './inputs.js';
import { comparisonShape, comparisonSummaryShape, rivalsShape } from './shapes.js';

const ownComparison = { access: 'user', reply: comparisonShape };

export const listComparisons = endpoint('GET /comparisons', {
  access: 'user',
  query: pageQuery(),
  reply: pageOf(comparisonSummaryShape),
});

export const createComparison = endpoint('POST /comparisons', {
  ...ownComparison,
  creates: true,
  body: newComparison,
  status: 201,
});

/** Sends a request to each of several shops. One request alone makes no comparison. */
export const askShops = endpoint('POST /comparisons/ask', {
  access: 'user',
  creates: true,
  body: askedShops,
  reply: z.object({ comparisonId: z.string().nullable(), requests: z.array(requestShape) }),
  status: 201,
});

export const getComparison = endpoint('GET /comparisons/:comparisonId', ownComparison);

export const updateComparison = endpoint('PATCH /comparisons/:comparisonId', {
  ...ownComparison,
  body: comparisonChanges,
});

export const rearrangeComparison = endpoint('POST /comparisons/:comparisonId/row-edits', {
  ...ownComparison,
  creates: false,
  body: rowEdits,
});

export const acceptOffer = endpoint('POST /comparisons/:comparisonId/accept', {
  ...ownComparison,
  creates: false,
  body: choice,
});

/** What accepting a quotation on its own would mean for the comparisons that hold it. */
export const getRivals = endpoint('GET /quote-requests/:requestId/rivals', {
  access: 'user',
  reply: rivalsShape,
});

export const deleteComparison = endpoint('DELETE /comparisons/:comparisonId', { access: 'user' });
