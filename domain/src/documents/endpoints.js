import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { LANGUAGES } from '../text/languages.js';

const pdf = { access: 'user', query: z.object({ language: z.enum(LANGUAGES).optional() }) };

export const getQuotationPdf = endpoint('GET /quote-requests/:requestId/pdf', pdf);

export const getComparisonPdf = endpoint('GET /comparisons/:comparisonId/pdf', pdf);
