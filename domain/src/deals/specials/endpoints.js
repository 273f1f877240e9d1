import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { bundleShape, namesShape } from '../../catalog/shapes.js';

export const MAX_SPECIALS_MEGABYTES = 5;

/** `qty` of a product for `priceVt`. With a `qty` of 1 it is a set price. */
const specialShape = namesShape.merge(bundleShape).extend({
  productId: z.string(),
  sku: z.string().nullable(),
  regularPriceVt: z.number(),
  whileStocksLast: z.boolean(),
});

const reading = {
  access: 'manageDeals',
  creates: false,
  reply: z.object({
    specials: z.array(specialShape),
    unread: z.array(
      z.object({
        row: z.number(),
        text: z.string(),
        reason: z.string(),
        choices: z.array(specialShape),
      }),
    ),
  }),
};

/** Finds the product and the offer of each pasted row. Nothing is stored. */
export const readPastedSpecials = endpoint('POST /businesses/:businessId/planner/specials', {
  ...reading,
  body: z.object({ text: z.string().min(1) }),
});

/** The same for a multipart `file`, as CSV or .xlsx. */
export const readSpecialsFile = endpoint(
  'POST /businesses/:businessId/planner/specials/file',
  reading,
);
