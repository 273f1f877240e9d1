import { z } from 'zod';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { newQuotation, newRequest, revision } from './inputs.js';
import { requestShape } from './shapes.js';
import { REQUEST_STATES } from './states.js';

const requestList = {
  query: pageQuery({ state: z.enum(REQUEST_STATES).optional() }),
  reply: pageOf(requestShape),
};

export const sendRequest = endpoint('POST /quote-requests', {
  access: 'user',
  creates: true,
  body: newRequest,
  reply: requestShape,
  status: 201,
});

export const listMyRequests = endpoint('GET /quote-requests', { access: 'user', ...requestList });

export const countUnreadQuotes = endpoint('GET /me/unread-quotes', {
  access: 'user',
  reply: z.object({ count: z.number() }),
});

export const listInbox = endpoint('GET /businesses/:businessId/quote-requests', {
  access: 'viewQuotes',
  ...requestList,
});

/** For the request's shopper, and for the members of its shop. */
export const getRequest = endpoint('GET /quote-requests/:requestId', {
  access: 'user',
  reply: requestShape,
});

export const sendQuotation = endpoint('POST /quote-requests/:requestId/quotation', {
  access: 'replyToQuotes',
  creates: true,
  body: newQuotation,
  reply: requestShape,
});

export const markQuotationRead = endpoint('POST /quote-requests/:requestId/read', {
  access: 'user',
  creates: false,
  body: z.object({ revision }),
});

export const acceptQuotation = endpoint('POST /quote-requests/:requestId/accept', {
  access: 'user',
  creates: false,
  body: z.object({ revision }),
  reply: requestShape,
});

export const declineQuotation = endpoint('POST /quote-requests/:requestId/decline', {
  access: 'user',
  creates: false,
  body: z.object({ revision: revision.optional() }),
  reply: requestShape,
});

export const cancelRequest = endpoint('POST /quote-requests/:requestId/cancel', {
  access: 'user',
  creates: false,
  reply: requestShape,
});
