import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { oneOf } from '../../catalog/filters.js';
import { documentEndpoint } from '../../documents/documentEndpoint.js';
import { LANGUAGES } from '../../text/languages.js';

const forManagers = (paper) =>
  documentEndpoint(`GET /businesses/:businessId/deals/:dealId/${paper}`, { access: 'viewDeals' });

export const getOwnFlyer = forManagers('flyer');
export const getOwnPicture = forManagers('picture');
export const getOwnTickets = forManagers('tickets');

const forShoppers = (paper) =>
  endpoint(`GET /deals/:dealId/${paper}`, {
    access: 'public',
    query: z.object({ language: oneOf(LANGUAGES) }),
  });

/** Of a live deal. */
export const getDealFlyer = forShoppers('flyer');

/** Of a live deal, or with only the title and start of an announced one. */
export const getDealPicture = forShoppers('picture');
