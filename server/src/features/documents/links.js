// A shopper's read-only links. `shared` is `{ kind, id, shopperId }`, with a key of KINDS.
import { notFound } from '@lukluk/domain/api/problem';
import { sharedPath } from '@lukluk/domain/sharing/links';
import sql from 'sql-template-tag';
import { KINDS } from './kinds.js';
import { newToken } from './tokens.js';

/** Runs `act(tx, column)` while the thing is known to be the shopper's, and cannot be deleted. */
const asItsShopper = (db, { kind, id, shopperId }, act) =>
  db.transaction(async (tx) => {
    const { shareable, column } = KINDS[kind];
    const own = await tx.row(sql`
      select id from (${shareable}) s where id = ${id} and shopper_id = ${shopperId} for key share`);
    if (!own) throw notFound(kind);
    const link = await act(tx, column);
    return { path: link ? sharedPath(link) : null };
  });

export const readLink = (db, shared) =>
  asItsShopper(db, shared, (tx, column) =>
    tx.row(sql`select token from document_links where ${column} = ${shared.id}`),
  );

/** A thing has one link at a time: asking again gives the same. */
export const makeLink = (db, shared) =>
  asItsShopper(db, shared, (tx, column) =>
    tx.row(sql`
      insert into document_links (token, shopper_id, ${column})
      values (${newToken()}, ${shared.shopperId}, ${shared.id})
      on conflict (${column}) do update set token = document_links.token
      returning token`),
  );

export const withdrawLink = (db, shared) =>
  asItsShopper(db, shared, (tx, column) =>
    tx.row(sql`delete from document_links where ${column} = ${shared.id}`),
  );

export const findShared = (db, token) =>
  db.row(sql`
    select shopper_id, coalesce(request_id, comparison_id) as id,
      case when request_id is null then 'comparison' else 'quotation' end as kind
    from document_links where token = ${token}`);
