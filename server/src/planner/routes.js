import * as endpoints from '@lukluk/domain/planner/endpoints';
import { readShopProducts } from '../catalog/shopProducts.js';
import { readLiveDeals } from '../deals/liveDeals.js';
import { route } from '../http/route.js';
import { readPickableIds } from './dealProducts.js';
import {
  createDeal,
  deleteDeal,
  endDeal,
  readOwnDeals,
  requireOwnDeal,
  updateDeal,
} from './ownDeals.js';

export const plannerRoutes = ({ db }) => [
  route(endpoints.listOwnDeals, ({ params, query }) => readOwnDeals(db, params.businessId, query)),
  route(endpoints.getOwnDeal, ({ params }) => requireOwnDeal(db, params)),
  route(endpoints.createDeal, ({ params, body, now }) =>
    createDeal(db, params.businessId, body, now),
  ),
  route(endpoints.updateDeal, ({ params, body }) => updateDeal(db, params, body)),
  route(endpoints.deleteDeal, ({ params }) => deleteDeal(db, params)),
  route(endpoints.endDeal, ({ params, now }) => endDeal(db, params, now)),
  route(endpoints.listPickableIds, ({ params, query }) =>
    readPickableIds(db, params.businessId, query),
  ),
  route(endpoints.previewDeals, ({ params, query }) =>
    readLiveDeals(db, { ...query, shop: params.businessId }, new Date(query.at)),
  ),
  route(endpoints.previewProducts, ({ params, query }) =>
    readShopProducts(db, params.businessId, query, new Date(query.at)),
  ),
];
