import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { ORDER_MARKS, requireMarkable } from '@lukluk/domain/quotes/orders';
import { tell } from './notices.js';
import { lockRequests, updateRequest } from './requests.js';
import { recordEvent } from './timeline.js';

function noticeOf(mark, { deliveryMethod }) {
  if (mark === 'handed_over') return 'handedOver';
  return needsAddress(deliveryMethod) ? 'readyToDeliver' : 'readyToCollect';
}

/** Puts one of ORDER_MARKS on an order, and tells the shopper. A second time changes nothing. */
export async function markOrder(tx, { requestId, mark, author }, context) {
  const { now } = context;
  const [request] = await lockRequests(tx, [requestId], now);
  const field = ORDER_MARKS[mark];
  if (request[field]) return request;
  requireMarkable(request, now);

  const marked = { ...request, [field]: now.toISOString() };
  await updateRequest(tx, request, { [field]: now });
  await recordEvent(tx, marked, { kind: mark, author }, now);
  await tell(tx, marked, { side: 'shopper', notice: noticeOf(mark, request) }, context);
  return marked;
}
