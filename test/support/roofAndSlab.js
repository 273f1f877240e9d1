// The worked example of a split in docs/rules.md: 232 200 VT from one shop, and 224 641 VT from two.
import { randomUUID } from 'node:crypto';
import { addProduct, createShop, createUser } from './factories.js';
import { lineFor, sendQuotation } from './quotes.js';

export const SLAB_ITEMS = [
  { qty: 40, nameEn: 'Cement 40 kg' },
  { qty: 24, nameEn: 'Roofing sheet 3 m' },
  { qty: 2, nameEn: 'Roof paint 20 L' },
  { qty: 30, nameEn: 'Timber 100×50' },
];

const SMALL_TINS = { instead: { name: 'Roof paint 10 L' }, qty: 4, covers: 2, unitPriceVt: 7500 };

const SHOPS = [
  {
    name: 'Banyan Hardware',
    prices: [1150, 2800, 14_000, 2300],
    feeVt: 3000,
    terms: { discountPercent: 5, lines: [{}, {}, SMALL_TINS, { readyInDays: 14 }] },
  },
  { name: 'Tamtam Traders', vatRegistered: false, prices: [1200, 3300, 19_000, 2100], feeVt: 4000 },
  {
    name: 'Coral Builders',
    pricesIncludeVat: true,
    prices: [1150, 3400, 18_500, 2500],
    feeVt: 5000,
    terms: { lines: [{}, {}, { available: false }] },
  },
];

/** Banyan, Tamtam and Coral, each with its `products`, and `reply(request)` to send its quotation. */
export async function createSlabShops(server) {
  const shops = [];
  for (const { prices, feeVt, terms, ...fields } of SHOPS) {
    const deliveryOptions = [{ method: 'business_delivery', enabled: true, feeVt }];
    const shop = await createShop(server, { ...fields, town: 'Port Vila', deliveryOptions });
    const products = [];
    for (const [index, { nameEn }] of SLAB_ITEMS.entries()) {
      products.push(await addProduct(shop, { nameEn, priceVt: prices[index] }));
    }
    const reply = (request, more) =>
      sendQuotation(shop, request, { allowsPart: true, ...terms, ...more });
    shops.push({ ...shop, products, reply });
  }
  return shops;
}

export const slabAsk = ({ id, products }) => ({
  request: {
    businessId: id,
    deliveryMethod: 'business_delivery',
    deliveryAddress: 'Freswota 4',
    lines: products.map((product, index) => lineFor(product, SLAB_ITEMS[index].qty)),
  },
  matches: products.map((_, item) => ({ item })),
});

export const askForSlab = (shopper, shops, fields) =>
  shopper.post(
    '/comparisons/ask',
    {
      name: 'Roof and slab',
      asks: shops.map(slabAsk),
      items: SLAB_ITEMS,
      itemLineIds: SLAB_ITEMS.map(() => null),
      ...fields,
    },
    { 'idempotency-key': randomUUID() },
  );

/** A new shopper's list, to which all of `shops` have replied. */
export async function compareRoofAndSlab(server, shops, fields) {
  const shopper = await createUser(server);
  const { comparisonId, requests: sent } = await askForSlab(shopper, shops, fields);
  const requests = await Promise.all(sent.map((request, index) => shops[index].reply(request)));
  const path = `/comparisons/${comparisonId}`;
  return { shopper, requests, path, comparison: await shopper.get(path) };
}
