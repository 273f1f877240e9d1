export const lineFor = (product, qty = 1) => ({
  productId: product.id,
  qty,
  unitPriceVt: product.dealPriceVt ?? product.priceVt,
});

/** Sends a request for collection, unless `fields` say otherwise. */
export const requestQuote = (shopper, shop, lines, { idempotencyKey, ...fields } = {}) =>
  shopper.post(
    '/quote-requests',
    { businessId: shop.id, deliveryMethod: 'collection', lines, ...fields },
    idempotencyKey && { 'idempotency-key': idempotencyKey },
  );

export const pathOfRequest = ({ id }) => `/quote-requests/${id}`;

/** The owner quotes what was requested, but for `lines`: changes to the line at each position. */
export const sendQuotation = (shop, request, { lines = [], extras = [], ...fields } = {}) =>
  shop.owner.post(`${pathOfRequest(request)}/quotation`, {
    lines: [...request.lines.map(({ id }, index) => ({ id, ...lines[index] })), ...extras],
    validUntil: '2099-01-01',
    ...fields,
  });

/** `action` is 'accept', 'decline' or 'cancel', on the revision that `request` holds. */
export const decideOn = (shopper, request, action, fields) =>
  shopper.post(`${pathOfRequest(request)}/${action}`, {
    revision: request.quotation?.revision,
    ...fields,
  });
