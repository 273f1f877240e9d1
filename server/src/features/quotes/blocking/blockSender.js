import { conflict } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { queueJob } from '../../../plumbing/jobs/queue.js';
import { USER_COLUMNS } from '../../accounts/users.js';
import { refuseRequest } from '../replying.js';
import { storeBlock } from './blockedSenders.js';

// The rest of a flood is refused in the background, so that the shop does not wait for it.
const REFUSED_AT_ONCE = 10;

/**
 * Refuses the newest waiting request of a blocked sender, and says whether there was one. A suspended
 * shop can refuse nothing, so its own wait until it is let back.
 */
async function refuseNext(tx, blockId, context) {
  const waiting = await tx.row(sql`
    select r.id, r.shop ->> 'name' as shop_name from blocked_senders block
    join quote_requests r on (r.business_id, r.shopper_id) = (block.business_id, block.user_id)
    where r.state = 'submitted' and block.id = coalesce(${blockId}, block.id)
      and not exists (select from businesses where id = block.business_id and suspended)
    order by r.id desc limit 1 for no key update of r skip locked`);
  if (!waiting) return false;
  const author = { userId: null, name: waiting.shopName, side: 'shop' };
  await refuseRequest(tx, { requestId: waiting.id, author, reason: null, message: '' }, context);
  return true;
}

/** A transaction each, so that clearing a flood keeps no lock for long. */
export async function refuseBlockedRequests(
  { db, settings },
  now,
  { blockId = null, most = Infinity } = {},
) {
  const context = { now, publicUrl: settings.publicUrl };
  for (let refused = 0; refused < most; refused++) {
    if (!(await db.transaction((tx) => refuseNext(tx, blockId, context)))) return;
  }
  await queueJob(db, 'refuseBlockedRequests', {});
}

export async function blockSender(services, { membership, params, now }) {
  const shopper = await services.db.row(sql`
    select ${USER_COLUMNS} from users u join quote_requests r on r.shopper_id = u.id
    where r.id = ${params.requestId}`);
  if (!shopper) throw conflict('other_side_gone', 'The shopper is no longer on Lukluk.');
  const block = await storeBlock(services.db, membership.businessId, shopper, now);
  await refuseBlockedRequests(services, now, { blockId: block.id, most: REFUSED_AT_ONCE });
  return block;
}
