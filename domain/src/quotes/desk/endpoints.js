// What a shop may offer from its own catalog while it writes a quotation.
import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { pageOf } from '../../api/paging.js';
import { searchText } from '../../catalog/filters.js';
import { bundleShape, productShape } from '../../catalog/shapes.js';
import { FITS } from '../../matching/fits.js';
import { differenceShape } from '../../names/shapes.js';

// It has no `deals`, by which the app would take a hidden product for one that shoppers can see.
const offerShape = productShape
  .pick({
    id: true,
    nameEn: true,
    nameFr: true,
    sku: true,
    unit: true,
    stock: true,
    imageUrls: true,
    priceVt: true,
    dealPriceVt: true,
  })
  .extend({ bundles: z.array(bundleShape) });

const matchShape = offerShape.extend({ fit: z.enum(FITS), differences: z.array(differenceShape) });

/** For each line that was asked for by name, the shop's likeliest products, the best first. */
export const listOwnMatches = endpoint('GET /quote-requests/:requestId/matches', {
  access: 'replyToQuotes',
  reply: pageOf(z.object({ lineId: z.string(), matches: z.array(matchShape) })),
});

export const findProductsToOffer = endpoint('GET /businesses/:businessId/products-to-offer', {
  access: 'replyToQuotes',
  query: z.object({ q: searchText }),
  reply: pageOf(offerShape.extend({ match: z.enum(['full', 'near']) })),
});
