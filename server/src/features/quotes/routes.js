import * as api from '@lukluk/domain/quotes/endpoints';
import { route } from '../../plumbing/http/route.js';
import { decideOwnRequest } from './decisions.js';
import { addQuotation } from './quotations.js';
import { countUnread, markRead, readInbox, readRequestAs, readShopperRequests } from './readers.js';
import { asSeenByShop, businessOfRequest } from './requests.js';
import { createRequest, REQUESTS_PER_SHOPPER } from './sending.js';

export function quoteRoutes({ db, rateLimits, settings: { publicUrl } }) {
  const commit = (change, input, now) =>
    db.transaction((tx) => change(tx, input, { now, publicUrl }));

  const decision =
    (action) =>
    ({ user, params, body, now }) =>
      commit(decideOwnRequest, { shopperId: user.id, ...params, ...body, action }, now);

  return [
    route(
      api.sendRequest,
      ({ attempt, body, now }) => commit(createRequest, { attempt, asked: body }, now),
      {
        prepare: ({ user }) => rateLimits.spend(REQUESTS_PER_SHOPPER, user.id),
        ownTransaction: true,
      },
    ),
    route(api.listMyRequests, ({ user, query, now }) =>
      readShopperRequests(db, user.id, query, now),
    ),
    route(api.countUnreadQuotes, ({ user, now }) => countUnread(db, user.id, now)),
    route(api.listInbox, ({ params, query, now }) => readInbox(db, params.businessId, query, now)),
    route(api.getRequest, ({ user, params, now }) =>
      readRequestAs(db, { userId: user.id, ...params }, now),
    ),
    route(
      api.sendQuotation,
      ({ tx, params, body, now }) =>
        addQuotation(tx, { ...params, reply: body }, { now, publicUrl }).then(asSeenByShop),
      { businessOf: ({ params }) => businessOfRequest(db, params.requestId) },
    ),
    route(api.markQuotationRead, ({ user, params, body }) =>
      markRead(db, { shopperId: user.id, ...params, ...body }),
    ),
    route(api.acceptQuotation, decision('accept')),
    route(api.declineQuotation, decision('decline')),
    route(api.cancelRequest, decision('cancel')),
  ];
}
