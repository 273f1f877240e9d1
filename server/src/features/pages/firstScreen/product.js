import { BAR_HEIGHT, radius, space, TOUCH_SIZE } from '@lukluk/domain/branding/tokens';
import { galleryMeasures, PRODUCT_PAGE } from '@lukluk/domain/catalog/layout';
import { stockBadge } from '@lukluk/domain/catalog/wording';
import { priceAt } from '@lukluk/domain/deals/prices';
import { shopPath } from '@lukluk/domain/sharing/links';
import { inLanguage, nameIn } from '@lukluk/domain/text/languages';
import { stringsIn } from '../../../plumbing/strings.js';
import { css, html } from '../html.js';
import { drawFrame, WIDE } from './frame.js';
import { badge, dealTag, prices, productPicture, shopLogo } from './parts.js';

export function drawProduct({ now, shop, product }, language) {
  const name = nameIn(language, product);
  const price = priceAt(product, shop, now);
  const content = html`
    <header class="brand-band">
      <div class="content">
        <a class="shop-link row strong" href="${shopPath(shop)}">
          <span class="wide-only">${shopLogo(shop, PRODUCT_PAGE.barLogo)}</span>
          ${shop.name}
        </a>
      </div>
    </header>
    <div class="product content">
      ${productPicture(product, name, 'screen')}
      <div class="summary">
        <h1 class="title">${name}</h1>
        ${prices(price, { shop, language, variant: 'display' })}
        <div class="facts row">
          ${dealTag(price, language)} ${badge(stockBadge(language, product.stock))}
          <span class="small muted"
            >${product.sku && stringsIn(language, 'storefront')('product.sku', { sku: product.sku })}</span
          >
        </div>
        <p class="description">${inLanguage(language, product.descEn, product.descFr)}</p>
      </div>
    </div>
  `;
  return drawFrame(shop, stylesFor(galleryMeasures(product)), content);
}

const stylesFor = ({ wideShare, ratio, maxHeight }) => css`
  .shop-link {
    min-height: ${BAR_HEIGHT}px;
    margin-left: ${TOUCH_SIZE + space.sm}px;
  }
  .product {
    display: grid;
    align-items: start;
    gap: ${space.lg}px;
    padding-block: ${space.lg}px;
  }
  .product > .picture {
    width: 100%;
    aspect-ratio: 1 / ${ratio};
    max-height: ${maxHeight}px;
    border-radius: ${radius.lg}px;
  }
  .summary {
    display: grid;
    gap: ${space.sm}px;
  }
  .facts {
    flex-wrap: wrap;
  }
  .before-vat {
    width: 100%;
  }
  .description {
    padding-top: ${space.sm}px;
    white-space: pre-wrap;
  }
  @media ${WIDE} {
    .product {
      grid-template-columns: ${100 * wideShare}% 1fr;
      gap: ${space.xxl}px;
      padding-block: ${space.xl}px;
    }
    .product > .picture {
      max-height: none;
    }
  }
`;
