import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery, wholeListQuery } from '../api/paging.js';
import { flag, searchText } from '../catalog/filters.js';
import { id } from '../validation/fields.js';
import {
  acceptance,
  buyer,
  forSide,
  newMessage,
  newQuestion,
  newQuotation,
  newRequest,
  refusal,
  revision,
} from './inputs.js';
import { ORDER_STAGES } from './orders.js';
import { inboxCountsShape, replyFactsShape, requestShape } from './shapes.js';
import { REQUEST_STATES } from './states.js';
import { eventShape, messageShape } from './timeline.js';

const requestList = {
  query: pageQuery({
    state: z.enum(REQUEST_STATES).optional(),
    stage: z.enum(ORDER_STAGES).optional(),
    unread: flag,
    q: searchText,
  }),
  reply: pageOf(requestShape),
};

const eventQuery = wholeListQuery.extend(forSide.shape);

export const sendRequest = endpoint('POST /quote-requests', {
  access: 'user',
  creates: true,
  body: newRequest,
  reply: requestShape,
  status: 201,
});

export const askAboutProduct = endpoint('POST /products/:productId/questions', {
  access: 'user',
  creates: true,
  body: newQuestion,
  reply: requestShape,
  status: 201,
});

export const listMyRequests = endpoint('GET /quote-requests', { access: 'user', ...requestList });

export { countUnreadQuotes } from './unread.js';

export const listInbox = endpoint('GET /businesses/:businessId/quote-requests', {
  access: 'viewQuotes',
  ...requestList,
});

export const countInbox = endpoint('GET /businesses/:businessId/quote-counts', {
  access: 'viewQuotes',
  reply: inboxCountsShape,
});

/** For the request's shopper, and for the members of its shop. */
export const getRequest = endpoint('GET /quote-requests/:requestId', {
  access: 'user',
  query: forSide,
  reply: requestShape,
});

export const nameBuyer = endpoint('PATCH /quote-requests/:requestId', {
  access: 'user',
  body: buyer,
  reply: requestShape,
});

export const getReplyFacts = endpoint('GET /quote-requests/:requestId/reply-facts', {
  access: 'viewQuotes',
  reply: replyFactsShape,
});

export const sendQuotation = endpoint('POST /quote-requests/:requestId/quotation', {
  access: 'replyToQuotes',
  creates: true,
  body: newQuotation,
  reply: requestShape,
});

export const refuseRequest = endpoint('POST /quote-requests/:requestId/refusal', {
  access: 'replyToQuotes',
  creates: true,
  body: refusal,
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
  body: acceptance,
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

const orderMark = { access: 'replyToQuotes', creates: false, reply: requestShape };

export const markReady = endpoint('POST /quote-requests/:requestId/ready', orderMark);

export const markHandedOver = endpoint('POST /quote-requests/:requestId/handed-over', orderMark);

export const getTimeline = endpoint('GET /quote-requests/:requestId/timeline', {
  access: 'user',
  query: eventQuery,
  reply: pageOf(eventShape),
});

export const listMessages = endpoint('GET /quote-requests/:requestId/messages', {
  access: 'user',
  query: eventQuery,
  reply: pageOf(messageShape),
});

/** For the request's shopper, and for the members who can reply to it. So is the next. */
export const sendMessage = endpoint('POST /quote-requests/:requestId/messages', {
  access: 'user',
  creates: true,
  body: newMessage,
  reply: messageShape,
  status: 201,
});

export const markMessagesRead = endpoint('POST /quote-requests/:requestId/messages/read', {
  access: 'user',
  creates: false,
  body: forSide.extend({ lastId: id }),
});
