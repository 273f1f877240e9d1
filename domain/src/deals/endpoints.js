import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { flag, searchText } from '../catalog/filters.js';
import { dealShape, sharedDealShape } from './shapes.js';

/**
 * Live deals, those ending soonest first. `shop` is an id or a slug. With `inTurns`, a few of each
 * shop's come before more of any's.
 */
export const listDeals = endpoint('GET /deals', {
  access: 'public',
  query: pageQuery({ shop: searchText, town: searchText, inTurns: flag }),
  reply: pageOf(dealShape),
});

export const getDeal = endpoint('GET /deals/:dealId', {
  access: 'public',
  reply: sharedDealShape,
});

/**
 * When open screens must look again: at `nextChangeAt`, the next start or end of any deal, and
 * whenever `fingerprint`, made from the live deals, differs from the last.
 */
export const getDealSchedule = endpoint('GET /deal-schedule', {
  access: 'public',
  reply: z.object({ nextChangeAt: z.string().nullable(), fingerprint: z.string() }),
});
