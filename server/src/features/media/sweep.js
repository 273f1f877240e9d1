import { UNUSED_PICTURE_DAYS } from '@lukluk/domain/operator/limits';
import { daysBefore } from '@lukluk/domain/time/days';
import difference from 'lodash/difference.js';
import sql from 'sql-template-tag';
import { listStoredPictures, measurePicture, removePicture } from './pictureStore.js';
import { USED_PICTURES } from './uses.js';

const namesOf = (rows) => rows.map(({ name }) => name);

/** Files that 1.0.0 stored, or that are newer than a restored dump, start their wait like any other. */
async function registerStrays(db, mediaDir) {
  const stored = await listStoredPictures(mediaDir);
  const known = namesOf(await db.rows(sql`select name from pictures`));
  for (const name of difference(stored, known)) {
    const bytes = await measurePicture(mediaDir, name);
    await db.rows(
      sql`insert into pictures (name, bytes) values (${name}, ${bytes}) on conflict do nothing`,
    );
  }
}

const noteUses = (db, now) =>
  db.rows(sql`
    update pictures p set (unused_since, business_id) = (found.unused_since, found.business_id)
    from (
      select name, coalesce(known.business_id, used.business_id) as business_id,
        case when used.name is null or hidden then coalesce(unused_since, ${now}) end as unused_since,
        unused_since as as_read
      from pictures known left join (${USED_PICTURES}) used using (name)
    ) found
    where found.name = p.name
      and (p.unused_since, p.business_id) is distinct from (found.unused_since, found.business_id)
      -- Not so if it was uploaded again while this ran.
      and p.unused_since is not distinct from found.as_read`);

/**
 * Removes the pictures that every sweep has found unused for UNUSED_PICTURE_DAYS. The wait covers
 * drafts on devices, and keeps all that a recent dump names. A hidden picture's row stays, so that
 * it is still refused.
 */
export async function sweepPictures({ db, settings: { mediaDir } }, now) {
  await registerStrays(db, mediaDir);
  await noteUses(db, now);
  const isOverdue = sql`
    unused_since <= ${daysBefore(now, UNUSED_PICTURE_DAYS)}`;
  for (const name of namesOf(await db.rows(sql`select name from pictures where ${isOverdue}`))) {
    await db.transaction(async (tx) => {
      const picture = await tx.row(
        sql`delete from pictures where name = ${name} and ${isOverdue} returning hidden`,
      );
      if (picture?.hidden) {
        await tx.rows(sql`insert into pictures (name, bytes, hidden) values (${name}, 0, true)`);
      }
      if (picture) await removePicture(mediaDir, name);
    });
  }
}
