import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { id } from '../validation/fields.js';
import { documentEndpoint, documentQuery } from './documentEndpoint.js';

const moves = z
  .string()
  .transform((ids) => ids.split(','))
  .pipe(z.array(id));

// Its `path` is null while there is no link.
const link = { access: 'user', reply: z.object({ path: z.string().nullable() }) };

/** The PDF of what is at `path`, and its shopper's read-only link. */
const documentAt = (path, query = documentQuery) => ({
  getPdf: documentEndpoint(`GET ${path}/pdf`, { access: 'user', query }),
  getLink: endpoint(`GET ${path}/link`, link),
  makeLink: endpoint(`PUT ${path}/link`, link),
  withdrawLink: endpoint(`DELETE ${path}/link`, link),
});

export const quotationDocument = documentAt('/quote-requests/:requestId');

export const comparisonDocument = documentAt(
  '/comparisons/:comparisonId',
  documentQuery.extend({ moves: moves.optional() }),
);

export const getSharedPdf = endpoint('GET /shared/:token/pdf', { access: 'public' });

export const getDownload = endpoint('GET /downloads/:token/:name', { access: 'public' });
