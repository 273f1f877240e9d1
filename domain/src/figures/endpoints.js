import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { oneOf } from '../catalog/filters.js';
import { namesShape } from '../catalog/shapes.js';

export const FIGURE_PERIODS = [7, 30];

const figuresShape = z.object({
  visits: z.number(),
  calls: z.number(),
  requests: z.number(),
  acceptedVt: z.number(),
  days: z.array(z.object({ date: z.string(), visits: z.number() })),
  products: z.array(namesShape.extend({ id: z.string(), views: z.number() })),
  missedSearches: z.array(z.object({ text: z.string(), count: z.number() })),
});

/** Of the shop's last `days`, today included. */
export const getShopFigures = endpoint('GET /businesses/:businessId/figures', {
  access: 'viewBusiness',
  query: z.object({ days: oneOf(FIGURE_PERIODS.map(String)).transform(Number) }),
  reply: figuresShape,
});

export const getDealFigures = endpoint('GET /businesses/:businessId/deals/:dealId/figures', {
  access: 'viewDeals',
  reply: figuresShape,
});
