import { badRequest, conflict, invalidField } from '../api/problem.js';
import { deliveryBy, needsAddress, offeredDelivery } from '../businesses/delivery.js';
import { lineAt } from '../deals/prices.js';
import { itemOfProduct, typedItem } from './items.js';
import { recheckLine } from './lines.js';
import { exactTotals } from './quotations.js';
import { shopperSnapshotShape, shopSnapshotShape } from './snapshots.js';

export const hasContact = ({ name, phone }) => Boolean(name && phone);

/** A request's two sides as they are today or, once one is deleted, as it was on the day. */
export const latestContacts = ({ shop, shopper, contacts }) => ({
  shop: { ...shop, ...contacts.shop },
  shopper: contacts.shopper ?? shopper,
});

function requireContact(shopper) {
  if (hasContact(shopper)) return;
  throw badRequest('contact_required', 'Give your name and phone number first.');
}

function requireDelivery(shop, method) {
  const delivery = deliveryBy(shop, method);
  if (!delivery) throw conflict('delivery_not_offered', 'The shop does not offer that delivery.');
  return delivery;
}

const requestChanged = (details) =>
  conflict('request_changed', 'Prices, stock or fees have changed. Nothing was sent.', details);

const productLine = (product, qty, now) => ({
  ...itemOfProduct(product),
  ...lineAt(product, qty, now),
  regularPriceVt: product.priceVt,
});

const namedLine = ({ name, qty }) => ({
  ...typedItem(name),
  qty,
  unitPriceVt: null,
  regularPriceVt: null,
  savingVt: 0,
  bundle: null,
  dealId: null,
});

function changeIn({ productId, unitPriceVt }, position, product, now) {
  if (unitPriceVt === undefined && product && product.priceVt !== null) {
    throw invalidField(`lines.${position}.unitPriceVt`, 'required', 'is needed with a productId');
  }
  const change = productId && recheckLine(unitPriceVt ?? null, product, now);
  return change ? [{ productId, ...change }] : [];
}

function recheckedLines(lines, products, now) {
  const byId = new Map(products.map((product) => [product.id, product]));
  const changedLines = lines.flatMap((line, position) =>
    changeIn(line, position, byId.get(line.productId), now),
  );
  if (changedLines.length > 0) throw requestChanged({ changedLines });
  return lines.map((line) =>
    line.productId ? productLine(byId.get(line.productId), line.qty, now) : namedLine(line),
  );
}

function snapshotOf({ shopper, shop, delivery, lines }, details = {}) {
  const { deliveryAddress = '', note = '', organisation = '', orderNumber = '' } = details;
  return {
    shopperId: shopper.id,
    businessId: shop.id,
    shopper: shopperSnapshotShape.parse(shopper),
    shop: shopSnapshotShape.parse(shop),
    organisation,
    orderNumber,
    deliveryMethod: delivery.method,
    deliveryAddress: needsAddress(delivery.method) ? deliveryAddress : '',
    deliveryNote: delivery.note,
    deliveryFeeVt: delivery.feeVt,
    note,
    neededBy: details.neededBy ?? null,
    lines,
    requestedTotalVt: exactTotals({ lines, deliveryFeeVt: delivery.feeVt }, shop).totalVt,
  };
}

/**
 * The snapshot that a request keeps. What the shopper saw is first held against the shop and its
 * listed `products` as they are now, and any difference refuses the whole request.
 */
export function buildRequest(asked, { shopper, shop, products, now }) {
  requireContact(shopper);
  const ownProducts = products.filter(({ businessId }) => businessId === shop.id);
  const lines = recheckedLines(asked.lines, ownProducts, now);
  const delivery = requireDelivery(shop, asked.deliveryMethod);
  const request = snapshotOf({ shopper, shop, delivery, lines }, asked);

  const { totalVt, vatVt } = exactTotals(request, shop);
  const { requestedTotalVt = totalVt, requestedVatVt = vatVt } = asked;
  if (requestedTotalVt !== totalVt || requestedVatVt !== vatVt) {
    throw requestChanged({ changedLines: [], deliveryFeeVt: delivery.feeVt, totalVt });
  }
  return request;
}

/**
 * The one-line request that carries a question about a listed product. The product may be sold out,
 * and the shopper is not made to choose a delivery: it is collection wherever the shop offers that.
 */
export function buildQuestion({ qty }, { shopper, shop, product, now }) {
  requireContact(shopper);
  const methods = offeredDelivery(shop).map(({ method }) => method);
  const delivery = requireDelivery(
    shop,
    methods.find((method) => !needsAddress(method)) ?? methods[0],
  );
  return snapshotOf({ shopper, shop, delivery, lines: [productLine(product, qty, now)] });
}
