import * as endpoints from '@lukluk/domain/deals/planner/endpoints';
import { replyOnce } from '../../../plumbing/db/once.js';
import { route } from '../../../plumbing/http/route.js';
import { inBulkTransaction } from '../../changes/bulkTransaction.js';
import { specialsRoutes } from '../specials/routes.js';
import { findAmong, readPickableIds } from './dealProducts.js';
import {
  createDeal,
  deleteDeal,
  duplicateDeal,
  endDeal,
  readOwnDeals,
  requireOwnDeal,
  updateDeal,
} from './ownDeals.js';
import { readPlannedDeals, readTimeline } from './plan.js';
import { previewChosenProducts, previewDeals, previewProducts } from './preview.js';
import { checkDeal } from './warnings.js';

/** Any of these may price thousands of products. */
function writingRoutes(services) {
  const editing = (endpoint, edit) =>
    route(endpoint, (call) => inBulkTransaction(services, (tx) => edit(tx, call)));
  const creating = (endpoint, create) =>
    route(
      endpoint,
      (call) =>
        inBulkTransaction(services, (tx) => replyOnce(tx, call.attempt, () => create(tx, call))),
      { ownTransaction: true },
    );
  return [
    creating(endpoints.createDeal, (tx, { params, body, now }) =>
      createDeal(tx, params.businessId, body, now),
    ),
    creating(endpoints.duplicateDeal, (tx, { params, now }) => duplicateDeal(tx, params, now)),
    editing(endpoints.updateDeal, (tx, { params, body, now }) => updateDeal(tx, params, body, now)),
    editing(endpoints.endDeal, (tx, { params, now }) => endDeal(tx, params, now)),
    editing(endpoints.deleteDeal, (tx, { params }) => deleteDeal(tx, params)),
  ];
}

const readingRoutes = ({ db, searchIndex }) => [
  route(endpoints.listOwnDeals, ({ params, query }) => readOwnDeals(db, params.businessId, query)),
  route(endpoints.getOwnDeal, ({ params }) => requireOwnDeal(db, params)),
  route(endpoints.listPlannedDeals, ({ params, query, now }) =>
    readPlannedDeals(db, params.businessId, query, now),
  ),
  route(endpoints.getDealTimeline, ({ params, query, now }) =>
    readTimeline(db, params.businessId, query, now),
  ),
  route(endpoints.checkDeal, ({ params, body, now }) =>
    checkDeal(db, params.businessId, body, now),
  ),
  route(endpoints.listPickableIds, ({ params, query }) =>
    readPickableIds(db, params.businessId, query),
  ),
  route(endpoints.findAmongChosen, ({ params, body }) => findAmong(db, params.businessId, body)),
  route(endpoints.previewDeals, ({ params, query }) => previewDeals(db, params.businessId, query)),
  route(endpoints.previewProducts, ({ params, query }) =>
    previewProducts({ db, searchIndex }, params.businessId, query),
  ),
  route(endpoints.previewChosenProducts, ({ params, query }) =>
    previewChosenProducts(db, params.businessId, query),
  ),
];

export const plannerRoutes = (services) =>
  [readingRoutes, writingRoutes, specialsRoutes].flatMap((routesOf) => routesOf(services));
