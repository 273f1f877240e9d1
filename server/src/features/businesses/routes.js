import * as endpoints from '@lukluk/domain/businesses/endpoints';
import { route } from '../../plumbing/http/route.js';
import {
  createBusiness,
  findBusiness,
  listBusinesses,
  setDeliveryOptions,
  updateBusiness,
} from './businesses.js';
import { readDashboard } from './dashboard.js';
import { deleteBusiness } from './deletion.js';

const NEW_SHOPS_PER_USER = { name: 'new-shops', times: 200, perSeconds: 24 * 3600 };

export const businessRoutes = ({ db, rateLimits, searchIndex, settings }) => [
  route(endpoints.listMyBusinesses, ({ user, query }) => listBusinesses(db, user.id, query)),
  route(
    endpoints.createBusiness,
    ({ tx, user, body }) => createBusiness(tx, user.id, body, settings),
    {
      prepare: ({ user }) => rateLimits.spendAsSender(NEW_SHOPS_PER_USER, user),
    },
  ),
  route(endpoints.getBusiness, ({ membership }) => findBusiness(db, membership)),
  route(endpoints.updateBusiness, ({ membership, body, now }) =>
    updateBusiness({ db, searchIndex, settings }, membership, body, now),
  ),
  route(endpoints.setDeliveryOptions, ({ membership, body }) =>
    setDeliveryOptions({ db, searchIndex, settings }, membership, body),
  ),
  route(endpoints.deleteBusiness, (call) => deleteBusiness({ db, settings }, call)),
  route(endpoints.getDashboard, ({ params, now }) => readDashboard(db, params.businessId, now)),
];
