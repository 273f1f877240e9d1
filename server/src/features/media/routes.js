import { uploadPicture } from '@lukluk/domain/media/endpoints';
import { MAX_PICTURE_MEGABYTES } from '@lukluk/domain/media/pictures';
import sql from 'sql-template-tag';
import { route } from '../../plumbing/http/route.js';
import { receiveFile } from '../../plumbing/http/uploads.js';
import { storePicture } from './pictureStore.js';

export const UPLOADS_PER_USER = { name: 'picture uploads', times: 1000, perSeconds: 3600 };

export function mediaRoutes({ db, rateLimits, settings }) {
  async function anyShopOf({ user }) {
    const membership = await db.row(
      sql`select business_id from memberships where user_id = ${user.id} and enabled limit 1`,
    );
    return membership?.businessId ?? null;
  }

  async function store(call) {
    await rateLimits.spend(UPLOADS_PER_USER, call.user.id);
    const bytes = await receiveFile(call, MAX_PICTURE_MEGABYTES);
    return { url: await storePicture(settings.mediaDir, bytes) };
  }

  // A picture is named after its bytes, so storing it again in a retry makes nothing new.
  return [
    route(uploadPicture, ({ prepared }) => prepared, { businessOf: anyShopOf, prepare: store }),
  ];
}
