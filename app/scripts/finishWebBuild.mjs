// Runs after `expo export`: bundles the screens for the server, adds the service worker, then
// compresses each file once for all visitors.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { finishAppPage } from './appPage.mjs';
import { bundlePages } from './bundlePages.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';

const FOLDER = 'dist';
const COMPRESSIBLE = /\.(js|css|ttf|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const filesLike = async (pattern) =>
  (await readdir(FOLDER, { recursive: true })).filter((file) => pattern.test(file));

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [ending, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${ending}`, await compress(bytes));
  }
}

await bundlePages('dist-pages');
await finishAppPage(FOLDER);
await writeServiceWorker(FOLDER);
await Promise.all((await filesLike(COMPRESSIBLE)).map((file) => precompress(join(FOLDER, file))));
