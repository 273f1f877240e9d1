// Which shops have a list already. None is asked twice while its request is open.
import { needsAddress } from '../businesses/delivery.js';
import { MAX_OFFERS } from '../comparisons/limits.js';
import { haveSameLines } from '../quotes/items.js';
import { allows, isRefused } from '../quotes/states.js';

/**
 * @typedef {object} AskedSoFar
 * @property {object[]} requests all that the list has made
 * @property {object[]} open those that wait for the shop or the shopper
 * @property {object[]} compared those that new requests will be set beside
 * @property {object} joins the fields of `askShops` that do so
 * @property {string[][]} rows the ids of the compared lines, by the item that they stand for
 */

export const isOpenRequest = (request, now) => allows(request, 'quote', now) && !isRefused(request);

/**
 * Of a list's comparison, its only request, or neither. A list that was bought starts afresh.
 * @returns {AskedSoFar}
 */
export function askedSoFar({ comparison, request }, now) {
  const requests = comparison?.requests ?? (request ? [request] : []);
  const open = requests.filter((each) => isOpenRequest(each, now));
  if (comparison && !comparison.chosenRequestId) {
    const rows = comparison.rows.map(({ lineIds }) => lineIds);
    return { requests, open, compared: requests, joins: { comparisonId: comparison.id }, rows };
  }
  if (!comparison && open.length > 0) {
    const rows = request.lines.map(({ id }) => [id]);
    return { requests, open, compared: requests, joins: { requestIds: [request.id] }, rows };
  }
  return { requests, open, compared: [], joins: {}, rows: [] };
}

/** The lapsed requests whose places new ones to these shops take. */
export const replacedBy = ({ compared, open }, shopIds) =>
  compared.filter(
    (request) => shopIds.includes(request.shop.id) && !open.includes(request) && !request.order,
  );

export const hasRoomFor = (asked, shopIds) =>
  asked.compared.length - replacedBy(asked, shopIds).length + shopIds.length <= MAX_OFFERS;

/** Whether the body of a new request asks for nothing but what `request` did. */
export const repeatsRequest = (body, request) =>
  body.deliveryMethod === request.deliveryMethod &&
  (!needsAddress(body.deliveryMethod) || body.deliveryAddress === request.deliveryAddress) &&
  body.note === request.note &&
  (body.neededBy ?? null) === request.neededBy &&
  haveSameLines(body, request);
