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

/** The owner quotes what was requested, but for `lines`: changes to the line at each position. */
export const sendQuotation = (shop, request, { lines = [], ...fields } = {}) =>
  shop.owner.post(`/quote-requests/${request.id}/quotation`, {
    lines: request.lines.map(({ id }, index) => ({ id, ...lines[index] })),
    validUntil: '2099-01-01',
    ...fields,
  });

/** `action` is 'accept', 'decline' or 'cancel', on the revision that `request` holds. */
export const decideOn = (shopper, request, action) =>
  shopper.post(`/quote-requests/${request.id}/${action}`, {
    revision: request.quotation?.revision,
  });
