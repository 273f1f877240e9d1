// Runs after `expo export`: adds the service worker, then compresses each file once for all visitors.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { writeServiceWorker } from './serviceWorker.mjs';

const FOLDER = 'dist';
const COMPRESSIBLE = /\.(js|css|ttf|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const filesLike = async (pattern) =>
  (await readdir(FOLDER, { recursive: true })).filter((file) => pattern.test(file));

/** The font would otherwise be asked for only once the app has drawn its first icon. */
async function preloadIconFont() {
  const [font] = await filesLike(/\.ttf$/);
  const link = `<link rel="preload" href="/${font}" as="font" fetchpriority="low" crossorigin>`;
  const page = join(FOLDER, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${link}</head>`));
}

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [ending, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${ending}`, await compress(bytes));
  }
}

await preloadIconFont();
await writeServiceWorker(FOLDER);
await Promise.all((await filesLike(COMPRESSIBLE)).map((file) => precompress(join(FOLDER, file))));
