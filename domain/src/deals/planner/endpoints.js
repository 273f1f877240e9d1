import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { pageOf, pageQuery } from '../../api/paging.js';
import { catalogQuery, optionalId, searchText } from '../../catalog/filters.js';
import { listItemShape } from '../../catalog/shapes.js';
import { resultsOf } from '../../search/shapes.js';
import { instant } from '../../validation/fields.js';
import { DEAL_PHASES } from '../phases.js';
import { dealShape } from '../shapes.js';
import { dealChanges, dealOutline, newDeal } from './inputs.js';
import { dealWarningsShape, ownDealShape, plannedDealShape } from './shapes.js';

const access = 'manageDeals';

export const listOwnDeals = endpoint('GET /businesses/:businessId/deals', {
  access,
  query: pageQuery(),
  reply: pageOf(ownDealShape),
});

export const getOwnDeal = endpoint('GET /businesses/:businessId/deals/:dealId', {
  access,
  reply: ownDealShape,
});

export const updateDeal = endpoint('PATCH /businesses/:businessId/deals/:dealId', {
  access,
  body: dealChanges,
  reply: ownDealShape,
});

export const createDeal = endpoint('POST /businesses/:businessId/deals', {
  access,
  creates: true,
  amendedBy: updateDeal,
  body: newDeal,
  reply: ownDealShape,
  status: 201,
});

export const deleteDeal = endpoint('DELETE /businesses/:businessId/deals/:dealId', { access });

/** Ends a live deal at the server's present time. */
export const endDeal = endpoint('POST /businesses/:businessId/deals/:dealId/end', {
  access,
  creates: false,
  reply: ownDealShape,
});

export const listPlannedDeals = endpoint('GET /businesses/:businessId/planner', {
  access,
  query: pageQuery({ phase: z.enum(DEAL_PHASES) }),
  reply: pageOf(plannedDealShape),
});

/** The warnings that a deal would have if it were saved. Nothing is stored. */
export const checkDeal = endpoint('POST /businesses/:businessId/planner/check', {
  access,
  creates: false,
  body: dealOutline,
  reply: dealWarningsShape,
});

/** All of a category's products, or the whole shop's, if one deal can take that many. */
export const listPickableIds = endpoint('GET /businesses/:businessId/planner/product-ids', {
  access,
  query: z.object({ category: optionalId }),
  reply: z.object({ productIds: z.array(z.string()) }),
});

export const previewDeals = endpoint('GET /businesses/:businessId/preview/deals', {
  access,
  query: pageQuery({ at: instant }),
  reply: pageOf(dealShape),
});

export const previewProducts = endpoint('GET /businesses/:businessId/preview/products', {
  access,
  query: catalogQuery.extend({ at: instant, q: searchText }),
  reply: resultsOf(listItemShape),
});
