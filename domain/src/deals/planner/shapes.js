// Deals as the managers of their shop get them, scheduled and ended ones included.
import { z } from 'zod/v3';
import { bundleShape, namesShape } from '../../catalog/shapes.js';
import { dealContentShape } from '../shapes.js';

export const ownDealShape = dealContentShape.extend({
  productIds: z.array(z.string()),
  prices: z.record(z.string(), z.number()),
  bundles: z.record(z.string(), bundleShape),
  whileStocksLast: z.array(z.string()),
  announced: z.boolean(),
  plannedEndsAt: z.string().nullable(),
  version: z.number(),
});

/** `overlaps` are the other deals that have some of the same products at the same time. */
const dealWarningsShape = z.object({
  hiddenProducts: z.number(),
  soldOutProducts: z.number(),
  notLoweredProducts: z.number(),
  notShown: z.boolean(),
  overlaps: z.array(
    dealContentShape
      .pick({ id: true, title: true, titleFr: true })
      .extend({ sharedProducts: z.number() }),
  ),
});

/** `steepCuts` are the offers to confirm, and `flaggedIds` the products that the warnings count. */
export const dealCheckShape = dealWarningsShape.extend({
  productCount: z.number(),
  flaggedIds: z.array(z.string()),
  steepCuts: z.array(
    namesShape.merge(bundleShape).extend({ productId: z.string(), regularPriceVt: z.number() }),
  ),
});

export const timelineShape = z.object({
  items: z.array(
    dealContentShape.pick({ id: true, title: true, titleFr: true, startsAt: true, endsAt: true }),
  ),
  total: z.number(),
});

/** A row of the planner: counts stand in for a product list that can run to thousands. */
export const plannedDealShape = dealContentShape.extend({
  productCount: z.number(),
  setPriceCount: z.number(),
  bundleCount: z.number(),
  announced: z.boolean(),
  requestCount: z.number(),
  warnings: dealWarningsShape.nullable(),
});
