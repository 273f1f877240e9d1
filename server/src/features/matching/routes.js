import * as endpoints from '@lukluk/domain/matching/endpoints';
import * as desk from '@lukluk/domain/quotes/desk/endpoints';
import { route } from '../../plumbing/http/route.js';
import { inRequestsShop } from '../quotes/participants.js';
import { findRequest } from '../quotes/requests.js';
import { findElsewhere } from './elsewhere.js';
import { findProductsToOffer, matchNamedLines } from './ownCatalog.js';
import { findStockists } from './stockists.js';

// A carrier puts a whole town behind one IP address, so this only stops floods.
const LISTS_PER_IP = { name: 'stockists', times: 3000, perSeconds: 3600 };
const ITEMS_A_LIST = 50;

export const matchingRoutes = (services) => [
  route(endpoints.findStockists, async ({ request, body, now }) => {
    const lists = Math.ceil(body.items.length / ITEMS_A_LIST);
    await services.rateLimits.spend(LISTS_PER_IP, request.ip, lists);
    return findStockists(services, body, now);
  }),
  route(endpoints.listElsewhere, ({ params, now }) =>
    findElsewhere(services, params.productId, now),
  ),
  route(
    desk.listOwnMatches,
    async ({ params, now }) =>
      matchNamedLines(services, await findRequest(services.db, params.requestId, now), now),
    inRequestsShop(services.db),
  ),
  route(desk.findProductsToOffer, ({ params, query, now }) =>
    findProductsToOffer(services, params.businessId, query.q, now),
  ),
];
