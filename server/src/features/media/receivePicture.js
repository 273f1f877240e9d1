import { MAX_PICTURE_MEGABYTES } from '@lukluk/domain/media/pictures';
import { receiveFile } from '../../plumbing/http/uploads.js';
import { storePicture } from './pictureStore.js';

// Room for the most photos that can be chosen at once, and for their retries.
export const UPLOADS_PER_USER = { name: 'picture uploads', times: 3000, perSeconds: 3600 };

/** Stores the picture that a call uploads, and gives its `url`. */
export async function receivePicture({ rateLimits, settings }, call) {
  await rateLimits.spend(UPLOADS_PER_USER, call.user.id);
  const bytes = await receiveFile(call, MAX_PICTURE_MEGABYTES);
  return { url: await storePicture(settings.mediaDir, bytes) };
}
