import { mendLink } from '@lukluk/domain/sharing/mendLink';
import express from 'express';
import { DatabaseUnavailable } from '../../plumbing/db/failures.js';
import { guestCalls } from '../../plumbing/http/guestCalls.js';
import { securityHeaders } from '../../plumbing/http/securityHeaders.js';
import { serveSharedPage } from '../documents/visits.js';
import { appLinks } from './appLinks.js';
import { buildFiles, readBuild } from './build.js';
import { fillPage } from './fillPage.js';
import { previewDeal, previewProduct, previewShop, previewSite } from './previews.js';
import { sitemaps } from './sitemap.js';
import { readViewer, VIEWER_HEADERS } from './viewer.js';

const NOT_BUILT = 'The API is running, but the web app is not built. Run `npm run build`.\n';

const FILE_PATH = /^[^%]+\.\w+$/;

/** Sends a link that was spoilt on its way to the address that was meant. */
function redirectSpoiltLinks({ method, path, url }, response, next) {
  const meant = mendLink(url);
  const isPage = ['GET', 'HEAD'].includes(method) && !FILE_PATH.test(path);
  return isPage && meant !== url ? response.redirect(meant) : next();
}

/** A missing script or picture must fail as one. A person who opens its address gets a page. */
function skipMissingFiles({ path, headers }, response, next) {
  const isFile = FILE_PATH.test(path) && !headers.accept?.includes('text/html');
  next(isFile ? 'router' : undefined);
}

/** Serves the web build, and the app's page at every other address, read from the API's `routes`. */
export function webApp(services, routes) {
  const { settings, clock, logger } = services;
  const { publicUrl } = settings;
  const { appPage, inlineScript, drawPage } = readBuild(settings, logger);
  const callsAt = guestCalls(routes);

  /** Whatever fails, the visitor gets the app, which explains it or shows what the device has kept. */
  async function readPage(readPreview, visit) {
    let preview;
    try {
      preview = await readPreview(visit);
      return { status: 200, preview, drawing: await drawPage(visit) };
    } catch (error) {
      if (error.status === 404) return { status: 404 };
      if (!(error instanceof DatabaseUnavailable)) logger.error({ err: error }, 'page not drawn');
      return { status: 200, preview };
    }
  }

  const servePage = (readPreview) => async (request, response) => {
    response.set('cache-control', 'no-cache').vary(VIEWER_HEADERS);
    if (!appPage) return response.status(404).type('text').send(NOT_BUILT);

    const { url: path, params } = request;
    const viewer = readViewer(request);
    const { language } = viewer;
    const now = clock.now();
    const visit = { path, params, viewer, language, now, publicUrl, call: callsAt(now) };
    const { status, ...page } = await readPage(readPreview, visit);
    return response.status(status).send(fillPage(appPage, page, { ...visit, inlineScript }));
  };

  return express
    .Router()
    .use(appLinks(settings), sitemaps(services))
    .use(redirectSpoiltLinks, buildFiles(settings.webDir), skipMissingFiles)
    .use(securityHeaders(settings, inlineScript))
    .get('/shops/:slug', servePage(previewShop))
    .get('/products/:productId', servePage(previewProduct))
    .get('/deals/:dealId', servePage(previewDeal))
    .get('/shared/:token', serveSharedPage(services))
    .get('/{*path}', servePage(previewSite));
}
