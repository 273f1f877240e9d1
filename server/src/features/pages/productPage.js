import { getProduct, getShop } from '@lukluk/domain/catalog/endpoints';
import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { inLanguage, nameIn } from '@lukluk/domain/text/languages';
import { isId } from '@lukluk/domain/validation/fields';
import { findListedProduct } from '../catalog/products.js';
import { findListedShop } from '../catalog/shops.js';
import { drawProduct } from './firstScreen/product.js';

export async function readProductPage({ db }, { params: { productId }, language, now }) {
  const product = isId(productId) && (await findListedProduct(db, productId, now));
  const shop = product && (await findListedShop(db, product.businessId, now));
  if (!shop) return undefined;

  const data = { now, shop: getShop.reply.parse(shop), product: getProduct.reply.parse(product) };
  const description = inLanguage(language, product.descEn, product.descFr);
  return {
    title: nameIn(language, product),
    description: dotted(formatVatu(product.payableVt), shop.name, description),
    path: `/products/${product.id}`,
    pictureUrl: product.imageUrls[0] ?? shop.logoUrl,
    drawing: drawProduct(data, language),
    data,
  };
}
