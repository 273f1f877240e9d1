import * as api from '@lukluk/domain/quotes/endpoints';
import { requireAllowed } from '@lukluk/domain/quotes/guards';
import { buildQuotation } from '@lukluk/domain/quotes/quotations';
import { buildRequest } from '@lukluk/domain/quotes/requests';
import { stateAt, TRANSITIONS } from '@lukluk/domain/quotes/states';
import { nameIn } from '@lukluk/domain/text/languages';
import { endOfShopDay } from '@lukluk/domain/time/shopTime';
import { byId, nextId, onePage } from './replies';

/** Adds the request that a parsed `newRequest` describes to `data.requests`. */
export function addRequest(data, asked) {
  const now = new Date();
  const id = nextId(data.requests);
  const shop = byId(data.shops, asked.businessId);
  const products = data.products.filter(({ visible }) => visible);
  const snapshot = buildRequest(asked, { shopper: data.user, shop, products, now });
  const request = {
    ...snapshot,
    id,
    reference: `Q-${1000 + Number(id)}`,
    state: 'submitted',
    lines: snapshot.lines.map((line, index) => ({
      ...line,
      id: String(1000 * id + index),
      name: nameIn('en', line),
      dealEnded: false,
    })),
    quotation: null,
    previousQuotation: null,
    unread: false,
    createdAt: now.toISOString(),
    expiresAt: null,
    closedAt: null,
  };
  data.requests.unshift(request);
  return request;
}

export function addQuotation(request, reply, now = new Date()) {
  requireAllowed(request, { action: 'quote', revision: reply.replacesRevision }, now);
  return Object.assign(request, {
    state: 'quoted',
    previousQuotation: request.quotation,
    quotation: buildQuotation(request, reply, now),
    expiresAt: endOfShopDay(reply.validUntil, request.shop.timezone).toISOString(),
    unread: true,
  });
}

export function decide(request, decision, now = new Date()) {
  requireAllowed(request, decision, now);
  const state = TRANSITIONS[decision.action].to;
  return Object.assign(request, { state, closedAt: now.toISOString(), unread: false });
}

export function quotesHandlers(data) {
  data.requests = [];

  const named = ({ params }) => byId(data.requests, params.requestId);
  const decision = (action) => (call) => decide(named(call), { action, ...call.body });

  function list({ params, query: { state } }) {
    const isWanted = (request) =>
      (!params?.businessId || request.businessId === params.businessId) &&
      (!state || stateAt(request, new Date()) === state);
    return onePage(data.requests.filter(isWanted));
  }

  function markRead(call) {
    named(call).unread = false;
  }

  return [
    [api.sendRequest, ({ body }) => addRequest(data, body)],
    [api.listMyRequests, list],
    [api.listInbox, list],
    [api.getRequest, named],
    [api.countUnreadQuotes, () => ({ count: data.requests.filter(({ unread }) => unread).length })],
    [api.markQuotationRead, markRead],
    [api.sendQuotation, (call) => addQuotation(named(call), call.body)],
    [api.acceptQuotation, decision('accept')],
    [api.declineQuotation, decision('decline')],
    [api.cancelRequest, decision('cancel')],
  ];
}
