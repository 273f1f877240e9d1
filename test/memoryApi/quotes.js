import { withBundles } from '@lukluk/domain/deals/prices';
import { afterDecision } from '@lukluk/domain/quotes/decisions';
import * as api from '@lukluk/domain/quotes/endpoints';
import { requireAllowed } from '@lukluk/domain/quotes/guards';
import { ORDER_MARKS, orderStage, requireMarkable } from '@lukluk/domain/quotes/orders';
import { buildQuotation, refusalReply } from '@lukluk/domain/quotes/quotations';
import { buildQuestion, buildRequest } from '@lukluk/domain/quotes/requests';
import { isRefused, stateAt } from '@lukluk/domain/quotes/states';
import { endOfShopDay } from '@lukluk/domain/time/shopTime';
import { NO_PAPERWORK } from './accounts';
import { byId, nextId, onePage } from './replies';
import { addEvent, timelineHandlers, unreadBy } from './timeline';

function storeRequest(data, snapshot) {
  const id = nextId(data.requests);
  const request = {
    ...snapshot,
    id,
    reference: `Q-${1000 + Number(id)}`,
    state: 'submitted',
    contacts: { shop: byId(data.shops, snapshot.businessId), shopper: data.user },
    lines: snapshot.lines.map((line, index) => ({
      ...line,
      id: String(1000 * id + index),
      dealEnded: false,
    })),
    quotation: null,
    previousQuotation: null,
    order: null,
    unread: false,
    unreadMessages: 0,
    events: [],
    createdAt: new Date().toISOString(),
    expiresAt: null,
    closedAt: null,
    readyAt: null,
    handedOverAt: null,
    predatesMarks: false,
  };
  addEvent(request, 'shopper', 'submitted');
  data.requests.unshift(request);
  return request;
}

/** Adds the request that a parsed `newRequest` describes to `data.requests`. */
export function addRequest(data, asked) {
  const shop = byId(data.shops, asked.businessId);
  const products = data.products.filter(({ visible }) => visible);
  const today = { shopper: data.user, shop, products, now: new Date() };
  return storeRequest(data, buildRequest(asked, today));
}

/** `products` are needed where the reply offers one that was not requested. */
export function addQuotation(request, reply, now = new Date(), products = []) {
  requireAllowed(request, { action: 'quote', revision: reply.replacesRevision }, now);
  const business = { ...NO_PAPERWORK, ...request.contacts.shop };
  const quotation = buildQuotation(request, reply, { business, products, now });
  for (const line of quotation.lines) line.id ??= nextId(quotation.lines);
  Object.assign(request, {
    state: 'quoted',
    previousQuotation: request.quotation,
    quotation,
    expiresAt: endOfShopDay(reply.validUntil, request.shop.timezone).toISOString(),
    unread: true,
  });
  addEvent(request, 'shop', isRefused(request) ? 'refused' : 'quoted');
  return request;
}

export function decide(request, decision, now = new Date()) {
  Object.assign(request, afterDecision(request, decision, now));
  addEvent(request, 'shopper', request.state);
  return request;
}

const asSeenBy = (side, request) => ({
  ...request,
  unreadMessages: unreadBy(side, request).length,
});

const countMessages = (side, requests) => requests.flatMap((each) => unreadBy(side, each)).length;

function filtered(side, requests, { state, stage, unread, q = '' }) {
  const textOf = ({ reference, shopper, lines }) =>
    [reference, shopper.name, shopper.phone, lines.map(({ name }) => name)].join().toLowerCase();
  return requests
    .map((request) => asSeenBy(side, request))
    .filter((request) => !state || stateAt(request, new Date()) === state)
    .filter((request) => !stage || orderStage(request) === stage)
    .filter((request) => !unread || request.unreadMessages > 0)
    .filter((request) => textOf(request).includes(q.toLowerCase()));
}

function shopperHandlers(data, named) {
  const decision = (action) => (call) => decide(named(call), { action, ...call.body });

  function askAbout({ params, body }) {
    const product = byId(data.products, params.productId);
    const shop = byId(data.shops, product.businessId);
    const today = { shopper: data.user, shop, product, now: new Date() };
    const request = storeRequest(data, buildQuestion(body, today));
    addEvent(request, 'shopper', 'message', body.text);
    return request;
  }

  function markRead(call) {
    named(call).unread = false;
  }

  const countUnread = () => ({
    count: data.requests.filter(({ unread }) => unread).length,
    messages: countMessages('shopper', data.requests),
  });

  return [
    [api.sendRequest, ({ body }) => addRequest(data, body)],
    [api.askAboutProduct, askAbout],
    [api.listMyRequests, ({ query }) => onePage(filtered('shopper', data.requests, query))],
    [api.getRequest, (call) => asSeenBy(call.query.side ?? 'shopper', named(call))],
    [api.nameBuyer, (call) => Object.assign(named(call), call.body)],
    [api.countUnreadQuotes, countUnread],
    [api.markQuotationRead, markRead],
    [api.declineQuotation, decision('decline')],
    [api.cancelRequest, decision('cancel')],
  ];
}

function shopHandlers(data, named) {
  let allowsPart = true;
  const inboxOf = ({ params }) =>
    data.requests.filter(({ businessId }) => businessId === params.businessId);

  function answer(call, reply = call.body) {
    allowsPart = reply.allowsPart ?? allowsPart;
    return addQuotation(named(call), reply, new Date(), data.products);
  }

  const marking = (mark) => (call) => {
    requireMarkable(named(call), new Date());
    const { createdAt } = addEvent(named(call), 'shop', mark);
    return Object.assign(named(call), { [ORDER_MARKS[mark]]: createdAt });
  };

  function countInbox(call) {
    const count = (query) => filtered('shop', inboxOf(call), query).length;
    return {
      submitted: count({ state: 'submitted' }),
      quoted: count({ state: 'quoted' }),
      toPrepare: count({ stage: 'to_prepare' }),
      ready: count({ stage: 'ready' }),
      unreadMessages: countMessages('shop', inboxOf(call)),
      toAnswer:
        count({ state: 'submitted' }) +
        count({ unread: true }) -
        count({ state: 'submitted', unread: true }),
    };
  }

  return [
    [api.listInbox, (call) => onePage(filtered('shop', inboxOf(call), call.query))],
    [api.countInbox, countInbox],
    [api.getReplyFacts, () => ({ allowsPart, products: data.products.map(withBundles) })],
    [api.sendQuotation, answer],
    [api.refuseRequest, (call) => answer(call, refusalReply(named(call), call.body, new Date()))],
    [api.markReady, marking('ready')],
    [api.markHandedOver, marking('handed_over')],
  ];
}

export function quotesHandlers(data) {
  data.requests = [];
  const named = ({ params }) => byId(data.requests, params.requestId);
  return [shopperHandlers, shopHandlers, timelineHandlers].flatMap((over) => over(data, named));
}
