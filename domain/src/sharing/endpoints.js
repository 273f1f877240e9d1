import { endpoint } from '../api/endpoint.js';
import { documentEndpoint } from '../documents/documentEndpoint.js';

/** A PNG. It holds nothing but a public address, and an <img> cannot send a token. */
export const getShopQrCode = endpoint('GET /shops/:idOrSlug/qr-code', { access: 'public' });

/** An A4 PDF of the QR code, in the shop's colours. */
export const getShopPoster = documentEndpoint('GET /businesses/:businessId/poster', {
  access: 'viewBusiness',
});
