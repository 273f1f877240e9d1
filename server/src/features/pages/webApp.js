import { mendLink } from '@lukluk/domain/sharing/mendLink';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import express from 'express';
import { DatabaseUnavailable } from '../../plumbing/db/database.js';
import { buildFiles, readAppPage } from './build.js';
import { readDealPage } from './dealPage.js';
import { fillPage } from './fillPage.js';
import { readProductPage } from './productPage.js';
import { readShopPage } from './shopPage.js';

const NOT_BUILT = 'The API is running, but the web app is not built. Run `npm run build`.\n';

const PLAIN_PAGE = {};

/** With the database down, the app can still show what the device has kept. */
function plainIfUnavailable(error) {
  if (error instanceof DatabaseUnavailable) return PLAIN_PAGE;
  throw error;
}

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

/** Serves the web build, and the app's page at every address that is not a file. */
export function webApp({ settings: { webDir, publicUrl }, db, searchIndex, clock }) {
  /** `readPage` gives what `fillPage` takes, or nothing for what is not listed. */
  const servePage = (readPage) => async (request, response) => {
    response.set('cache-control', 'no-cache').vary('Accept-Language');
    const appPage = await readAppPage(webDir);
    if (!appPage) return response.status(404).type('text').send(NOT_BUILT);

    const language = request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
    const visit = { params: request.params, query: request.query, language, now: clock.now() };
    const page = await readPage({ db, searchIndex }, visit).catch(plainIfUnavailable);
    return response
      .status(page ? 200 : 404)
      .send(fillPage(appPage, page ?? PLAIN_PAGE, { language, publicUrl }));
  };

  return express
    .Router()
    .use(redirectSpoiltLinks, buildFiles(webDir), skipMissingFiles)
    .get('/shops/:slug', servePage(readShopPage))
    .get('/products/:productId', servePage(readProductPage))
    .get('/deals/:dealId', servePage(readDealPage))
    .get(
      '/{*path}',
      servePage(async () => PLAIN_PAGE),
    );
}
