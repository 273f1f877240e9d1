import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { flag, searchText } from '../catalog/filters.js';
import { namesShape } from '../catalog/shapes.js';
import { BEST_FEW, dealShape, sharedDealShape } from './shapes.js';

/** How many `bestProducts` a live deal comes with. */
const best = z.coerce.number().int().min(0).max(BEST_FEW).default(0);

/**
 * Live deals, those ending soonest first. `shop` is an id or a slug. With `inTurns`, a few of each
 * shop's come before more of any's.
 */
export const listDeals = endpoint('GET /deals', {
  access: 'public',
  query: pageQuery({ shop: searchText, town: searchText, inTurns: flag, best }),
  reply: pageOf(dealShape),
});

export const getDeal = endpoint('GET /deals/:dealId', {
  access: 'public',
  query: z.object({ best }),
  reply: sharedDealShape,
});

export const listDealCategories = endpoint('GET /deals/:dealId/categories', {
  access: 'public',
  reply: pageOf(namesShape.extend({ id: z.string() })),
});

/**
 * When open screens must look again: at `nextChangeAt`, the next start or end of any deal, and
 * whenever `fingerprint`, made from the live deals, differs from the last.
 */
export const getDealSchedule = endpoint('GET /deal-schedule', {
  access: 'public',
  reply: z.object({ nextChangeAt: z.string().nullable(), fingerprint: z.string() }),
});
