// Who may call each route that is not public. It is written out from the rules: taking it
// from the endpoints' own `access`, or from PERMISSIONS, would only prove them equal to themselves.
import * as given from './subjects.js';

const OWNER = ['owner'];
const MANAGERS = ['manager', ...OWNER];
const MEMBERS = ['staff', ...MANAGERS];
/** The one user whose request, comparison or invitation it is. */
const SHOPPER = ['shopper'];
const SIGNED_IN = ['stranger', 'otherOwner', 'disabled', ...SHOPPER, ...MEMBERS];

const body = (fields) => () => ({ body: fields });

/** Each row is who is let in, then what makes a call that succeeds for them. */
export const PERMISSION_TABLE = {
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN, given.noShopOwned],
  'PUT /me/password': [SIGNED_IN, body({ password: 'kava at sunset' })],
  'POST /me/phone/code': [SIGNED_IN],
  'POST /me/phone/confirm': [SIGNED_IN, given.phoneCode],

  'GET /me/businesses': [SIGNED_IN],
  'POST /businesses': [SIGNED_IN, body({ name: 'Coral Builders' })],
  'GET /businesses/:businessId': [MEMBERS],
  'PATCH /businesses/:businessId': [MANAGERS],
  'DELETE /businesses/:businessId': [OWNER],
  'PUT /businesses/:businessId/delivery-options': [MANAGERS, body({ items: [] })],
  'GET /businesses/:businessId/dashboard': [MEMBERS],
  'GET /businesses/:businessId/poster': [MEMBERS],

  'GET /businesses/:businessId/members': [MANAGERS],
  'POST /businesses/:businessId/members': [MANAGERS, given.invitee],
  'PATCH /businesses/:businessId/members/:membershipId': [MANAGERS, given.member],
  'DELETE /businesses/:businessId/members/:membershipId': [MANAGERS, given.member],
  'GET /me/invitations': [SIGNED_IN],
  'POST /invitations/:membershipId/accept': [SHOPPER, given.invitation],
  'POST /invitations/:membershipId/decline': [SHOPPER, given.invitation],

  'GET /businesses/:businessId/products': [MEMBERS],
  'POST /businesses/:businessId/products': [MEMBERS, body({ nameEn: 'Saw', priceVt: 900 })],
  'GET /businesses/:businessId/products/:productId': [MEMBERS, given.product],
  'PATCH /businesses/:businessId/products/:productId': [MEMBERS, given.product],
  'DELETE /businesses/:businessId/products/:productId': [MEMBERS, given.product],
  'GET /businesses/:businessId/product-count': [MEMBERS],
  'POST /businesses/:businessId/product-groups': [MEMBERS, given.newGroup],
  'POST /businesses/:businessId/product-groups/batch': [MEMBERS, given.newGroups],
  'POST /businesses/:businessId/product-groups/preview': [MEMBERS, given.productsToGroup],
  'GET /businesses/:businessId/product-groups/:groupId': [MEMBERS, given.group],
  'PATCH /businesses/:businessId/product-groups/:groupId': [MEMBERS, given.group],
  'DELETE /businesses/:businessId/product-groups/:groupId': [MEMBERS, given.group],
  'GET /businesses/:businessId/group-suggestions': [MEMBERS],
  'POST /businesses/:businessId/bulk-edits/preview': [MEMBERS, given.bulkEdit],
  'POST /businesses/:businessId/bulk-edits': [MEMBERS, given.bulkEdit],
  'GET /businesses/:businessId/changes': [MEMBERS],
  'POST /businesses/:businessId/changes/:changeId/undo': [MEMBERS, given.change],
  'GET /businesses/:businessId/categories': [MEMBERS],
  'POST /businesses/:businessId/categories': [MEMBERS, given.newCategory],
  'PATCH /businesses/:businessId/categories/:categoryId': [MEMBERS, given.category],
  'DELETE /businesses/:businessId/categories/:categoryId': [MEMBERS, given.category],
  'PUT /businesses/:businessId/category-order': [MEMBERS, given.categoryOrder],
  'POST /media': [['otherOwner', ...MEMBERS], given.picture],
  'POST /businesses/:businessId/imports': [MANAGERS, given.priceList],
  'GET /businesses/:businessId/export': [MANAGERS],

  'POST /translation-jobs': [MANAGERS, given.jobSettings],
  'GET /businesses/:businessId/translation-jobs': [MANAGERS],
  'GET /translation-jobs/:jobId': [MANAGERS, given.job],
  'POST /translation-jobs/:jobId/cancel': [MANAGERS, given.job],
  'GET /translation-jobs/:jobId/failed-products': [MANAGERS, given.job],
  'POST /translation-jobs/:jobId/retry': [MANAGERS, given.job],

  'POST /quote-requests': [SIGNED_IN, given.cart],
  'GET /quote-requests': [SIGNED_IN],
  'GET /me/unread-quotes': [SIGNED_IN],
  'GET /businesses/:businessId/quote-requests': [MEMBERS],
  'GET /quote-requests/:requestId': [[...SHOPPER, ...MEMBERS], given.quotedRequest],
  'GET /quote-requests/:requestId/pdf': [[...SHOPPER, ...MEMBERS], given.quotedRequest],
  'POST /quote-requests/:requestId/quotation': [MANAGERS, given.waitingRequest],
  'POST /quote-requests/:requestId/read': [SHOPPER, given.quotedRequest],
  'POST /quote-requests/:requestId/accept': [SHOPPER, given.quotedRequest],
  'POST /quote-requests/:requestId/decline': [SHOPPER, given.quotedRequest],
  'POST /quote-requests/:requestId/cancel': [SHOPPER, given.waitingRequest],
  'PATCH /quote-requests/:requestId': [SHOPPER, given.requestWith({ orderNumber: 'LPO 118' })],
  'POST /products/:productId/questions': [SIGNED_IN, given.question],
  'GET /businesses/:businessId/quote-counts': [MEMBERS],
  'GET /quote-requests/:requestId/reply-facts': [MEMBERS, given.quotedRequest],
  'GET /quote-requests/:requestId/matches': [MANAGERS, given.quotedRequest],
  'GET /businesses/:businessId/products-to-offer': [MANAGERS],
  'POST /quote-requests/:requestId/refusal': [MANAGERS, given.requestWith({ reason: 'not_sold' })],
  'POST /quote-requests/:requestId/ready': [MANAGERS, given.order],
  'POST /quote-requests/:requestId/handed-over': [MANAGERS, given.order],
  'GET /quote-requests/:requestId/timeline': [[...SHOPPER, ...MEMBERS], given.quotedRequest],
  'GET /quote-requests/:requestId/messages': [[...SHOPPER, ...MEMBERS], given.quotedRequest],
  'POST /quote-requests/:requestId/messages': [
    [...SHOPPER, ...MANAGERS],
    given.requestWith({ text: 'Hello' }),
  ],
  'POST /quote-requests/:requestId/messages/read': [
    [...SHOPPER, ...MANAGERS],
    given.requestWith({ lastId: '1' }),
  ],

  'GET /businesses/:businessId/deals': [MANAGERS],
  'POST /businesses/:businessId/deals': [MANAGERS, given.dealPlan],
  'GET /businesses/:businessId/deals/:dealId': [MANAGERS, given.deal],
  'PATCH /businesses/:businessId/deals/:dealId': [MANAGERS, given.deal],
  'DELETE /businesses/:businessId/deals/:dealId': [MANAGERS, given.deal],
  'POST /businesses/:businessId/deals/:dealId/end': [MANAGERS, given.deal],
  'GET /businesses/:businessId/planner': [MANAGERS, () => ({ query: { phase: 'live' } })],
  'POST /businesses/:businessId/planner/check': [MANAGERS, given.dealPlan],
  'GET /businesses/:businessId/planner/product-ids': [MANAGERS],
  'GET /businesses/:businessId/preview/deals': [MANAGERS, given.anotherDay],
  'GET /businesses/:businessId/preview/products': [MANAGERS, given.anotherDay],

  'POST /comparisons/ask': [SIGNED_IN, given.askedShops],
  'GET /comparisons': [SIGNED_IN],
  'POST /comparisons': [SHOPPER, given.comparison],
  'GET /comparisons/:comparisonId': [SHOPPER, given.comparison],
  'GET /comparisons/:comparisonId/pdf': [SHOPPER, given.comparison],
  'PATCH /comparisons/:comparisonId': [SHOPPER, given.comparison],
  'DELETE /comparisons/:comparisonId': [SHOPPER, given.comparison],
  'POST /comparisons/:comparisonId/row-edits': [SHOPPER, given.comparison],
  'POST /comparisons/:comparisonId/accept': [SHOPPER, given.comparison],
};
