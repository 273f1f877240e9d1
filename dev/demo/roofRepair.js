import { inShopTime } from '@lukluk/domain/time/shopTime';

const WANTED = [
  ['Roofing sheet 3 m', 40],
  ['Roofing screws, box', 6],
  ['Timber 100×50', 20],
];

// The two lowest totals are from the shops that fall short.
const REPLIES = {
  'tamtam-traders': {
    deliveryFeeVt: 4000,
    validDays: 7,
    message: 'All in stock. We can load on Monday.',
  },
  'reef-supplies': { deliveryFeeVt: 2000, validDays: 14 },
  'banyan-hardware': {
    deliveryFeeVt: 3000,
    validDays: 3,
    message: 'The next timber shipment is three weeks away.',
    changes: { 2: { available: false } },
  },
  'coral-builders': {
    deliveryMethod: 'subcontractor',
    deliveryFeeVt: 5000,
    validDays: 5,
    changes: { 0: { qty: 30 } },
  },
};

/** Takes `[name, qty]`. What the shop does not list is asked for by name. */
export const linesFor = (shopper, shop, wanted) =>
  Promise.all(
    wanted.map(async ([name, qty]) => {
      const product = shop.products.find(({ nameEn }) => nameEn === name);
      if (!product) return { name, qty };
      const { priceVt, dealPriceVt } = await shopper.get(`/products/${product.id}`);
      return { productId: product.id, qty, unitPriceVt: dealPriceVt ?? priceVt };
    }),
  );

export async function sendRequest(shopper, shop, wanted, fields) {
  const lines = await linesFor(shopper, shop, wanted);
  return shopper.post('/quote-requests', { businessId: shop.id, lines, ...fields });
}

async function seedQuotation(shopper, shop, reply, now) {
  const { deliveryMethod = 'business_delivery', validDays, changes = {}, ...quotation } = reply;
  const delivery = { deliveryMethod, deliveryAddress: 'Lot 14, Freshwota 3, Port Vila' };
  const request = await sendRequest(shopper, shop, WANTED, delivery);
  return shop.owner.post(`/quote-requests/${request.id}/quotation`, {
    ...quotation,
    validUntil: inShopTime(now, shop.timezone).plus({ days: validDays }).toISODate(),
    lines: request.lines.map(({ id, qty, unitPriceVt }, index) => ({
      id,
      qty,
      unitPriceVt,
      available: true,
      ...changes[index],
    })),
  });
}

/** One list sent to four shops, all of which have replied: a comparison that waits for a choice. */
export async function seedRoofRepair(shopper, shops, now) {
  const requestIds = [];
  for (const [slug, reply] of Object.entries(REPLIES)) {
    requestIds.push((await seedQuotation(shopper, shops[slug], reply, now)).id);
  }
  return shopper.post('/comparisons', { name: 'Roof repair', requestIds });
}
