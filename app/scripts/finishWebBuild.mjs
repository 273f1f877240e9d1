// Runs after `expo export`: bundles the screens for the server, tunes the scripts, adds the service
// worker, then compresses each file once for all visitors.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { finishAppPage } from './appPage.mjs';
import { bundlePages } from './bundlePages.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';
import { tuneScript } from './tuneScript.mjs';

const FOLDER = 'dist';
const APP_SCRIPT = /(index|parts)-\w+\.js$/;
const COMPRESSIBLE = /\.(js|css|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function forFilesLike(pattern, work) {
  const files = (await readdir(FOLDER, { recursive: true })).filter((file) => pattern.test(file));
  await Promise.all(files.map((file) => work(join(FOLDER, file))));
}

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [ending, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${ending}`, await compress(bytes));
  }
}

await bundlePages('dist-pages');
await finishAppPage(FOLDER);
await forFilesLike(APP_SCRIPT, tuneScript);
await writeServiceWorker(FOLDER);
await forFilesLike(COMPRESSIBLE, precompress);
