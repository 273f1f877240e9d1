import { conflict, notFound } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { addressKeysOf } from '../../../plumbing/addressKeys.js';
import { insertion } from '../../../plumbing/db/fragments.js';
import { wholeList } from '../../../plumbing/db/paging.js';

export async function requireUnblocked(db, businessId, shopper) {
  const block = await db.row(
    sql`
      select from blocked_senders where business_id = ${businessId}
        and (user_id = ${shopper.id} or address_keys && ${addressKeysOf(shopper)})`,
    { prepared: true },
  );
  if (block) throw conflict('sender_blocked', 'This shop takes no requests or messages from you.');
}

/** Blocking someone twice gives the same block. */
export function storeBlock(db, businessId, shopper, now) {
  const { id: userId, name } = shopper;
  const block = { businessId, userId, name, addressKeys: addressKeysOf(shopper), createdAt: now };
  return db.row(sql`
    insert into blocked_senders ${insertion(block)}
    on conflict (business_id, user_id) do update set name = excluded.name returning *`);
}

export const listBlocks = async (db, businessId) =>
  wholeList(
    await db.rows(
      sql`select * from blocked_senders where business_id = ${businessId} order by id desc`,
    ),
  );

export async function liftBlock(db, { businessId, blockId }) {
  const lifted = await db.row(sql`
    delete from blocked_senders where business_id = ${businessId} and id = ${blockId} returning id`);
  if (!lifted) throw notFound('block');
}
