import { notFound } from '@lukluk/domain/api/problem';
import { getQuotationPdf } from '@lukluk/domain/documents/endpoints';
import { route } from '../http/route.js';
import { readRequestAs } from '../quotes/readers.js';
import { sendPdf } from './pdf.js';
import { quotationPdf } from './quotationPdf.js';

export const documentRoutes = ({ db }) => [
  route(getQuotationPdf, async ({ params, query, user, now, response }) => {
    const request = await readRequestAs(db, { userId: user.id, ...params }, now);
    if (!request.quotation) throw notFound('quotation');
    const pdf = quotationPdf(request, { language: query.language ?? user.language });
    await sendPdf(response, `${request.reference}-${request.shop.slug}`, pdf);
  }),
];
