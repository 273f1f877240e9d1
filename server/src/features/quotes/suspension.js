import { isRefused } from '@lukluk/domain/quotes/states';
import reject from 'lodash/reject.js';
import uniqBy from 'lodash/uniqBy.js';
import sql from 'sql-template-tag';
import { isUnfinished } from './filters.js';
import { tell } from './notices.js';
import { selectRequests } from './requests.js';

/** Once each, to those still dealing with a shop: they could pay it without opening the app again. */
export async function tellShoppersOfSuspension(tx, { shopId, suspended }, context) {
  const unfinished = sql`
    select * from quote_requests r where business_id = ${shopId} and ${isUnfinished(context.now)}`;
  const requests = reject(await selectRequests(tx, unfinished, context.now), isRefused);
  const notice = suspended ? 'shopSuspended' : 'shopReinstated';
  for (const request of uniqBy(requests, 'shopperId'))
    await tell(tx, request, { side: 'shopper', notice }, context);
}
