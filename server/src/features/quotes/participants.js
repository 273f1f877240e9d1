import { notFound } from '@lukluk/domain/api/problem';
import { latestContacts } from '@lukluk/domain/quotes/requests';
import sql from 'sql-template-tag';
import { requirePermission } from '../businesses/access.js';

/**
 * @typedef {object} Participant a user who acts on a request, for one of its sides
 * @property {string} userId
 * @property {string} name
 * @property {'shopper'|'shop'} side
 */

/** @returns {Participant} */
export const shopperOf = (request) => ({
  userId: request.shopperId,
  name: latestContacts(request).shopper.name,
  side: 'shopper',
});

/** @returns {Participant} */
export const asMember = ({ id, name, email }) => ({
  userId: id,
  name: name || email,
  side: 'shop',
});

async function findParties(db, requestId) {
  const parties = await db.row(
    sql`
      select shopper_id, business_id, shop ->> 'name' as shop_name
      from quote_requests where id = ${requestId}`,
    { prepared: true },
  );
  if (!parties) throw notFound('request');
  return parties;
}

/** A route's options, where its permission is one in the shop of the request that it names. */
export const inRequestsShop = (db) => ({
  businessOf: async ({ params }) => (await findParties(db, params.requestId)).businessId,
});

/**
 * The request's shopper, or a member of its shop who has `permission`, as a Participant with the
 * `requestId` and `shopName`. Someone who is both is the shopper, unless they name the other `side`.
 */
export async function requireParticipant(db, { user, requestId, side }, permission) {
  const { shopperId, businessId, shopName } = await findParties(db, requestId);
  if (shopperId === user.id && side !== 'shop') {
    return { userId: user.id, name: user.name, side: 'shopper', requestId, shopName };
  }
  await requirePermission(db, { userId: user.id, businessId, permission });
  return { ...asMember(user), requestId, shopName };
}
