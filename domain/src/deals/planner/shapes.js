// Deals as the managers of their shop get them, scheduled and ended ones included.
import { z } from 'zod/v3';
import { dealContentShape } from '../shapes.js';

export const ownDealShape = dealContentShape.extend({
  productIds: z.array(z.string()),
  prices: z.record(z.string(), z.number()),
  version: z.number(),
});

/** `overlaps` are the other deals that have some of the same products at the same time. */
export const dealWarningsShape = z.object({
  hiddenProducts: z.number(),
  soldOutProducts: z.number(),
  overlaps: z.array(
    dealContentShape
      .pick({ id: true, title: true, titleFr: true })
      .extend({ sharedProducts: z.number() }),
  ),
});

/** A row of the planner: counts stand in for a product list that can run to thousands. */
export const plannedDealShape = dealContentShape.extend({
  productCount: z.number(),
  setPriceCount: z.number(),
  requestCount: z.number(),
  warnings: dealWarningsShape.nullable(),
});
