// What a chat or a search engine shows of a page. Each reader takes the API's `call`, so it tells no
// more than the API does, and is refused in the same way for what is not listed.
import { pathOf } from '@lukluk/domain/api/endpoint';
import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { getProduct, getShop } from '@lukluk/domain/catalog/endpoints';
import { dotted, priceText } from '@lukluk/domain/catalog/wording';
import { getDeal } from '@lukluk/domain/deals/endpoints';
import { getDealPicture } from '@lukluk/domain/deals/papers/endpoints';
import { BEST_FEW } from '@lukluk/domain/deals/shapes';
import { descriptionIn, periodText, startsText, titleIn } from '@lukluk/domain/deals/wording';
import { dealPath, productPath, shopPath } from '@lukluk/domain/sharing/links';
import { inLanguage, nameIn } from '@lukluk/domain/text/languages';
import { stringsIn } from '../../plumbing/strings.js';
import { fingerprintOf } from '../deals/papers/subject.js';
import { productData } from './productData.js';

/**
 * @typedef {object} Preview
 * @property {string} [title]
 * @property {string} [description]
 * @property {string} [path] the page's own address, without filters
 * @property {string} [pictureUrl]
 * @property {object} [linkedData] schema.org's description of it
 */

export async function previewShop({ call, params: { slug } }) {
  const shop = await call(getShop, { params: { idOrSlug: slug } });
  return {
    title: shop.name,
    description: dotted(shop.tagline, shop.town),
    path: shopPath(shop),
    pictureUrl: shop.coverUrl ?? shop.logoUrl,
  };
}

export async function previewProduct({ call, params, language, now, publicUrl }) {
  const product = await call(getProduct, { params });
  const shop = await call(getShop, { params: { idOrSlug: product.shop.slug } });
  const description = inLanguage(language, product.descEn, product.descFr);
  return {
    title: nameIn(language, product),
    description: dotted(priceText(language, product.payableVt), shop.name, description),
    path: productPath(product),
    pictureUrl: photoOf(product) ?? shop.logoUrl,
    linkedData: productData(product, { language, now, publicUrl }),
  };
}

/** Chats keep a picture by its address, so the address changes with what the picture shows. */
function dealPictureUrl(deal, shop, language) {
  const version = fingerprintOf({ deal, shop }).slice(0, 12);
  return `/api${pathOf(getDealPicture, { dealId: deal.id })}?language=${language}&v=${version}`;
}

export async function previewDeal({ call, params, language, now }) {
  const deal = await call(getDeal, { params, query: { best: BEST_FEW } });
  const shop = await call(getShop, { params: { idOrSlug: deal.shop.slug } });
  const pictureUrl = deal.phase === 'ended' ? shop.logoUrl : dealPictureUrl(deal, shop, language);
  const page = { title: titleIn(language, deal), path: dealPath(deal), pictureUrl };
  const calendar = { language, timezone: shop.timezone, now };
  if (deal.phase !== 'live') {
    const when =
      deal.phase === 'ended' ? stringsIn(language, 'deals')('ended') : startsText(deal, calendar);
    return { ...page, description: dotted(when, shop.name) };
  }
  // Dates rather than "Ends Sunday", since a chat keeps a preview for good.
  const period = periodText(deal, calendar);
  return {
    ...page,
    description: dotted(shop.name, period, descriptionIn(language, deal)),
  };
}

export const previewSite = async () => ({});
