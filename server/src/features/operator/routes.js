import * as endpoints from '@lukluk/domain/operator/endpoints';
import { route } from '../../plumbing/http/route.js';
import { listActs } from './acts.js';
import { contactAddress, isOperator } from './operators.js';
import { appointOwner, restoreShop } from './ownership.js';
import { decideOnPicture } from './pictures.js';
import { decideOnProduct, findProducts } from './products.js';
import { closeReport, createReport, listOpenReports, REPORTS_PER_USER } from './reports.js';
import { decideOnShop, findShops, readShopFile } from './shops.js';
import { decideOnUser, findUsers, restoreAccount } from './users.js';
import { countWaiting } from './workload.js';

export function operatorRoutes({ db, rateLimits, settings }) {
  /** Runs `act(acting, input)` in one transaction with its log and notices. */
  const actRoute = (endpoint, act) =>
    route(endpoint, ({ user, params, body: { reason, ...input }, now }) =>
      db.transaction((tx) =>
        act({ tx, settings, operator: user, reason, now }, { ...params, ...input }),
      ),
    );

  return [
    route(endpoints.getContact, () => ({ email: contactAddress(settings) })),
    route(endpoints.sendReport, createReport, {
      prepare: ({ user }) => rateLimits.spendAsSender(REPORTS_PER_USER, user),
    }),
    route(endpoints.getWorkload, async ({ user }) => ({
      waiting: isOperator(settings, user) ? await countWaiting(db) : null,
    })),

    route(endpoints.listReports, ({ query }) => listOpenReports(db, query)),
    route(endpoints.findShops, ({ query, now }) => findShops(db, query, now)),
    route(endpoints.getShopFile, ({ params, now }) => readShopFile(db, params.shopId, now)),
    route(endpoints.findProducts, ({ params, query }) => findProducts(db, params.shopId, query)),
    route(endpoints.findUsers, ({ query }) => findUsers(db, query)),
    route(endpoints.listActs, ({ query }) => listActs(db, query)),

    actRoute(endpoints.closeReport, closeReport),
    actRoute(endpoints.decideOnShop, decideOnShop),
    actRoute(endpoints.appointOwner, appointOwner),
    actRoute(endpoints.restoreShop, restoreShop),
    actRoute(endpoints.decideOnProduct, decideOnProduct),
    actRoute(endpoints.decideOnPicture, decideOnPicture),
    actRoute(endpoints.decideOnUser, decideOnUser),
    actRoute(endpoints.restoreAccount, restoreAccount),
  ];
}
