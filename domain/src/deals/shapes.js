import { z } from 'zod/v3';
import { productShape, shopShape } from '../catalog/shapes.js';

const optionalText = z.string().nullable();

/** The most `bestProducts` that can be asked for: as many as a deal's picture shows. */
export const BEST_FEW = 6;

export const dealContentShape = z.object({
  id: z.string(),
  businessId: z.string(),
  title: z.string(),
  titleFr: optionalText,
  description: z.string(),
  descriptionFr: optionalText,
  imageUrl: optionalText,
  startsAt: z.string(),
  endsAt: z.string(),
  percentOff: z.number().nullable(),
  wholeShop: z.boolean(),
  categoryIds: z.array(z.string()),
});

/** A live deal as shoppers get it. `productCount` counts its listed products. */
export const dealShape = dealContentShape.extend({
  productCount: z.number(),
  bestProducts: z.array(productShape).optional(),
  shop: shopShape.pick({
    id: true,
    slug: true,
    name: true,
    town: true,
    logoUrl: true,
    themeColor: true,
    timezone: true,
  }),
});

/** What a deal's address gives. Unless it is live, only enough to say when, and to lead to its shop. */
export const sharedDealShape = z.discriminatedUnion('phase', [
  dealShape.extend({ phase: z.literal('live') }),
  dealShape
    .pick({ id: true, title: true, titleFr: true, startsAt: true, shop: true })
    .extend({ phase: z.literal('scheduled') }),
  dealShape
    .pick({ id: true, title: true, titleFr: true, endsAt: true, shop: true })
    .extend({ phase: z.literal('ended') }),
]);
