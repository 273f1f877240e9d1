// A request with no word from its shop: the shop is reminded once, and later the shopper is told.
import { OVERDUE_AFTER_DAYS, REMIND_AFTER_DAYS } from '@lukluk/domain/quotes/waiting';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { tell } from './notices.js';
import { FIRST_REPLY_AT } from './replyTimes.js';
import { findRequest } from './requests.js';

const FOLLOW_UPS = [
  { isToCome: sql`will_remind_shop`, days: REMIND_AFTER_DAYS, side: 'shop', notice: 'reminder' },
  {
    isToCome: sql`will_tell_shopper`,
    days: OVERDUE_AFTER_DAYS,
    side: 'shopper',
    notice: 'unanswered',
  },
];

/** Deals with one request that is due, and says whether there was one. */
async function followUpNext(tx, { isToCome, days, ...notice }, context) {
  const due = await tx.row(sql`
    update quote_requests r set ${isToCome} = false where id = (
      select id from quote_requests
      where state = 'submitted' and ${isToCome} and created_at <= ${daysBefore(context.now, days)}
      order by created_at limit 1 for no key update skip locked)
    returning id, ${FIRST_REPLY_AT} as replied_at`);
  if (due && !due.repliedAt) {
    const request = await findRequest(tx, due.id, context.now);
    if (!request.shopSuspended) await tell(tx, request, notice, context);
  }
  return Boolean(due);
}

export async function followUpRequests({ db, settings: { publicUrl } }, now) {
  const context = { now, publicUrl };
  for (const followUp of FOLLOW_UPS) {
    while (await db.transaction((tx) => followUpNext(tx, followUp, context)));
  }
}
