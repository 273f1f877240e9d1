import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf } from '../api/paging.js';
import { bundleShape, productShape, shopShape, shopSummaryShape } from '../catalog/shapes.js';
import { MAX_OFFERS } from '../comparisons/limits.js';
import { differenceShape } from '../names/shapes.js';
import { MAX_ITEM_NAME_LENGTH, MAX_REQUEST_LINES } from '../quotes/limits.js';
import { id, text } from '../validation/fields.js';
import { FITS } from './fits.js';

const itemName = text(MAX_ITEM_NAME_LENGTH).nullish();
const fewIds = z.array(id).max(MAX_OFFERS).default([]);

const verdictShape = z.object({ fit: z.enum(FITS), differences: z.array(differenceShape) });

const matchShape = verdictShape.extend({
  productId: z.string(),
  nameEn: z.string().nullable(),
  nameFr: z.string().nullable(),
  unit: z.string().nullable(),
  unitPriceVt: z.number().nullable(),
  // Its multi-buys, without which a request's total could not be foretold.
  bundles: z.array(bundleShape),
});

const stockistShape = z.object({
  shop: shopSummaryShape.extend(
    shopShape.pick({ town: true, logoUrl: true, deliveryOptions: true, replyMinutes: true }).shape,
  ),
  // For each item, the shop's likeliest products in stock, the best first.
  matches: z.array(z.array(matchShape)),
});

/** The shops that seem to stock the most of `items`. A POST, since a list outgrows an address. */
export const findStockists = endpoint('POST /stockists', {
  access: 'public',
  body: z.object({
    items: z
      .array(z.object({ nameEn: itemName, nameFr: itemName, unit: itemName, productIds: fewIds }))
      .min(1)
      .max(MAX_REQUEST_LINES),
    exceptShopIds: fewIds,
    includeShopIds: fewIds,
  }),
  reply: pageOf(stockistShape),
});

const unitsShape = z
  .object({ per: z.enum(['kg', 'litre', 'metre', 'piece']), units: z.number() })
  .nullable();

const packsShape = z.object({ wanted: unitsShape, offered: unitsShape });

/** Other shops' best matches for a product: sure or likely ones, or the same in another pack. */
export const listElsewhere = endpoint('GET /products/:productId/elsewhere', {
  access: 'public',
  reply: pageOf(productShape.extend({ ...verdictShape.shape, packs: packsShape.nullable() })),
});
