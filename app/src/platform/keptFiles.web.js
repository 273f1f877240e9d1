// A page can read a chosen file only until it is reloaded, so it keeps copies.

const MOST_BYTES_AT_ONCE = 1e9;

const cacheName = (batchName) => `photos/${batchName}`;

const addressOf = ({ id }) => `/?${new URLSearchParams({ id })}`;

export async function keepFiles(batchName, photos) {
  if (photos.reduce((bytes, { file }) => bytes + file.file.size, 0) > MOST_BYTES_AT_ONCE) return;
  const cache = await caches.open(cacheName(batchName));
  for (const photo of photos) await cache.put(addressOf(photo), new Response(photo.file.file));
}

export async function reopenFile(batchName, photo) {
  const copy = await caches.match(addressOf(photo), { cacheName: cacheName(batchName) });
  const file = await copy?.blob();
  return file && { ...photo.file, file, uri: URL.createObjectURL(file) };
}

export const dropFiles = async (batchName) => caches.delete(cacheName(batchName));
