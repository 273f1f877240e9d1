import * as api from '@lukluk/domain/quotes/endpoints';
import { route } from '../../plumbing/http/route.js';
import { blockingRoutes } from './blocking/routes.js';
import { decideOwnRequest, nameBuyer } from './decisions.js';
import { addMessage, markMessagesRead, MESSAGES_PER_USER } from './messages.js';
import { markOrder } from './orders.js';
import { asMember, inRequestsShop, requireParticipant } from './participants.js';
import {
  countInbox,
  countUnread,
  markRead,
  readInbox,
  readRequestAs,
  readShopperRequests,
} from './readers.js';
import { addQuotation, readReplyFacts, refuseRequest } from './replying.js';
import { asSeenByShop } from './requests.js';
import { askAboutProduct, createRequest, REQUESTS_PER_SHOPPER } from './sending.js';
import { readEvents } from './timeline.js';

function shopperRoutes({ db, rateLimits }, commit) {
  const inputOf = ({ user, params, body }) => ({ shopperId: user.id, ...params, ...body });
  const act = (change, more) => (call) => commit(call, change, { ...inputOf(call), ...more });
  const limited = { prepare: ({ user }) => rateLimits.spendAsSender(REQUESTS_PER_SHOPPER, user) };
  return [
    route(
      api.sendRequest,
      (call) => commit(call, createRequest, { attempt: call.attempt, asked: call.body }),
      { ...limited, ownTransaction: true },
    ),
    route(api.askAboutProduct, act(askAboutProduct), limited),
    route(api.listMyRequests, ({ user, query, now }) =>
      readShopperRequests(db, user.id, query, now),
    ),
    route(api.countUnreadQuotes, ({ user, now }) => countUnread(db, user.id, now)),
    route(api.markQuotationRead, (call) => markRead(db, inputOf(call))),
    route(api.nameBuyer, act(nameBuyer)),
    route(api.declineQuotation, act(decideOwnRequest, { action: 'decline' })),
    route(api.cancelRequest, act(decideOwnRequest, { action: 'cancel' })),
  ];
}

function shopRoutes({ db }, commit) {
  const inputOf = ({ user, params, body }) => ({ author: asMember(user), ...params, ...body });
  const act = (change, more) => (call) =>
    commit(call, change, { ...inputOf(call), ...more }).then(asSeenByShop);
  const inItsShop = inRequestsShop(db);
  return [
    route(api.listInbox, ({ params, query, now }) => readInbox(db, params.businessId, query, now)),
    route(api.countInbox, ({ params, now }) => countInbox(db, params.businessId, now)),
    route(
      api.getReplyFacts,
      ({ params, now }) => readReplyFacts(db, params.requestId, now),
      inItsShop,
    ),
    route(api.sendQuotation, act(addQuotation), inItsShop),
    route(api.refuseRequest, act(refuseRequest), inItsShop),
    route(api.markReady, act(markOrder, { mark: 'ready' }), inItsShop),
    route(api.markHandedOver, act(markOrder, { mark: 'handed_over' }), inItsShop),
  ];
}

function bothSidesRoutes({ db, rateLimits }, commit) {
  const askerIn = ({ user, params, query, body }) => ({
    user,
    ...params,
    side: (query ?? body).side,
  });
  const readerIn = (call) => requireParticipant(db, askerIn(call), 'viewQuotes');
  const writerIn = (call) => requireParticipant(db, askerIn(call), 'replyToQuotes');
  const listEvents = (kind) => async (call) =>
    readEvents(db, await readerIn(call), { ...call.query, kind });
  return [
    route(api.getRequest, (call) => readRequestAs(db, askerIn(call), call.now)),
    route(api.getTimeline, listEvents()),
    route(api.listMessages, listEvents('message')),
    route(
      api.sendMessage,
      (call) => commit(call, addMessage, { author: call.prepared, text: call.body.text }),
      {
        async prepare(call) {
          await rateLimits.spendAsSender(MESSAGES_PER_USER, call.user);
          return writerIn(call);
        },
      },
    ),
    route(api.markMessagesRead, async (call) =>
      markMessagesRead(db, await writerIn(call), call.body.lastId),
    ),
  ];
}

export function quoteRoutes(services) {
  /** Makes a change in the call's transaction or, if it has none, in one of its own. */
  function commit({ tx, now }, change, input) {
    const context = { now, publicUrl: services.settings.publicUrl };
    const run = (transaction) => change(transaction, input, context);
    return tx ? run(tx) : services.db.transaction(run);
  }
  return [shopperRoutes, shopRoutes, bothSidesRoutes, blockingRoutes].flatMap((routes) =>
    routes(services, commit),
  );
}
