import { conflict } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { USER_COLUMNS } from '../../accounts/users.js';
import { asMember } from '../participants.js';
import { refuseRequest } from '../replying.js';
import { storeBlock } from './blockedSenders.js';

/** Refuses the next of a blocked sender's waiting requests, and says whether there was one. */
async function refuseNext(tx, { businessId, userId }, author, context) {
  const waiting = await tx.row(sql`
    select id as request_id from quote_requests
    where business_id = ${businessId} and shopper_id = ${userId} and state = 'submitted'
    order by id limit 1 for no key update`);
  return waiting && refuseRequest(tx, { ...waiting, author, reason: null, message: '' }, context);
}

export async function blockSender(
  { db, settings: { publicUrl } },
  { user, membership, params, now },
) {
  const shopper = await db.row(sql`
    select ${USER_COLUMNS} from users u join quote_requests r on r.shopper_id = u.id
    where r.id = ${params.requestId}`);
  if (!shopper) throw conflict('other_side_gone', 'The shopper is no longer on Lukluk.');
  const block = await storeBlock(db, membership.businessId, shopper, now);

  // A transaction each, so that clearing a flood keeps no lock for long.
  const refuse = (tx) => refuseNext(tx, block, asMember(user), { now, publicUrl });
  while (await db.transaction(refuse));
  return block;
}
