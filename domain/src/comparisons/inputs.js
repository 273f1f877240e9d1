import { z } from 'zod/v3';
import { buyer, lineIds, newRequest, quantity, revision } from '../quotes/inputs.js';
import { MAX_ITEM_NAME_LENGTH, MAX_REQUEST_LINES } from '../quotes/limits.js';
import {
  calendarDate,
  changesTo,
  fault,
  id,
  nameText,
  nullableName,
  requiredName,
} from '../validation/fields.js';
import { MAX_COMPARISON_NAME_LENGTH, MAX_OFFERS, MIN_OFFERS } from './limits.js';

const areDistinct = (values) => new Set(values).size === values.length;
const repeated = fault('invalid', 'must not name the same one twice');

const requestIdsFrom = (min) => z.array(id).min(min).max(MAX_OFFERS).refine(areDistinct, repeated);
const requestIds = requestIdsFrom(MIN_OFFERS);
const optionalName = nameText(MAX_COMPARISON_NAME_LENGTH).optional();
const neededBy = calendarDate.nullish();

export const comparisonName = z.object({ name: requiredName(MAX_COMPARISON_NAME_LENGTH) });

export const neededDay = z.object({ neededBy: calendarDate });

export const packCount = z.object({ qty: quantity });

export const newComparison = z.object({ name: optionalName, neededBy, requestIds });

export const comparisonChanges = changesTo({ ...comparisonName.shape, neededBy, requestIds });

const edit = (type, fields) => z.object({ type: z.literal(type), lineId: id, ...fields });

const rowEdit = z.discriminatedUnion('type', [
  edit('pair', { otherLineId: id }),
  edit('unpair'),
  edit('keepApart', { otherLineId: id }),
  edit('setDropped', { dropped: z.boolean() }),
  edit('setSameAmount', { sameAmount: z.boolean() }),
  edit('setPacksNeeded', { qty: quantity.nullable() }),
  edit('setRefused', { refused: z.boolean() }),
]);

export const rowEdits = z.object({ edits: z.array(rowEdit).min(1).max(MAX_REQUEST_LINES) });

const part = z.object({ requestId: id, revision, lineIds: lineIds.optional() });

/** Several `parts`, or the fields of one. */
export const choice = buyer
  .extend({
    ...part.partial().shape,
    parts: z
      .array(part)
      .min(1)
      .max(MAX_OFFERS)
      .refine((parts) => areDistinct(parts.map(({ requestId }) => requestId)), repeated)
      .optional(),
    closeOthers: z.boolean().default(true),
    buyTwice: z.boolean().optional(),
  })
  .refine(({ parts, requestId }) => !parts !== !requestId, {
    path: ['requestId'],
    ...fault('required', 'or else parts is needed, but not both'),
  })
  .refine((body) => body.parts || body.revision !== undefined, {
    path: ['revision'],
    ...fault('required', 'is needed with a requestId'),
  });

const itemName = nullableName(MAX_ITEM_NAME_LENGTH).default(null);

/** A row of the list, in the shopper's own words. */
const wantedItem = z
  .object({ nameEn: itemName, nameFr: itemName, qty: quantity })
  .refine(({ nameEn, nameFr }) => nameEn || nameFr, fault('required', 'needs a name'));

/** A request, and for each of its lines the position of the item that it stands for. */
const ask = z
  .object({
    request: newRequest,
    matches: z
      .array(
        z.object({
          item: z.number().int().safe().nonnegative(),
          sameAmount: z.boolean().default(false),
        }),
      )
      .refine((matches) => areDistinct(matches.map(({ item }) => item)), repeated),
  })
  .refine(
    ({ request, matches }) => matches.length === request.lines.length,
    fault('invalid', 'must have one match for each line'),
  );

export const askedShops = z
  .object({
    asks: z
      .array(ask)
      .min(1)
      .max(MAX_OFFERS)
      .refine((asks) => areDistinct(asks.map(({ request }) => request.businessId)), repeated),
    itemLineIds: z.array(id.nullable()).max(MAX_REQUEST_LINES),
    items: z.array(wantedItem).max(MAX_REQUEST_LINES).optional(),
    neededBy,
    // The new requests join a comparison, or start one with `requestIds`.
    comparisonId: id.optional(),
    requestIds: requestIdsFrom(0).default([]),
    replacesRequestIds: requestIdsFrom(0).default([]),
    onlyNewShops: z.boolean().default(false),
    name: optionalName,
  })
  .refine(
    ({ asks, itemLineIds }) =>
      asks.every(({ matches }) => matches.every(({ item }) => item < itemLineIds.length)),
    { path: ['itemLineIds'], ...fault('invalid', 'must have an entry for each item') },
  )
  .refine(({ items, itemLineIds }) => !items || items.length === itemLineIds.length, {
    path: ['items'],
    ...fault('invalid', 'must have an entry for each of itemLineIds'),
  });
