import { priceAt } from '@lukluk/domain/deals/prices';
import { productPath, shopPath } from '@lukluk/domain/sharing/links';
import { inLanguage, nameIn } from '@lukluk/domain/text/languages';

/** A product and its offer in schema.org's terms, which search engines read. */
export function productData(product, { language, now, publicUrl }) {
  const { shop } = product;
  const { payableVt, dealPriceVt, deal } = priceAt(product, shop, now);
  return {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: nameIn(language, product),
    description: inLanguage(language, product.descEn, product.descFr) || undefined,
    sku: product.sku ?? undefined,
    image: product.imageUrls.map((url) => publicUrl + url),
    offers:
      payableVt === null
        ? undefined
        : {
            '@type': 'Offer',
            url: publicUrl + productPath(product),
            price: payableVt,
            priceCurrency: 'VUV',
            priceValidUntil: dealPriceVt === null ? undefined : deal.endsAt,
            availability: `https://schema.org/${product.stock === 0 ? 'OutOfStock' : 'InStock'}`,
            seller: { '@type': 'Organization', name: shop.name, url: publicUrl + shopPath(shop) },
          },
  };
}
