import * as endpoints from '@lukluk/domain/deals/planner/endpoints';
import { route } from '../../../plumbing/http/route.js';
import { readPickableIds } from './dealProducts.js';
import {
  createDeal,
  deleteDeal,
  endDeal,
  readOwnDeals,
  requireOwnDeal,
  updateDeal,
} from './ownDeals.js';
import { checkDeal, readPlannedDeals } from './plan.js';
import { previewDeals, previewProducts } from './preview.js';

export const plannerRoutes = ({ db, searchIndex }) => [
  route(endpoints.listOwnDeals, ({ params, query }) => readOwnDeals(db, params.businessId, query)),
  route(endpoints.getOwnDeal, ({ params }) => requireOwnDeal(db, params)),
  route(endpoints.createDeal, ({ tx, params, body, now }) =>
    createDeal(tx, params.businessId, body, now),
  ),
  route(endpoints.updateDeal, ({ params, body }) => updateDeal(db, params, body)),
  route(endpoints.deleteDeal, ({ params }) => deleteDeal(db, params)),
  route(endpoints.endDeal, ({ params, now }) => endDeal(db, params, now)),
  route(endpoints.listPlannedDeals, ({ params, query, now }) =>
    readPlannedDeals(db, params.businessId, query, now),
  ),
  route(endpoints.checkDeal, ({ params, body, now }) =>
    checkDeal(db, params.businessId, body, now),
  ),
  route(endpoints.listPickableIds, ({ params, query }) =>
    readPickableIds(db, params.businessId, query),
  ),
  route(endpoints.previewDeals, ({ params, query }) => previewDeals(db, params.businessId, query)),
  route(endpoints.previewProducts, ({ params, query }) =>
    previewProducts({ db, searchIndex }, params.businessId, query),
  ),
];
