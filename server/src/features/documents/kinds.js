// The two things that are put on paper, and shared by link.
import { notFound } from '@lukluk/domain/api/problem';
import * as api from '@lukluk/domain/documents/endpoints';
import sql from 'sql-template-tag';
import { readUnjudged } from '../comparisons/comparisons.js';
import { readRequestAs } from '../quotes/readers.js';
import { readLogos } from './logos.js';

/**
 * @typedef {object} Kind
 * @property {object} endpoints
 * @property {string} idParam its id's name in their paths
 * @property {object} column its id's column in document_links
 * @property {object} shareable a query for the `id` and `shopper_id` of those that can be shared
 * @property {Function} read `(db, { id, user }, now)`: its `subject`, `shops` and `fileName`
 */

/** @type {Record<string, Kind>} */
export const KINDS = {
  quotation: {
    endpoints: api.quotationDocument,
    idParam: 'requestId',
    column: sql`request_id`,
    shareable: sql`select id, shopper_id from quote_requests where revision > 0`,
    async read(db, { id, user }, now) {
      const request = await readRequestAs(db, { user, requestId: id }, now);
      if (!request.quotation) throw notFound('quotation');
      const { reference, shop } = request;
      return { subject: request, shops: [shop], fileName: `${reference}-${shop.slug}.pdf` };
    },
  },
  comparison: {
    endpoints: api.comparisonDocument,
    idParam: 'comparisonId',
    column: sql`comparison_id`,
    shareable: sql`select id, shopper_id from comparisons`,
    async read(db, { id, user }, now) {
      const comparison = await readUnjudged(db, { shopperId: user.id, comparisonId: id }, now);
      const shops = comparison.requests.map(({ shop }) => shop);
      return { subject: comparison, shops, fileName: `comparison-${id}.pdf` };
    },
  },
};

/** The Drawing for one of tasks.js. `askedIn(call)` gives `{ kind, id, language, moves, token }`. */
export const paperDrawing = ({ db, settings }, task, askedIn) => ({
  module: import.meta.resolve('./tasks.js'),
  task,
  async read(call) {
    const { user, now } = call;
    const { id, ...asked } = askedIn(call);
    const { subject, shops, fileName } = await KINDS[asked.kind].read(db, { id, user }, now);
    const logos = task === 'pdf' && (await readLogos(settings.mediaDir, shops));
    return { name: fileName, input: { ...asked, subject, logos, now } };
  },
});
