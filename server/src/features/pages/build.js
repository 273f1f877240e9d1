import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import expressStaticGzip from 'express-static-gzip';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setCaching(response, path) {
  const neverChanges = CONTENT_HASH.test(basename(path));
  response.setHeader(
    'cache-control',
    neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the web build, from the compressed copies that the build wrote beside each file. */
export const buildFiles = (webDir) =>
  expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { index: false, redirect: false, setHeaders: setCaching },
  });

/** The page that starts the app, or null if the app has not been built. */
export const readAppPage = (webDir) =>
  readFile(join(webDir, 'index.html'), 'utf8').catch((error) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
