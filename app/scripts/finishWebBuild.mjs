// Runs after `expo export`: adds the service worker, then compresses each file once for all visitors.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { writeServiceWorker } from './serviceWorker.mjs';

const FOLDER = 'dist';
const COMPRESSIBLE = /\.(js|css|ttf|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [ending, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${ending}`, await compress(bytes));
  }
}

await writeServiceWorker(FOLDER);

const files = await readdir(FOLDER, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(FOLDER, file))),
);
