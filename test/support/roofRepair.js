// The worked example of comparing: the two lowest totals are from the shops that fall short.
import { addProduct, createShop, createUser } from './factories.js';
import { lineFor, requestQuote, sendQuotation } from './quotes.js';

export const ITEMS = ['Roofing sheet 3 m', 'Roofing screws, box', 'Timber 100×50'];
export const QUANTITIES = [40, 6, 20];

const SHOPS = [
  { name: 'Tamtam Traders', vatRegistered: false, prices: [3300, 2150, 2400], feeVt: 4000 },
  { name: 'Reef Supplies', prices: [2950, 1900, 2200], feeVt: 2000 },
  {
    name: 'Banyan Hardware',
    prices: [3000, 1800, 2100],
    feeVt: 3000,
    changes: [{}, {}, { available: false }],
  },
  {
    name: 'Coral Builders',
    pricesIncludeVat: true,
    prices: [3400, 2200, 2500],
    feeVt: 5000,
    changes: [{ qty: 30 }],
  },
];

/** The four shops, each with its `products`. `wordings` gives a shop its own names for them. */
export async function createRoofShops(server, wordings = {}) {
  const shops = [];
  for (const { prices, feeVt, changes, ...fields } of SHOPS) {
    const deliveryOptions = [
      { method: 'collection', enabled: true, feeVt: 0 },
      { method: 'business_delivery', enabled: true, feeVt },
    ];
    const shop = await createShop(server, { ...fields, town: 'Port Vila', deliveryOptions });
    const products = [];
    for (const [index, nameEn] of (wordings[shop.name] ?? ITEMS).entries()) {
      products.push(await addProduct(shop, { nameEn, priceVt: prices[index] }));
    }
    const reply = (request, more) => sendQuotation(shop, request, { lines: changes, ...more });
    shops.push({ ...shop, products, reply });
  }
  return shops;
}

export const roofLines = (shop) =>
  shop.products.map((product, index) => lineFor(product, QUANTITIES[index]));

/** A new shopper's comparison of `shops`, of which the first `replies` have sent a quotation. */
export async function compareRoofRepair(server, shops, { replies = shops.length, ...terms } = {}) {
  const shopper = await createUser(server);
  const delivery = { deliveryMethod: 'business_delivery', deliveryAddress: 'Freshwota 3' };
  const requests = [];
  for (const [index, shop] of shops.entries()) {
    const request = await requestQuote(shopper, shop, roofLines(shop), delivery);
    requests.push(index < replies ? await shop.reply(request, terms) : request);
  }
  const requestIds = requests.map(({ id }) => id);
  const comparison = await shopper.post('/comparisons', { name: 'Roof repair', requestIds });
  return { shopper, requests, comparison, path: `/comparisons/${comparison.id}` };
}
