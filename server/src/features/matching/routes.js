import * as api from '@lukluk/domain/matching/endpoints';
import { route } from '../../plumbing/http/route.js';
import { findStockists } from './stockists.js';

const SEARCHES_PER_SHOPPER = { name: 'stockists', times: 300, perSeconds: 3600 };

export const matchingRoutes = ({ db, rateLimits }) => [
  route(api.findStockists, async ({ user, body, now }) => {
    await rateLimits.spend(SEARCHES_PER_SHOPPER, user.id);
    return findStockists(db, body, now);
  }),
];
