import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { oneOf } from '../catalog/filters.js';
import { LANGUAGES } from '../text/languages.js';
import { importOptions, importReportShape } from './schemas.js';

/** Multipart `file`: a price list, as CSV or .xlsx. */
export const importProducts = endpoint('POST /businesses/:businessId/imports', {
  access: 'importProducts',
  creates: true,
  query: importOptions,
  reply: importReportShape,
});

/** Replies with a CSV file. `language` is that of its headings. */
export const exportProducts = endpoint('GET /businesses/:businessId/export', {
  access: 'importProducts',
  query: z.object({ language: oneOf(LANGUAGES) }),
});
