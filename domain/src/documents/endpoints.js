import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { documentEndpoint } from './documentEndpoint.js';

// Its `path` is null while there is no link.
const link = { access: 'user', reply: z.object({ path: z.string().nullable() }) };

/** The PDF of what is at `path`, and its shopper's read-only link. */
const documentAt = (path) => ({
  getPdf: documentEndpoint(`GET ${path}/pdf`, { access: 'user' }),
  getLink: endpoint(`GET ${path}/link`, link),
  makeLink: endpoint(`PUT ${path}/link`, link),
  withdrawLink: endpoint(`DELETE ${path}/link`, link),
});

export const quotationDocument = documentAt('/quote-requests/:requestId');

export const comparisonDocument = documentAt('/comparisons/:comparisonId');

export const getSharedPdf = endpoint('GET /shared/:token/pdf', { access: 'public' });

export const getDownload = endpoint('GET /downloads/:token/:name', { access: 'public' });
