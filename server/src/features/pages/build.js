import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import expressStaticGzip from 'express-static-gzip';
import { drawInThread } from './drawingThread.js';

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

const readIfBuilt = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : null);

/**
 * What `npm run build` made: the page that starts the app (null without a build), the script that a
 * drawn page carries inline, and app/pages/drawPage.js, which is loaded when it is first needed.
 */
export const readBuild = ({ webDir, pagesDir }, logger) => ({
  appPage: readIfBuilt(join(webDir, 'index.html')),
  inlineScript: readIfBuilt(join(pagesDir, 'beforeApp.js')),
  drawPage: (visit) => drawInThread(join(pagesDir, 'drawPage.cjs'), visit, logger),
});
