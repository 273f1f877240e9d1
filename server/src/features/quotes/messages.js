import { conflict } from '@lukluk/domain/api/problem';
import { requireTrading } from '@lukluk/domain/quotes/guards';
import { MAX_MESSAGES_A_SIDE } from '@lukluk/domain/quotes/limits';
import { eventAsSeenBy, otherSide } from '@lukluk/domain/quotes/timeline';
import sql from 'sql-template-tag';
import { requireUnblocked } from './blocking/blockedSenders.js';
import { tell } from './notices.js';
import { lockRequests } from './requests.js';
import { recordEvent } from './timeline.js';

export const MESSAGES_PER_USER = { name: 'messages', times: 1000, perSeconds: 3600 };

const BURST_MS = 30 * 60_000;

/** Marks the other side's messages as read, up to and including `lastId`. */
export const markMessagesRead = (db, { requestId, side }, lastId) =>
  db.rows(sql`
    update request_events set unread = false
    where request_id = ${requestId} and unread and side <> ${side} and id <= ${lastId}`);

const readSentSoFar = (tx, { requestId, side }, now) =>
  tx.row(sql`
    select count(*)::int, bool_or(unread and created_at > ${new Date(now - BURST_MS)}) as is_burst
    from request_events where request_id = ${requestId} and kind = 'message' and side = ${side}`);

/** The other side is told, unless a recent message from this side is still waiting to be read. */
export async function addMessage(tx, { author, text }, context) {
  const [request] = await lockRequests(tx, [author.requestId], context.now);
  const recipient = otherSide(author.side);
  if (!request.contacts[recipient]) {
    throw conflict('other_side_gone', `The ${recipient} is no longer on Lukluk.`);
  }
  requireTrading(request, context.now);
  if (recipient === 'shop') await requireUnblocked(tx, request.businessId, { id: author.userId });
  const { count, isBurst } = await readSentSoFar(tx, author, context.now);
  if (count >= MAX_MESSAGES_A_SIDE) {
    const limit = `Each side may write ${MAX_MESSAGES_A_SIDE} messages on a request.`;
    throw conflict('too_many_messages', limit);
  }

  const message = await recordEvent(tx, request, { kind: 'message', author, text }, context.now);
  await markMessagesRead(tx, author, message.id);
  const notice = author.side === 'shop' ? 'messageFromShop' : 'messageFromShopper';
  if (!isBurst) await tell(tx, request, { side: recipient, notice, text }, context);
  return eventAsSeenBy(author, message);
}
