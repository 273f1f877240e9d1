import { z } from 'zod';
import { DELIVERY_METHODS, needsAddress } from '../businesses/delivery.js';
import { amount, calendarDate, fault, id, text, wholeNumber } from '../validation/fields.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_QUANTITY,
  MAX_REQUEST_LINES,
} from './limits.js';

export const quantity = wholeNumber(1, MAX_QUANTITY);

export const revision = z.int32().nonnegative();

const requiredAt = (field, message) => ({ path: [field], ...fault('required', message) });

/** A product at the price that the shopper saw, or an item asked for by name. */
const requestedLine = z
  .object({
    productId: id.nullish(),
    unitPriceVt: amount.nullish(),
    name: text(MAX_ITEM_NAME_LENGTH).optional(),
    qty: quantity,
  })
  .refine((line) => line.productId || line.name, requiredAt('name', 'is needed with no productId'))
  .refine(
    (line) => !line.productId || Number.isInteger(line.unitPriceVt),
    requiredAt('unitPriceVt', 'is needed with a productId'),
  );

export const newRequest = z
  .object({
    businessId: id,
    deliveryMethod: z.enum(DELIVERY_METHODS),
    deliveryAddress: text(MAX_ADDRESS_LENGTH).nullish(),
    note: text(MAX_MESSAGE_LENGTH).default(''),
    lines: z.array(requestedLine).min(1).max(MAX_REQUEST_LINES),
    requestedTotalVt: z.int().nonnegative().optional(),
    // Where prices include VAT, a new rate leaves the total as it was.
    requestedVatVt: z.int().nonnegative().optional(),
  })
  .refine(
    ({ deliveryMethod, deliveryAddress }) => deliveryAddress || !needsAddress(deliveryMethod),
    requiredAt('deliveryAddress', 'is needed for a delivery'),
  );

/** A quantity or price that is left out stays as it was requested. */
export const quotedLine = z
  .object({
    id,
    qty: wholeNumber(0, MAX_QUANTITY).optional(),
    unitPriceVt: amount.nullish(),
    available: z.boolean().default(true),
  })
  .refine(({ available, qty }) => !available || qty !== 0, {
    path: ['qty'],
    ...fault('too_small', 'must be at least 1, unless the line is unavailable', { min: 1 }),
  });

const quotationTerms = z.object({
  deliveryFeeVt: amount.optional(),
  validUntil: calendarDate,
  message: text(MAX_MESSAGE_LENGTH).default(''),
});

export const newQuotation = quotationTerms.extend({
  lines: z.array(quotedLine).min(1).max(MAX_REQUEST_LINES),
  replacesRevision: revision.optional(),
});
