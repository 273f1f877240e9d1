import { inShopTime } from '@lukluk/domain/time/shopTime';
import { linesFor } from './roofRepair.js';

const ITEMS = [
  { qty: 40, nameEn: 'Cement 40 kg' },
  { qty: 24, nameEn: 'Roofing sheet 3 m' },
  { qty: 2, nameEn: 'Roof paint 20 L' },
  { qty: 30, nameEn: 'Timber 100×50' },
];

// The worked example in docs/rules.md. `names` are a shop's own for the items.
const REPLIES = {
  'banyan-hardware': {
    names: { 2: 'Roof paint, blue 20 L' },
    prices: [1150, 2800, 7500, 2300],
    changes: {
      2: { instead: { name: 'Roof paint, blue 10 L' }, qty: 4, covers: 2 },
      3: { readyInDays: 14 },
    },
    terms: { discountPercent: 5, deliveryFeeVt: 3000 },
  },
  'tamtam-traders': {
    names: { 0: 'Portland cement 40kg bag' },
    prices: [1200, 3300, 19_000, 2100],
    terms: { deliveryFeeVt: 4000 },
  },
  'coral-builders': {
    deliveryMethod: 'subcontractor',
    names: { 0: 'CEMENT GP 40KG' },
    prices: [1150, 3400, null, 2500],
    changes: { 2: { available: false } },
    terms: { deliveryFeeVt: 5000 },
  },
};

async function askOf(shopper, shop, { names, deliveryMethod = 'business_delivery' }) {
  const wanted = ITEMS.map(({ nameEn, qty }, item) => [names[item] ?? nameEn, qty]);
  return {
    request: {
      businessId: shop.id,
      deliveryMethod,
      deliveryAddress: 'Lot 14, Freshwota 3, Port Vila',
      lines: await linesFor(shopper, shop, wanted),
    },
    matches: ITEMS.map((_, item) => ({ item })),
  };
}

/** A list that three shops have priced, and that is cheapest bought from two of them. */
export async function seedRoofAndSlab(shopper, shops, now) {
  const asks = await Promise.all(
    Object.entries(REPLIES).map(([slug, reply]) => askOf(shopper, shops[slug], reply)),
  );
  const list = { name: 'Roof and slab', asks, items: ITEMS, itemLineIds: ITEMS.map(() => null) };
  const { requests } = await shopper.post('/comparisons/ask', list, { 'idempotency-key': 'slab' });

  for (const { id, shop, lines } of requests) {
    const { prices, changes, terms } = REPLIES[shop.slug];
    await shops[shop.slug].owner.post(`/quote-requests/${id}/quotation`, {
      ...terms,
      allowsPart: true,
      validUntil: inShopTime(now, shop.timezone).plus({ days: 14 }).toISODate(),
      lines: lines.map((line, item) => ({
        id: line.id,
        unitPriceVt: prices[item],
        ...changes?.[item],
      })),
    });
  }
}
