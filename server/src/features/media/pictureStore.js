import { hash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { renderPicture } from './renderPicture.js';

const ALREADY_STORED = ['ENOTEMPTY', 'EEXIST'];

/**
 * Stores a picture in every size and returns its address. The files are written to a hidden folder
 * and then moved in one step, so that no server sharing `mediaDir` ever serves half a picture.
 */
export async function storePicture(mediaDir, bytes) {
  const files = await renderPicture(bytes);
  const name = hash('sha256', bytes).slice(0, 32);
  const staging = join(mediaDir, `.${randomUUID()}`);
  await mkdir(staging, { recursive: true });
  try {
    await Promise.all(files.map(([file, content]) => writeFile(join(staging, file), content)));
    await rename(staging, join(mediaDir, name));
  } catch (error) {
    await rm(staging, { recursive: true, force: true });
    if (!ALREADY_STORED.includes(error.code)) throw error;
  }
  return `/media/${name}/full.webp`;
}

/** The file behind a picture's address. */
export const pictureFile = (mediaDir, url) => join(mediaDir, posix.relative('/media', url));
