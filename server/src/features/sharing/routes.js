import { getShopPoster, getShopQrCode } from '@lukluk/domain/sharing/endpoints';
import { shopPath } from '@lukluk/domain/sharing/links';
import { route } from '../../plumbing/http/route.js';
import { findBusiness } from '../businesses/businesses.js';
import { requireListedShop } from '../catalog/shops.js';
import { readLogo } from '../documents/logos.js';
import { sendPdf } from '../documents/pdf.js';
import { posterPdf } from './posterPdf.js';
import { qrCodePng } from './qrCode.js';

export function sharingRoutes({ db, settings }) {
  const linkTo = (shop) => `${settings.publicUrl}${shopPath(shop)}`;
  const qrCodeOf = (shop) => qrCodePng(linkTo(shop));

  return [
    route(getShopQrCode, async ({ params, now, response }) => {
      const shop = await requireListedShop(db, params.idOrSlug, now);
      response.attachment(`${shop.slug}-qr.png`).send(await qrCodeOf(shop));
    }),
    route(getShopPoster, async ({ membership, response }) => {
      const shop = await findBusiness(db, membership);
      const [qrCode, logo] = await Promise.all([qrCodeOf(shop), readLogo(settings.mediaDir, shop)]);
      await sendPdf(
        response,
        `${shop.slug}-poster`,
        posterPdf(shop, { link: linkTo(shop), qrCode, logo }),
      );
    }),
  ];
}
