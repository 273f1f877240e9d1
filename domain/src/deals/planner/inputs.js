import { z } from 'zod/v3';
import {
  amount,
  changesTo,
  fault,
  id,
  instant,
  nullableText,
  pictureUrl,
  refinedAtOnce,
  requiredText,
  text,
  wholeNumber,
} from '../../validation/fields.js';

export const MAX_DEAL_PRODUCTS = 5000;
const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_PERCENT_OFF = 90;

const productIds = z.array(id).max(MAX_DEAL_PRODUCTS);

export const dealFields = {
  title: requiredText(MAX_TITLE_LENGTH),
  titleFr: nullableText(MAX_TITLE_LENGTH),
  description: text(MAX_DESCRIPTION_LENGTH),
  descriptionFr: nullableText(MAX_DESCRIPTION_LENGTH),
  imageUrl: pictureUrl.nullable(),
  startsAt: instant,
  endsAt: instant,
  productIds,
  percentOff: wholeNumber(1, MAX_PERCENT_OFF).nullable(),
  prices: z.record(id, amount).nullable(),
};

const hasSetPrices = ({ prices }) => Object.keys(prices ?? {}).length > 0;

const endsAfterStart = ({ startsAt, endsAt }) =>
  [startsAt, endsAt].some((at) => !instant.safeParse(at).success) ||
  new Date(endsAt) > new Date(startsAt);

const withEndAfterStart = (schema) =>
  refinedAtOnce(schema, endsAfterStart, {
    path: ['endsAt'],
    ...fault('end_not_after_start', 'must be later than startsAt'),
  });

const coherent = (schema) =>
  withEndAfterStart(schema).refine((deal) => !(deal.percentOff && hasSetPrices(deal)), {
    path: ['prices'],
    ...fault('invalid', 'cannot be given together with percentOff'),
  });

export const newDeal = coherent(
  z.object(dealFields).partial().required({ title: true, startsAt: true, endsAt: true }),
);

export const dealChanges = coherent(changesTo(dealFields));

/** When a deal runs and on what. `dealId` names the stored deal that this would replace. */
export const dealOutline = withEndAfterStart(
  z.object({ startsAt: instant, endsAt: instant, productIds, dealId: id.optional() }),
);

export const NO_TERMS = { productIds: [], percentOff: null, prices: {} };

/**
 * A deal's products and discount after an edit. One kind of discount replaces the other, giving a
 * product a price links it, and unlinking one drops its price.
 */
export function termsAfter(current, changes) {
  const { productIds = current.productIds, percentOff = current.percentOff } = changes;
  if (hasSetPrices(changes)) {
    const linked = new Set([...productIds, ...Object.keys(changes.prices)]);
    return { productIds: [...linked], percentOff: null, prices: changes.prices };
  }
  const linked = new Set(productIds);
  const kept = percentOff || changes.prices !== undefined ? [] : Object.entries(current.prices);
  const prices = Object.fromEntries(kept.filter(([productId]) => linked.has(productId)));
  return { productIds: [...linked], percentOff, prices };
}
