import { notFound } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/deals/endpoints';
import { wholeList } from '../../plumbing/db/paging.js';
import { route } from '../../plumbing/http/route.js';
import { withBestProducts } from './bestProducts.js';
import { readDealCategories } from './dealCategories.js';
import { findSharedDeal, readDealSchedule, readLiveDeals } from './liveDeals.js';

export const dealRoutes = ({ db }) => [
  route(endpoints.listDeals, async ({ query, now }) => {
    const page = await readLiveDeals(db, query, now);
    return { ...page, items: await withBestProducts(db, page.items, query.best, now) };
  }),
  route(endpoints.getDeal, async ({ params, query, now }) => {
    const deal = await findSharedDeal(db, params.dealId, now);
    if (!deal) throw notFound('deal');
    if (deal.phase !== 'live') return deal;
    return (await withBestProducts(db, [deal], query.best, now))[0];
  }),
  route(endpoints.listDealCategories, async ({ params, now }) =>
    wholeList(await readDealCategories(db, params.dealId, now)),
  ),
  route(endpoints.getDealSchedule, ({ now }) => readDealSchedule(db, now)),
];
