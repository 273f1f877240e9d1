import { notFound } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/deals/papers/endpoints';
import { shopDate } from '@lukluk/domain/time/shopTime';
import QuickLRU from 'quick-lru';
import { route } from '../../../plumbing/http/route.js';
import { stringsIn } from '../../../plumbing/strings.js';
import { requireListedShop } from '../../catalog/shops.js';
import { documentHandler, drawInTurn } from '../../documents/drawing.js';
import { findSharedDeal } from '../liveDeals.js';
import { findCountedDeal, fingerprintOf, readAnnouncement, readSubject } from './subject.js';

const module = import.meta.resolve('./tasks.js');

// All visitors take one turn between them, so that no crowd has more than one thread.
const VISITORS = { user: { id: 'visitors' } };

function fileOf(paper, subject) {
  const { shop, deal, language } = subject;
  const ending = stringsIn(language, 'dealPapers')(`files.${paper}`);
  const name = `${shop.slug}-${shopDate(deal.startsAt, shop.timezone)}-${ending}`;
  return { name, input: subject };
}

function forManagers(services, paper) {
  async function read({ params, query, user, now }) {
    await requireListedShop(services.db, params.businessId, now);
    const deal = await findCountedDeal(services.db, params);
    if (!deal) throw notFound('deal');
    const language = query.language ?? user.language;
    return fileOf(paper, await readSubject(services, deal, { paper, language, now }));
  }
  return documentHandler(services, { module, task: paper, read });
}

/**
 * Each visit reads the deal anew, with the one of `readers` for its phase. A drawing is kept under
 * the fingerprint of what it shows, so a crowd shares one, and a change is seen at once.
 */
function forShoppers(services, paper, { readers, kept, isDownload }) {
  const drawings = new QuickLRU({ maxSize: kept });

  function drawOnce(subject) {
    const key = fingerprintOf(subject);
    if (!drawings.has(key)) {
      const read = () => fileOf(paper, subject);
      const drawing = drawInTurn(services.workers, { module, task: paper, read }, VISITORS);
      drawings.set(key, drawing);
      drawing.catch(() => drawings.delete(key));
    }
    return drawings.get(key);
  }

  return async ({ params, query: { language }, now, response }) => {
    const deal = await findSharedDeal(services.db, params.dealId, now);
    const read = readers[deal?.phase];
    if (!read) throw notFound('deal');
    const { name, bytes } = await drawOnce(await read(services, deal, { paper, language, now }));
    (isDownload ? response.attachment(name) : response.type(name)).send(bytes);
  };
}

export const dealPaperRoutes = (services) => [
  route(endpoints.getOwnFlyer, forManagers(services, 'flyer')),
  route(endpoints.getOwnPicture, forManagers(services, 'picture')),
  route(endpoints.getOwnTickets, forManagers(services, 'tickets')),
  route(
    endpoints.getDealFlyer,
    forShoppers(services, 'flyer', { readers: { live: readSubject }, kept: 10, isDownload: true }),
  ),
  route(
    endpoints.getDealPicture,
    forShoppers(services, 'picture', {
      readers: { live: readSubject, scheduled: readAnnouncement },
      kept: 50,
    }),
  ),
];
