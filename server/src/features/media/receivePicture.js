import { conflict } from '@lukluk/domain/api/problem';
import { MAX_PICTURE_MEGABYTES } from '@lukluk/domain/media/pictures';
import { UNUSED_PICTURE_DAYS } from '@lukluk/domain/operator/limits';
import sumBy from 'lodash/sumBy.js';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { receiveFile } from '../../plumbing/http/uploads.js';
import { nameForBytes, pictureUrl, storePicture } from './pictureStore.js';
import { renderPicture } from './renderPicture.js';

// Room for the most photos that can be chosen at once, and for their retries.
export const UPLOADS_PER_USER = { name: 'picture uploads', times: 3000, perSeconds: 3600 };

async function requireRoom({ db, settings }, { name, businessId, bytes }) {
  const { isKnown, used } = await db.row(sql`
    select exists (select from pictures where name = ${name}) as is_known,
      coalesce(sum(bytes), 0)::numeric as used
    from pictures where business_id = ${businessId}`);
  const maxMegabytes = settings.shopPicturesMb;
  if (isKnown || used + bytes <= maxMegabytes * 1e6) return;
  throw conflict('pictures_full', `A shop can keep ${maxMegabytes} MB of pictures.`, {
    maxMegabytes,
    days: UNUSED_PICTURE_DAYS,
  });
}

/** Comes before the files are written: it waits for a sweep that is removing the same picture. */
async function register(db, picture) {
  const registered = await db.row(sql`
    insert into pictures ${insertion(picture)}
    on conflict (name) do update set unused_since = null where not pictures.hidden returning name`);
  if (!registered) throw conflict('picture_hidden', 'The operator has hidden this picture.');
}

/** Stores the picture that a member uploads, and gives its `url`. */
export async function receivePicture(services, call) {
  const { db, rateLimits, settings } = services;
  await rateLimits.spend(UPLOADS_PER_USER, call.user.id);
  const upload = await receiveFile(call, MAX_PICTURE_MEGABYTES);
  const files = await renderPicture(upload);
  const picture = {
    name: nameForBytes(upload),
    businessId: call.membership.businessId,
    bytes: sumBy(files, ([, content]) => content.length),
  };
  await requireRoom(services, picture);
  await register(db, picture);
  await storePicture(settings.mediaDir, picture.name, files);
  return { url: pictureUrl(picture.name) };
}
