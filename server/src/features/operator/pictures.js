import { notFound } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { pictureName, setPictureAside } from '../media/pictureStore.js';
import { takeOffShow } from '../media/uses.js';
import { logAct, tellOwnersOf } from './acts.js';

/**
 * A hidden picture is taken off whatever shows it, and its files are put where nothing serves them.
 * So an edit or an undo that names it again shows nothing.
 */
export async function decideOnPicture(acting, { url, hidden }) {
  const { tx, settings } = acting;
  const name = pictureName(url);
  await tx.rows(sql`insert into pictures (name, bytes) values (${name}, 0) on conflict do nothing`);
  const changed = await tx.row(sql`
    update pictures set hidden = ${hidden}, unused_since = null
    where name = ${name} and hidden <> ${hidden} returning name`);

  if (changed) {
    const shopIds = hidden ? await takeOffShow(tx, url) : [];
    const shops = await tx.rows(sql`select id, name from businesses where id = any (${shopIds})`);
    await logAct(acting, hidden ? 'hidePicture' : 'allowPicture', { shop: shops[0], subject: url });
    for (const shop of shops) await tellOwnersOf(acting, 'hidePicture', { shop });
  }
  // Last, so that a failure before it leaves the files as they were.
  const isStored = await setPictureAside(settings.mediaDir, name, hidden);
  if (hidden && changed && !isStored) throw notFound('picture');
}
