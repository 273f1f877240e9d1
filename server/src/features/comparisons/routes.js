import * as api from '@lukluk/domain/comparisons/endpoints';
import { idempotencyKeyOf } from '../../plumbing/http/idempotencyKey.js';
import { route } from '../../plumbing/http/route.js';
import { REQUESTS_PER_SHOPPER } from '../quotes/sending.js';
import { askShops } from './asking.js';
import { acceptOffer } from './choosing.js';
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
    route(api.createComparison, async (call) => {
      await rateLimits.spend(COMPARISONS_PER_SHOPPER, call.user.id);
      const comparisonId = await commit(createComparison, call);
      return readComparison(db, { ...whose(call), comparisonId }, call.now);
    }),
    route(api.askShops, async (call) => {
      const { request, body, user } = call;
      const idempotencyKey = idempotencyKeyOf(request);
      await Promise.all(body.asks.map(() => rateLimits.spend(REQUESTS_PER_SHOPPER, user.id)));
      return commit(askShops, call, { idempotencyKey });
    }),
    route(api.getComparison, (call) => readComparison(db, whose(call), call.now)),
    route(api.updateComparison, commitAndRead(updateComparison)),
    route(api.rearrangeComparison, commitAndRead(rearrangeComparison)),
    route(api.acceptOffer, commitAndRead(acceptOffer)),
    route(api.deleteComparison, (call) => deleteComparison(db, whose(call))),
  ];
}
