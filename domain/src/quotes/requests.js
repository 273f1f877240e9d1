import { badRequest, conflict } from '../api/problem.js';
import { needsAddress, offeredDelivery } from '../businesses/delivery.js';
import { priceAt } from '../deals/prices.js';
import { recheckLine } from './lines.js';
import { exactTotals } from './quotations.js';
import { shopperSnapshotShape, shopSnapshotShape } from './snapshots.js';

export const hasContact = ({ name, phone }) => Boolean(name && phone);

const requestChanged = (details) =>
  conflict('request_changed', 'Prices, stock or fees have changed. Nothing was sent.', details);

function snapshotLine({ name, qty }, product, now) {
  const price = product && priceAt(product, product.shop, now);
  return {
    productId: product?.id ?? null,
    nameEn: product ? product.nameEn : name,
    nameFr: product?.nameFr ?? null,
    sku: product?.sku ?? null,
    imageUrl: product?.imageUrls[0] ?? null,
    qty,
    unitPriceVt: price?.unitPriceVt ?? null,
    regularPriceVt: product?.priceVt ?? null,
    dealId: price?.deal?.id ?? null,
  };
}

function recheckedLines(lines, products, now) {
  const byId = new Map(products.map((product) => [product.id, product]));
  const changedLines = lines.flatMap(({ productId, unitPriceVt }) => {
    const change = productId && recheckLine(unitPriceVt, byId.get(productId), now);
    return change ? [{ productId, ...change }] : [];
  });
  if (changedLines.length > 0) throw requestChanged({ changedLines });
  return lines.map((line) => snapshotLine(line, byId.get(line.productId), now));
}

/**
 * The snapshot that a request keeps. What the shopper saw is first held against the shop and its
 * listed `products` as they are now, and any difference refuses the whole request.
 */
export function buildRequest(asked, { shopper, shop, products, now }) {
  if (!hasContact(shopper)) {
    throw badRequest('contact_required', 'Give your name and phone number first.');
  }
  const ownProducts = products.filter(({ businessId }) => businessId === shop.id);
  const lines = recheckedLines(asked.lines, ownProducts, now);

  const delivery = offeredDelivery(shop).find(({ method }) => method === asked.deliveryMethod);
  if (!delivery) throw conflict('delivery_not_offered', 'The shop does not offer that delivery.');

  const { totalVt, vatVt } = exactTotals({ lines, deliveryFeeVt: delivery.feeVt }, shop);
  const { requestedTotalVt = totalVt, requestedVatVt = vatVt } = asked;
  if (requestedTotalVt !== totalVt || requestedVatVt !== vatVt) {
    throw requestChanged({ changedLines: [], deliveryFeeVt: delivery.feeVt, totalVt });
  }

  return {
    shopperId: shopper.id,
    businessId: shop.id,
    shopper: shopperSnapshotShape.parse(shopper),
    shop: shopSnapshotShape.parse(shop),
    deliveryMethod: delivery.method,
    deliveryAddress: needsAddress(delivery.method) ? asked.deliveryAddress : '',
    deliveryNote: delivery.note,
    deliveryFeeVt: delivery.feeVt,
    note: asked.note,
    lines,
    requestedTotalVt: totalVt,
  };
}
