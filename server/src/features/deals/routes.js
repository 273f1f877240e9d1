import { notFound } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/deals/endpoints';
import { route } from '../../plumbing/http/route.js';
import { findSharedDeal, readDealSchedule, readLiveDeals } from './liveDeals.js';

export const dealRoutes = ({ db }) => [
  route(endpoints.listDeals, ({ query, now }) => readLiveDeals(db, query, now)),
  route(endpoints.getDeal, async ({ params, now }) => {
    const deal = await findSharedDeal(db, params.dealId, now);
    if (!deal) throw notFound('deal');
    return deal;
  }),
  route(endpoints.getDealSchedule, ({ now }) => readDealSchedule(db, now)),
];
