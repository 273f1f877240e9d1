import { z } from 'zod';
import { DELIVERY_METHODS } from '../businesses/delivery.js';
import { shopperSnapshotShape, shopSnapshotShape } from './snapshots.js';
import { REQUEST_STATES } from './states.js';

const optionalText = z.string().nullable();

/** A line that was asked for by name has no product and no prices. */
const requestLineShape = z.object({
  id: z.string(),
  productId: optionalText,
  name: z.string(),
  nameEn: optionalText,
  nameFr: optionalText,
  sku: optionalText,
  imageUrl: optionalText,
  qty: z.number(),
  unitPriceVt: z.number().nullable(),
  regularPriceVt: z.number().nullable(),
  dealId: optionalText,
  dealEnded: z.boolean(),
});

/** Its lines answer the request's, with the same ids and in the same order. */
export const quotationShape = z.object({
  requestId: z.string(),
  revision: z.number(),
  lines: z.array(
    z.object({
      id: z.string(),
      productId: optionalText,
      qty: z.number(),
      unitPriceVt: z.number(),
      available: z.boolean(),
    }),
  ),
  deliveryFeeVt: z.number(),
  subtotalVt: z.number(),
  vatVt: z.number(),
  totalVt: z.number(),
  validUntil: z.string(),
  message: z.string(),
  sentAt: z.string(),
});

export const requestShape = z.object({
  id: z.string(),
  reference: z.string(),
  state: z.enum(REQUEST_STATES),
  // Null once the account or the shop is deleted. The snapshots stay.
  shopperId: optionalText,
  businessId: optionalText,
  shopper: shopperSnapshotShape,
  shop: shopSnapshotShape,
  deliveryMethod: z.enum(DELIVERY_METHODS),
  deliveryAddress: z.string(),
  deliveryNote: z.string(),
  deliveryFeeVt: z.number(),
  note: z.string(),
  lines: z.array(requestLineShape),
  requestedTotalVt: z.number(),
  quotation: quotationShape.nullable(),
  // What a correction is set against: the last revision that the shopper read, or the one before.
  previousQuotation: quotationShape.nullable(),
  unread: z.boolean(),
  createdAt: z.string(),
  expiresAt: optionalText,
  closedAt: optionalText,
});
