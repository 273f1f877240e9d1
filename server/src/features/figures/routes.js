import { reportGuestActivity, reportUserActivity } from '@lukluk/domain/figures/activity';
import { getDealFigures, getShopFigures } from '@lukluk/domain/figures/endpoints';
import { isbot } from 'isbot';
import { route } from '../../plumbing/http/route.js';
import { countActs } from './counting.js';
import { readDealFigures, readShopFigures } from './figures.js';

// High, since a mobile network puts many shoppers behind one address.
const ACTS_PER_ADDRESS = { name: 'activity', times: 5000, perSeconds: 600 };

// Only a browser names an origin. The phone app's agent, such as okhttp, would pass for a robot's.
const isCrawler = (request) => Boolean(request.get('origin')) && isbot(request.get('user-agent'));

export function figureRoutes({ db, rateLimits }) {
  async function count({ request, body: { acts }, user, now }) {
    if (isCrawler(request)) return;
    await rateLimits.spend(ACTS_PER_ADDRESS, request.ip, acts.length);
    await countActs(db, acts, { user, now });
  }

  return [
    route(reportGuestActivity, count),
    route(reportUserActivity, count),
    route(getShopFigures, ({ params, query, now }) =>
      readShopFigures(db, params.businessId, query, now),
    ),
    route(getDealFigures, ({ params, now }) => readDealFigures(db, params, now)),
  ];
}
