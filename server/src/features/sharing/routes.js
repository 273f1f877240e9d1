import { getShopPoster, getShopQrCode } from '@lukluk/domain/sharing/endpoints';
import { shopPath } from '@lukluk/domain/sharing/links';
import { route } from '../../plumbing/http/route.js';
import { findBusiness } from '../businesses/businesses.js';
import { requireListedShop } from '../catalog/shops.js';
import { documentHandler } from '../documents/drawing.js';
import { readLogo } from '../documents/logos.js';
import { qrCodePng } from './qrCode.js';

export function sharingRoutes(services) {
  const { db, settings } = services;
  const linkTo = (shop) => `${settings.publicUrl}${shopPath(shop)}`;

  async function readPoster({ membership }) {
    const shop = await findBusiness(db, membership);
    const link = linkTo(shop);
    const [png, logo] = await Promise.all([qrCodePng(link), readLogo(settings.mediaDir, shop)]);
    const qrCode = `data:image/png;base64,${png.toString('base64')}`;
    return { name: `${shop.slug}-poster.pdf`, input: { shop, link, qrCode, logo } };
  }

  const module = import.meta.resolve('./posterPdf.js');
  return [
    route(getShopQrCode, async ({ params, now, response }) => {
      const shop = await requireListedShop(db, params.idOrSlug, now);
      response.attachment(`${shop.slug}-qr.png`).send(await qrCodePng(linkTo(shop)));
    }),
    route(
      getShopPoster,
      documentHandler(services, { module, task: 'posterPdf', read: readPoster }),
    ),
  ];
}
