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
  waitingCount: z.number(),
  // Whether collection is set against delivery.
  mixesDelivery: z.boolean(),
});

const offerShape = z.object({
  requestId: z.string(),
  standing: z.enum(STANDINGS),
  complete: z.boolean(),
  totalVt: optionalAmount,
  sameGoodsVt: optionalAmount,
  extrasVt: z.number(),
  rowsInFull: z.number(),
});

const rowShape = z.object({
  id: z.string(),
  name: z.string(),
  wantedQty: z.number(),
  lineIds: ids,
  // Lines whose own quantity is the wanted amount, in another pack size.
  sameAmountLineIds: ids,
  // Lines that the shopper said are not this item.
  unlikeLineIds: ids,
  dropped: z.boolean(),
});

/**
 * Rows travel without their cells, and offers without their shortfalls. The app gets those by giving
 * this to `compareOffers`, which also lets an offer expire on time while the phone is offline.
 */
export const comparisonShape = z.object({
  id: z.string(),
  name: z.string(),
  version: z.number(),
  createdAt: z.string(),
  chosenRequestId: z.string().nullable(),
  bestRequestIds: ids,
  verdict: verdictShape,
  offers: z.array(offerShape),
  rows: z.array(rowShape),
  requests: z.array(requestShape),
  earlierQuotations: z.array(quotationShape),
});

export const comparisonSummaryShape = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  requests: z.array(
    requestShape.pick({ id: true, state: true, expiresAt: true, unread: true }).extend({
      shop: shopSnapshotShape.pick({ name: true, logoUrl: true, themeColor: true }),
    }),
  ),
});
