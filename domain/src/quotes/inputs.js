import { z } from 'zod/v3';
import { DELIVERY_METHODS, needsAddress } from '../businesses/delivery.js';
import {
  amount,
  calendarDate,
  fault,
  id,
  nameText,
  percentage,
  requiredText,
  storedCount,
  text,
  wholeNumber,
} from '../validation/fields.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_EXTRAS,
  MAX_ITEM_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_ORDER_NUMBER_LENGTH,
  MAX_ORGANISATION_LENGTH,
  MAX_QUANTITY,
  MAX_REQUEST_LINES,
} from './limits.js';
import { mapDetails } from './lineDetails.js';
import { REFUSAL_REASONS } from './states.js';
import { SIDES } from './timeline.js';

const MAX_QUOTED_LINES = MAX_REQUEST_LINES + MAX_EXTRAS;

export const quantity = wholeNumber(1, MAX_QUANTITY);

export const revision = storedCount;

const requiredAt = (field, message) => ({ path: [field], ...fault('required', message) });

const item = z.object({ productId: id.nullish(), name: nameText(MAX_ITEM_NAME_LENGTH).optional() });
const namesItem = ({ productId, name }) => productId || name;
const itemNeeded = requiredAt('name', 'is needed with no productId');

/** A product at the price that the shopper saw, if it has one, or an item asked for by name. */
const requestedLine = item
  .extend({ unitPriceVt: amount.nullish(), qty: quantity })
  .refine(namesItem, itemNeeded);

export const buyer = z
  .object({
    organisation: nameText(MAX_ORGANISATION_LENGTH),
    orderNumber: nameText(MAX_ORDER_NUMBER_LENGTH),
  })
  .partial();

export const newRequest = buyer
  .extend({
    businessId: id,
    deliveryMethod: z.enum(DELIVERY_METHODS),
    deliveryAddress: text(MAX_ADDRESS_LENGTH).nullish(),
    note: text(MAX_MESSAGE_LENGTH).default(''),
    neededBy: calendarDate.nullish(),
    lines: z.array(requestedLine).min(1).max(MAX_REQUEST_LINES),
    requestedTotalVt: z.number().int().safe().nonnegative().optional(),
    // Where prices include VAT, a new rate leaves the total as it was.
    requestedVatVt: z.number().int().safe().nonnegative().optional(),
  })
  .refine(
    ({ deliveryMethod, deliveryAddress }) => deliveryAddress || !needsAddress(deliveryMethod),
    requiredAt('deliveryAddress', 'is needed for a delivery'),
  );

const unlessNull = (schema) => schema.nullish().transform((value) => value ?? undefined);

/** With no `id` it is an extra. `quoteLines` fills in what is left out. */
export const quotedLine = item
  .extend({
    id: id.nullish(),
    instead: item.refine(namesItem, itemNeeded).nullish(),
    covers: unlessNull(wholeNumber(0, MAX_QUANTITY)),
    qty: wholeNumber(0, MAX_QUANTITY).optional(),
    unitPriceVt: unlessNull(amount),
    savingVt: unlessNull(amount),
    available: z.boolean().optional(),
    ...mapDetails(({ schema }) => unlessNull(schema)),
  })
  .refine((line) => line.id || namesItem(line), itemNeeded)
  .refine(({ available, qty }) => available === false || qty !== 0, {
    path: ['qty'],
    ...fault('too_small', 'must be at least 1, unless the line is unavailable', { min: 1 }),
  });

export const newQuotation = z.object({
  discountPercent: percentage.optional(),
  deliveryFeeVt: amount.optional(),
  allowsPart: z.boolean().optional(),
  validUntil: calendarDate,
  message: text(MAX_MESSAGE_LENGTH).optional(),
  lines: z.array(quotedLine).min(1).max(MAX_QUOTED_LINES),
  replacesRevision: revision.optional(),
});

/** Where none of the reasons fits, the message says why. */
export const refusal = z
  .object({
    reason: z.enum(REFUSAL_REASONS).nullable().default(null),
    message: text(MAX_MESSAGE_LENGTH).default(''),
    replacesRevision: revision.optional(),
  })
  .refine(
    ({ reason, message }) => reason || message,
    requiredAt('message', 'is needed with no reason'),
  );

export const lineIds = z.array(id).min(1).max(MAX_QUOTED_LINES);

export const acceptance = buyer.extend({
  revision,
  lineIds: lineIds.optional(),
  // These two concern the comparisons that hold the request.
  closeOthers: z.boolean().default(false),
  buyTwice: z.boolean().optional(),
});

/** Needed only by a member who has sent a request to their own shop. */
export const forSide = z.object({ side: z.enum(SIDES).optional() });

const messageText = requiredText(MAX_MESSAGE_LENGTH);

export const newMessage = forSide.extend({ text: messageText });

export const newQuestion = z.object({ text: messageText, qty: quantity.default(1) });
