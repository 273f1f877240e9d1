import { z } from 'zod/v3';
import { quotationShape, requestShape } from '../quotes/shapes.js';
import { shopSnapshotShape } from '../quotes/snapshots.js';
import { STANDINGS } from './offers.js';

const ids = z.array(z.string());
const optionalAmount = z.number().nullable();

const verdictShape = z.object({
  code: z.enum(['best', 'only_complete', 'tie', 'none_complete', 'waiting', 'none_open']),
  // The best offers, their total, and how much less that is than the next complete offer's.
  requestIds: ids,
  totalVt: optionalAmount,
  savingVt: optionalAmount,
  // With no complete offer, the one that supplies the most rows in full.
  closestRequestId: z.string().nullable(),
  // Of the best offers or, with none, of the closest.
  substituteCount: z.number(),
  longestWaitDays: z.number(),
  waitingCount: z.number(),
  // Whether collection is set against delivery.
  mixesDelivery: z.boolean(),
});

const offerShape = z.object({
  requestId: z.string(),
  standing: z.enum(STANDINGS),
  complete: z.boolean(),
  // What must be taken to get the wanted rows, and what that comes to.
  lineIds: ids,
  totalVt: optionalAmount,
  sameGoodsVt: optionalAmount,
  // How much of a whole-only offer's total is for lines that are not wanted.
  extrasVt: z.number(),
  rowsInFull: z.number(),
});

const splitShape = z.object({
  totalVt: z.number(),
  savingVt: optionalAmount,
  parts: z.array(
    z.object({ requestId: z.string(), revision: z.number(), lineIds: ids, totalVt: z.number() }),
  ),
});

const itemShape = z.object({
  nameEn: z.string().nullable(),
  nameFr: z.string().nullable(),
  qty: z.number(),
});

const rowShape = z.object({
  id: z.string(),
  name: z.string(),
  wantedQty: z.number(),
  // The list's own words and quantity. Without them, the lines give the row its name and quantity.
  item: itemShape.nullable(),
  lineIds: ids,
  // Lines whose own quantity is the wanted amount, in another pack size.
  sameAmountLineIds: ids,
  // By line: how many of its packs, of another size, make up the wanted amount.
  packsNeeded: z.record(z.number()),
  // By line: the name of a substitute that the shopper refused.
  refusedNames: z.record(z.string()),
  // Lines that the shopper said are not this item.
  unlikeLineIds: ids,
  dropped: z.boolean(),
});

const namedRowShape = rowShape.pick({ id: true, name: true });

/**
 * Rows travel without their cells, and offers without their shortfalls. The app gets those by giving
 * this to `compareOffers`, which also lets an offer expire on time while the phone is offline.
 */
export const comparisonShape = z.object({
  id: z.string(),
  name: z.string(),
  version: z.number(),
  createdAt: z.string(),
  neededBy: z.string().nullable(),
  // The requests that were accepted for this list, and the first of them.
  chosenRequestIds: ids,
  chosenRequestId: z.string().nullable(),
  bestRequestIds: ids,
  verdict: verdictShape,
  split: splitShape.nullable(),
  // Rows that may be one item. There is no split until each two are paired or kept apart.
  nearMatches: z.array(z.object({ row: namedRowShape, other: namedRowShape })),
  offers: z.array(offerShape),
  rows: z.array(rowShape),
  requests: z.array(requestShape),
  earlierQuotations: z.array(quotationShape),
});

export const comparisonSummaryShape = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  chosenRequestIds: ids,
  requests: z.array(
    requestShape.pick({ id: true, state: true, expiresAt: true, unread: true }).extend({
      shop: shopSnapshotShape.pick({ name: true, logoUrl: true, themeColor: true }),
    }),
  ),
});

/** What is on order, and where, for the row of `lineId`. */
const boughtShape = itemShape.extend({ lineId: z.string(), shopName: z.string() });

export const rivalsShape = z.object({
  comparisons: z.array(comparisonShape.pick({ id: true, name: true })),
  // How many of their other requests are in each state.
  open: z.object({ quoted: z.number(), submitted: z.number() }),
  bought: z.array(boughtShape),
});
