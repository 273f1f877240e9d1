// What someone who was sent a link gets, with no account: a page, and its PDF.
import { notFound } from '@lukluk/domain/api/problem';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { drawInTurn } from './drawing.js';
import { paperDrawing } from './kinds.js';
import { findShared } from './links.js';
import { noticePage } from './page/frame.js';
import { keepUnlisted } from './tokens.js';

export const VISITS_PER_SHOPPER = { name: 'shared documents', times: 300, perSeconds: 3600 };

const languageOf = (request) =>
  LANGUAGES.find((language) => language === request.query.language) ??
  (request.acceptsLanguages(LANGUAGES) || LANGUAGES[0]);

/** Draws what a link shares, as a 'page' or a 'pdf'. Its visitors use the shopper's turn. */
export async function drawShared(services, task, { params: { token }, request, response, now }) {
  const { db, rateLimits, workers } = services;
  keepUnlisted(response);
  const shared = await findShared(db, token);
  if (!shared) throw notFound('link');
  const user = { id: shared.shopperId };
  await rateLimits.spend(VISITS_PER_SHOPPER, user.id);
  const asked = { ...shared, token, language: languageOf(request) };
  return drawInTurn(
    workers,
    paperDrawing(services, task, () => asked),
    { user, response, now },
  );
}

/** The Express handler of a link's page. Whatever goes wrong, the visitor gets words to read. */
export const serveSharedPage = (services) => async (request, response) => {
  const call = { params: request.params, request, response, now: services.clock.now() };
  try {
    const { bytes } = await drawShared(services, 'page', call);
    response.type('html').send(bytes);
  } catch (error) {
    const { status = 503 } = error;
    if (status >= 500) services.logger.error({ err: error }, 'shared page not drawn');
    response.status(status).send(noticePage(languageOf(request), status === 404 ? 'gone' : 'busy'));
  }
};
