import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { pageOf, pageQuery } from '../../api/paging.js';
import { catalogQuery, idList, optionalId, searchText } from '../../catalog/filters.js';
import { listItemShape, productShape } from '../../catalog/shapes.js';
import { resultsOf } from '../../search/shapes.js';
import { instant } from '../../validation/fields.js';
import { DEAL_PHASES } from '../phases.js';
import { dealShape } from '../shapes.js';
import { chosenSearch, dealChanges, dealOutline, newDeal } from './inputs.js';
import { dealCheckShape, ownDealShape, plannedDealShape, timelineShape } from './shapes.js';

export const listOwnDeals = endpoint('GET /businesses/:businessId/deals', {
  access: 'viewDeals',
  query: pageQuery(),
  reply: pageOf(ownDealShape),
});

export const getOwnDeal = endpoint('GET /businesses/:businessId/deals/:dealId', {
  access: 'viewDeals',
  reply: ownDealShape,
});

export const updateDeal = endpoint('PATCH /businesses/:businessId/deals/:dealId', {
  access: 'manageDeals',
  body: dealChanges,
  reply: ownDealShape,
});

export const createDeal = endpoint('POST /businesses/:businessId/deals', {
  access: 'manageDeals',
  creates: true,
  amendedBy: updateDeal,
  body: newDeal,
  reply: ownDealShape,
  status: 201,
});

export const deleteDeal = endpoint('DELETE /businesses/:businessId/deals/:dealId', {
  access: 'manageDeals',
});

/** Ends a live deal at the server's present time. */
export const endDeal = endpoint('POST /businesses/:businessId/deals/:dealId/end', {
  access: 'manageDeals',
  creates: false,
  reply: ownDealShape,
});

/** Copies a deal to the first week, or month, to come that has no copy of it. */
export const duplicateDeal = endpoint('POST /businesses/:businessId/deals/:dealId/duplicate', {
  access: 'manageDeals',
  creates: true,
  reply: ownDealShape,
  status: 201,
});

export const listPlannedDeals = endpoint('GET /businesses/:businessId/planner', {
  access: 'viewDeals',
  query: pageQuery({ phase: z.enum(DEAL_PHASES) }),
  reply: pageOf(plannedDealShape),
});

export const getDealTimeline = endpoint('GET /businesses/:businessId/planner/timeline', {
  access: 'viewDeals',
  query: z.object({ from: instant, until: instant }),
  reply: timelineShape,
});

/** The warnings that a deal would have if it were saved. Nothing is stored. */
export const checkDeal = endpoint('POST /businesses/:businessId/planner/check', {
  access: 'manageDeals',
  creates: false,
  body: dealOutline,
  reply: dealCheckShape,
});

const productIdsShape = z.object({ productIds: z.array(z.string()) });

/** All of a category's products, or the whole shop's, if one deal can take that many. */
export const listPickableIds = endpoint('GET /businesses/:businessId/planner/product-ids', {
  access: 'manageDeals',
  query: z.object({ category: optionalId }),
  reply: productIdsShape,
});

/** Those of a deal's products, saved or not, whose name or SKU has each word of `q`. */
export const findAmongChosen = endpoint('POST /businesses/:businessId/planner/find', {
  access: 'manageDeals',
  creates: false,
  body: chosenSearch,
  reply: productIdsShape,
});

/** Any of the shop's products, hidden ones too, with the deals that they are on `at` an instant. */
export const previewChosenProducts = endpoint('GET /businesses/:businessId/preview/chosen', {
  access: 'manageDeals',
  query: z.object({ at: instant, ids: idList }),
  reply: pageOf(productShape.extend({ listed: z.boolean() })),
});

export const previewDeals = endpoint('GET /businesses/:businessId/preview/deals', {
  access: 'viewDeals',
  query: pageQuery({ at: instant }),
  reply: pageOf(dealShape),
});

export const previewProducts = endpoint('GET /businesses/:businessId/preview/products', {
  access: 'viewDeals',
  query: catalogQuery.extend({ at: instant, q: searchText }),
  reply: resultsOf(listItemShape),
});
