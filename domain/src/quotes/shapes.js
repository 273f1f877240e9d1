import { z } from 'zod/v3';
import { DELIVERY_METHODS } from '../businesses/delivery.js';
import { bundleShape } from '../catalog/shapes.js';
import { mapDetails } from './lineDetails.js';
import { shopperSnapshotShape, shopSnapshotShape } from './snapshots.js';
import { REFUSAL_REASONS, REQUEST_STATES } from './states.js';

const optionalText = z.string().nullable();

/** An item that was typed has no product. `savingVt` comes off the whole line. */
const lineShape = z.object({
  id: z.string(),
  productId: optionalText,
  name: z.string(),
  nameEn: optionalText,
  nameFr: optionalText,
  sku: optionalText,
  unit: optionalText,
  imageUrl: optionalText,
  qty: z.number(),
  savingVt: z.number(),
});

/** It has no prices if it was asked for by name, or its product's price is on request. */
const requestLineShape = lineShape.extend({
  unitPriceVt: z.number().nullable(),
  regularPriceVt: z.number().nullable(),
  bundle: bundleShape.nullable(),
  dealId: optionalText,
  dealEnded: z.boolean(),
});

/** Its names are those of what the shop offers. */
const quotedLineShape = lineShape.extend({
  unitPriceVt: z.number(),
  available: z.boolean(),
  instead: lineShape.pick({ productId: true, name: true }).nullable(),
  extra: z.boolean(),
  // How many of the requested item it stands for, when it is available.
  covers: z.number(),
  ...mapDetails(({ isNumber }) => (isNumber ? z.number() : z.string())),
});

/** Its lines answer the request's, with the same ids and in the same order. Extras follow them. */
export const quotationShape = z.object({
  requestId: z.string(),
  revision: z.number(),
  lines: z.array(quotedLineShape),
  discountPercent: z.number(),
  discountVt: z.number(),
  deliveryFeeVt: z.number(),
  subtotalVt: z.number(),
  vatVt: z.number(),
  totalVt: z.number(),
  allowsPart: z.boolean(),
  validUntil: z.string(),
  message: z.string(),
  refusalReason: z.enum(REFUSAL_REASONS).nullable(),
  // These three are the shop's on the day of this revision.
  taxNumber: z.string(),
  paymentDetails: z.string(),
  terms: z.string(),
  sentAt: z.string(),
});

const contactsShape = z.object({
  shopper: shopperSnapshotShape.nullable(),
  shop: shopSnapshotShape
    .pick({ name: true, town: true, address: true, phone: true, timezone: true, hours: true })
    .nullable(),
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
  // Today's, for calling and writing. Each is null once that side is deleted.
  contacts: contactsShape,
  shopSuspended: z.boolean().default(false),
  organisation: z.string(),
  orderNumber: z.string(),
  deliveryMethod: z.enum(DELIVERY_METHODS),
  deliveryAddress: z.string(),
  deliveryNote: z.string(),
  deliveryFeeVt: z.number(),
  note: z.string(),
  neededBy: optionalText,
  lines: z.array(requestLineShape),
  requestedTotalVt: z.number(),
  quotation: quotationShape.nullable(),
  // What a correction is set against: the last revision that the shopper read, or the one before.
  previousQuotation: quotationShape.nullable(),
  order: z.object({ lineIds: z.array(z.string()), totalVt: z.number() }).nullable(),
  unread: z.boolean(),
  unreadMessages: z.number(),
  createdAt: z.string(),
  expiresAt: optionalText,
  closedAt: optionalText,
  readyAt: optionalText,
  handedOverAt: optionalText,
  // Accepted under 1.0.0, so that its lack of marks tells nothing.
  predatesMarks: z.boolean(),
});

/** What the shop's reply form needs besides the request. */
export const replyFactsShape = z.object({
  // The shop's last choice.
  allowsPart: z.boolean(),
  // Those of the request and its quotation as they are today. A deleted one is left out.
  products: z.array(
    z.object({
      id: z.string(),
      stock: z.number().nullable(),
      priceVt: z.number().nullable(),
      dealPriceVt: z.number().nullable(),
      bundles: z.array(bundleShape),
    }),
  ),
});

export const inboxCountsShape = z.object({
  submitted: z.number(),
  quoted: z.number(),
  toPrepare: z.number(),
  ready: z.number(),
  unreadMessages: z.number(),
  // The requests that are new, or have an unread message.
  toAnswer: z.number(),
});
