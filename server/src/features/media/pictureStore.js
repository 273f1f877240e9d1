// The files of pictures: a folder of MEDIA_DIR each, named after the uploaded bytes.
import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { PICTURE_URL_PATTERN } from '@lukluk/domain/media/pictures';
import sumBy from 'lodash/sumBy.js';
import { awaitWrite } from './folder.js';

const ALREADY_STORED = ['ENOTEMPTY', 'EEXIST'];

// Nothing is served from a folder whose name begins with a dot.
const SET_ASIDE = '.hidden';

export const nameForBytes = (bytes) => hash('sha256', bytes).slice(0, 32);

export const pictureUrl = (name) => `/media/${name}/full.webp`;

export const pictureName = (url) => url.split('/')[2];

/** The file behind a picture's address. */
export const pictureFile = (mediaDir, url) => join(mediaDir, posix.relative('/media', url));

const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

/**
 * The files are written to a hidden folder and then moved in one step, so that no server sharing
 * `mediaDir` ever serves half a picture.
 */
async function writePicture(mediaDir, name, files) {
  const staging = join(mediaDir, `.${randomUUID()}`);
  await mkdir(staging, { recursive: true });
  try {
    await Promise.all(files.map(([file, content]) => writeFile(join(staging, file), content)));
    await rename(staging, join(mediaDir, name));
  } catch (error) {
    await removeFolder(staging);
    if (!ALREADY_STORED.includes(error.code)) throw error;
  }
}

/** Stores what `renderPicture` gave. */
export const storePicture = (mediaDir, name, files) =>
  awaitWrite(writePicture(mediaDir, name, files));

export const listStoredPictures = async (mediaDir) =>
  (await readdir(mediaDir)).filter((name) => PICTURE_URL_PATTERN.test(pictureUrl(name)));

export async function measurePicture(mediaDir, name) {
  const files = await readdir(join(mediaDir, name));
  return sumBy(await Promise.all(files.map((file) => stat(join(mediaDir, name, file)))), 'size');
}

/** Moves a picture out of reach of every page and document, or back. False if it is not stored. */
export async function setPictureAside(mediaDir, name, isAside) {
  const places = [join(mediaDir, name), join(mediaDir, SET_ASIDE, name)];
  const [from, to] = isAside ? places : places.reverse();
  if (!existsSync(from)) return existsSync(to);
  await mkdir(join(mediaDir, SET_ASIDE), { recursive: true });
  await removeFolder(to);
  await rename(from, to);
  return true;
}

/** It is first set aside, so that a crash never leaves half a picture to pass for a whole one. */
export async function removePicture(mediaDir, name) {
  await setPictureAside(mediaDir, name, true);
  await removeFolder(join(mediaDir, SET_ASIDE, name));
}
