import { notFound } from '@lukluk/domain/api/problem';
import { getComparisonPdf, getQuotationPdf } from '@lukluk/domain/documents/endpoints';
import { route } from '../../plumbing/http/route.js';
import { readComparison } from '../comparisons/comparisons.js';
import { readRequestAs } from '../quotes/readers.js';
import { comparisonPdf } from './comparisonPdf.js';
import { readLogo } from './logos.js';
import { sendPdf } from './pdf.js';
import { quotationPdf } from './quotationPdf.js';

export const documentRoutes = ({ db, settings }) => [
  route(getQuotationPdf, async ({ params, query, user, now, response }) => {
    const request = await readRequestAs(db, { user, ...params }, now);
    if (!request.quotation) throw notFound('quotation');
    const logo = await readLogo(settings.mediaDir, request.shop);
    const pdf = quotationPdf(request, { language: query.language ?? user.language, logo });
    await sendPdf(response, `${request.reference}-${request.shop.slug}`, pdf);
  }),

  route(getComparisonPdf, async ({ params, query, user, now, response }) => {
    const comparison = await readComparison(db, { shopperId: user.id, ...params }, now);
    const language = query.language ?? user.language;
    const pdf = comparisonPdf(comparison, { language, shopperName: user.name, now });
    await sendPdf(response, `comparison-${comparison.id}`, pdf);
  }),
];
