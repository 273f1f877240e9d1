import * as api from '@lukluk/domain/comparisons/endpoints';
import * as quotesApi from '@lukluk/domain/quotes/endpoints';
import { route } from '../../plumbing/http/route.js';
import { REQUESTS_PER_SHOPPER } from '../quotes/sending.js';
import { askShops } from './asking.js';
import { acceptOffer, acceptQuotation, readRivals } from './choosing.js';
import { readComparison, readComparisons } from './comparisons.js';
import {
  COMPARISONS_PER_SHOPPER,
  createComparison,
  deleteComparison,
  rearrangeComparison,
  updateComparison,
} from './editing.js';

const whose = ({ user, params }) => ({ shopperId: user.id, ...params });

export function comparisonRoutes({ db, rateLimits, settings: { publicUrl } }) {
  const commit = (change, call, more) =>
    db.transaction((tx) =>
      change(tx, { ...call.body, ...whose(call), ...more }, { now: call.now, publicUrl }),
    );

  const commitAndRead = (change) => async (call) => {
    await commit(change, call);
    return readComparison(db, whose(call), call.now);
  };

  return [
    route(api.listComparisons, ({ user, query, now }) => readComparisons(db, user.id, query, now)),
    route(
      api.createComparison,
      async ({ tx, user, body, now }) => {
        const comparisonId = await createComparison(tx, { ...body, shopperId: user.id }, { now });
        return readComparison(tx, { shopperId: user.id, comparisonId }, now);
      },
      { prepare: ({ user }) => rateLimits.spend(COMPARISONS_PER_SHOPPER, user.id) },
    ),
    route(api.askShops, (call) => commit(askShops, call, { attempt: call.attempt }), {
      prepare: ({ body, user }) =>
        rateLimits.spendAsSender(REQUESTS_PER_SHOPPER, user, body.asks.length),
      ownTransaction: true,
    }),
    route(api.getComparison, (call) => readComparison(db, whose(call), call.now)),
    route(api.updateComparison, commitAndRead(updateComparison)),
    route(api.rearrangeComparison, commitAndRead(rearrangeComparison)),
    route(api.acceptOffer, commitAndRead(acceptOffer)),
    route(quotesApi.acceptQuotation, (call) => commit(acceptQuotation, call)),
    route(api.getRivals, (call) => readRivals(db, whose(call), call.now)),
    route(api.deleteComparison, (call) => deleteComparison(db, whose(call))),
  ];
}
