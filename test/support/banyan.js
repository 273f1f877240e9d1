// The worked example of a quotation in docs/rules.md: 235 279 VT whole, and 109 641 VT for two lines.
import { addProduct, createShop, createUser } from './factories.js';
import { lineFor, requestQuote, sendQuotation } from './quotes.js';

const WANTED = [
  [40, { nameEn: 'Cement 40 kg', priceVt: 1150, stock: 300, sku: 'BAN-1016' }],
  [24, { nameEn: 'Roofing sheet 3 m', priceVt: 3000, stock: 120, sku: 'BAN-1010' }],
  [2, { nameEn: 'Roof paint 20 L', priceVt: 14_000, stock: 1 }],
  [30, { nameEn: 'Timber 100×50', priceVt: 2300, stock: 12, sku: 'BAN-1012' }],
];
const SMALL_TIN = { nameEn: 'Roof paint 10 L', nameFr: 'Peinture 10 L', priceVt: 7500, stock: 9 };

/** A new shopper's `request` to a new Banyan Hardware. `quote()` sends the example's reply. */
export async function askBanyan(server) {
  const deliveryOptions = [{ method: 'business_delivery', feeVt: 3000 }];
  const shop = await createShop(server, { deliveryOptions });
  const lines = [];
  for (const [qty, product] of WANTED) lines.push(lineFor(await addProduct(shop, product), qty));
  const smallTin = await addProduct(shop, SMALL_TIN);

  const shopper = await createUser(server);
  const delivery = { deliveryMethod: 'business_delivery', deliveryAddress: 'Freswota 4' };
  const request = await requestQuote(shopper, shop, lines, delivery);
  const quote = (fields) =>
    sendQuotation(shop, request, {
      lines: [
        {},
        { unitPriceVt: 2800 },
        { instead: { productId: smallTin.id }, qty: 4, covers: 2 },
        { readyInDays: 14 },
      ],
      discountPercent: 5,
      allowsPart: true,
      ...fields,
    });
  return { shop, shopper, request, smallTin, quote };
}
