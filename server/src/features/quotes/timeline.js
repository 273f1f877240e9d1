import { eventAsSeenBy } from '@lukluk/domain/quotes/timeline';
import sql, { empty } from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { slicePage } from '../../plumbing/db/paging.js';

/** Adds what `author`, a Participant, has just done to a request. Call it in the act's transaction. */
export function recordEvent(tx, request, { kind, author, text }, now) {
  const columns = {
    requestId: request.id,
    kind,
    side: author.side,
    authorId: author.userId,
    authorName: author.name,
    revision: request.quotation?.revision,
    text,
    unread: kind === 'message',
    createdAt: now,
  };
  return tx.row(sql`insert into request_events ${insertion(columns)} returning *`);
}

/** A request's events, or those of one `kind`, oldest first. `reader` is from `requireParticipant`. */
export async function readEvents(db, reader, { kind, ...page }) {
  const events = await db.rows(sql`
    select * from request_events where request_id = ${reader.requestId}
    ${kind ? sql`and kind = ${kind}` : empty} order by id`);
  const seen = events.map((event) => eventAsSeenBy(reader, event));
  return slicePage(seen, page);
}
