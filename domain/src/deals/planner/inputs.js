import { z } from 'zod/v3';
import { searchText } from '../../catalog/filters.js';
import {
  amount,
  changesTo,
  fault,
  id,
  instant,
  nullableName,
  nullableText,
  pictureUrl,
  refinedAtOnce,
  requiredName,
  text,
  wholeNumber,
} from '../../validation/fields.js';
import { REPEAT_UNITS } from './repeats.js';
import { hasOffers, isSale, MAX_PERCENT_OFF } from './terms.js';

export const MAX_DEAL_PRODUCTS = 5000;
const MAX_BUNDLE_QTY = 1000;
const MAX_TIMES = 52;
const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;

const ids = z.array(id).max(MAX_DEAL_PRODUCTS);

const FREE = fault('free_price', 'must be at least 1 VT');

export const bundle = z.object({
  qty: wholeNumber(2, MAX_BUNDLE_QTY),
  priceVt: amount.refine((priceVt) => priceVt !== 0, FREE),
});

/** `times` counts the deal itself. */
export const repeat = z.object({ every: z.enum(REPEAT_UNITS), times: wholeNumber(2, MAX_TIMES) });

const dates = { startsAt: instant, endsAt: instant };

export const termFields = {
  productIds: ids,
  categoryIds: ids,
  wholeShop: z.boolean(),
  percentOff: wholeNumber(1, MAX_PERCENT_OFF).nullable(),
  prices: z.record(id, amount).nullable(),
  bundles: z.record(id, bundle).nullable(),
  whileStocksLast: ids,
};

const dealFields = {
  title: requiredName(MAX_TITLE_LENGTH),
  titleFr: nullableName(MAX_TITLE_LENGTH),
  description: text(MAX_DESCRIPTION_LENGTH),
  descriptionFr: nullableText(MAX_DESCRIPTION_LENGTH),
  imageUrl: pictureUrl.nullable(),
  announced: z.boolean(),
  repeat: repeat.nullable(),
  ...dates,
  ...termFields,
};

const endsAfterStart = ({ startsAt, endsAt }) =>
  [startsAt, endsAt].some((at) => !instant.safeParse(at).success) ||
  new Date(endsAt) > new Date(startsAt);

const withEndAfterStart = (schema) =>
  refinedAtOnce(schema, endsAfterStart, {
    path: ['endsAt'],
    ...fault('end_not_after_start', 'must be later than startsAt'),
  });

function checkKinds(deal, context) {
  const refuse = (field, others) =>
    context.addIssue({
      code: 'custom',
      path: [field],
      ...fault('invalid', `cannot be given together with ${others}`),
    });
  for (const field of ['prices', 'bundles']) {
    if (deal.percentOff && hasOffers({ [field]: deal[field] })) refuse(field, 'percentOff');
  }
  if (isSale(deal) && (deal.productIds?.length > 0 || hasOffers(deal)))
    refuse(deal.wholeShop ? 'wholeShop' : 'categoryIds', 'products');
}

const coherent = (schema) => withEndAfterStart(schema).superRefine(checkKinds);

const wholeDeal = coherent(
  z.object(dealFields).partial().required({ title: true, startsAt: true, endsAt: true }),
).refine((deal) => !isSale(deal) || deal.percentOff, {
  path: ['percentOff'],
  ...fault('required', 'is required with categoryIds or wholeShop'),
});

/** A whole deal. It may keep a price of 0 from the `stored` one, since release 1.0.0 took those. */
export const dealReplacing = (stored) =>
  wholeDeal.superRefine(({ prices }, context) => {
    for (const [productId, priceVt] of Object.entries(prices ?? {})) {
      if (priceVt === 0 && stored?.prices[productId] !== 0)
        context.addIssue({ code: 'custom', path: ['prices', productId], ...FREE });
    }
  });

export const newDeal = dealReplacing(null);

export const dealChanges = coherent(changesTo(dealFields));

/** When a deal runs and on what terms. `dealId` names the stored deal that this would replace. */
export const dealOutline = coherent(
  z
    .object({ ...termFields, dealId: id })
    .partial()
    .extend(dates),
);

export const chosenSearch = z.object({ productIds: ids, q: searchText });
