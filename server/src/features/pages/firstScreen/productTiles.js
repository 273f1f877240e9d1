import { radius, space } from '@lukluk/domain/branding/tokens';
import {
  cardTextHeight,
  PRODUCT_CARD,
  PRODUCT_LINE,
  TILE_GAP,
} from '@lukluk/domain/catalog/layout';
import { stockBadge } from '@lukluk/domain/catalog/wording';
import { priceAt } from '@lukluk/domain/deals/prices';
import { addsVat } from '@lukluk/domain/money/vat';
import { nameIn } from '@lukluk/domain/text/languages';
import { css, html } from '../html.js';
import { badge, dealTag, prices, productPicture } from './parts.js';

function card({ product, name, price, language }) {
  const soldOut = product.stock === 0 && badge({ ...stockBadge(language, 0), tone: 'plain' });
  return html`
    ${productPicture(product, name, 'card')}
    <div class="words">
      <p class="label two-lines">${name}</p>
      ${prices(price, { shop: product.shop, language })}
    </div>
    <div class="tags">${dealTag(price, language)} ${soldOut}</div>
  `;
}

const line = ({ product, name, price, language }) => html`
  <div class="words">
    <p class="label two-lines">${name}</p>
    ${prices(price, { shop: product.shop, language })}
  </div>
  ${product.imageUrls.length > 0 && productPicture(product, name, 'thumb')}
  <div class="tags">
    ${dealTag(price, language)} ${product.stock === 0 && badge(stockBadge(language, 0))}
  </div>
`;

// As many as fill a window. More pictures would only hold the script up.
const LAYOUTS = {
  grid: { draw: card, narrow: 4, wide: 15 },
  list: { draw: line, narrow: 8, wide: 18 },
};

export function productTiles(shop, products, { language, now }) {
  const { draw, narrow, wide } = LAYOUTS[shop.layout];
  const tiles = products.slice(0, wide).map((product, index) => {
    const price = priceAt(product, shop, now);
    const states = [price.deal && 'on-deal', product.stock === 0 && 'sold-out'].filter(Boolean);
    return html`
      <div class="${index >= narrow && 'wide-only'}">
        <a class="tile ${states.join(' ')}" href="/products/${product.id}">
          ${draw({ product, name: nameIn(language, product), price, language })}
        </a>
      </div>
    `;
  });
  const style = `--words-height:${cardTextHeight(addsVat(shop))}px`;
  return html`<div class="tiles ${shop.layout}" style="${style}">${tiles}</div>`;
}

/** What `columnsIn` works out, left to the browser, since the server does not know the width. */
const columns = ({ minWidth, minColumns }) =>
  `repeat(auto-fill, minmax(min(${minWidth}px, ${100 / minColumns}% - ${TILE_GAP}px), 1fr))`;

export const productTileStyles = css`
  .tiles {
    display: grid;
    gap: ${TILE_GAP}px;
    padding-bottom: ${TILE_GAP}px;
  }
  .tile {
    position: relative;
    display: flex;
    background: var(--card);
    border: 1px solid var(--line);
  }
  .on-deal {
    border-color: var(--deal);
    box-shadow: 0 0 0 1px var(--deal);
  }
  .sold-out img {
    opacity: 0.5;
  }
  .words {
    flex: 1 0 auto;
  }
  .grid {
    grid-template-columns: ${columns(PRODUCT_CARD)};
  }
  .grid > * {
    position: relative;
    padding-top: calc(${100 * PRODUCT_CARD.pictureRatio}% + var(--words-height));
  }
  .grid .tile {
    position: absolute;
    inset: 0;
    overflow: hidden;
    flex-direction: column;
    border-radius: ${radius.lg}px;
  }
  .grid .picture {
    flex: 0 1 100%;
    width: 100%;
    min-height: 0;
  }
  .grid .words {
    display: grid;
    align-content: space-between;
    min-height: var(--words-height);
    padding: 10px ${space.xs}px 10px ${space.md}px;
  }
  .grid .before-vat {
    width: 100%;
  }
  .tags {
    position: absolute;
    display: flex;
    align-items: start;
    gap: ${space.xs}px;
  }
  .grid .tags {
    top: 10px;
    left: 10px;
    flex-direction: column;
  }
  .list .tags {
    top: -10px;
    right: ${PRODUCT_LINE.roomForAdd}px;
  }
  .list {
    grid-template-columns: ${columns(PRODUCT_LINE)};
  }
  .list .tile {
    height: ${PRODUCT_LINE.height}px;
    align-items: center;
    gap: ${space.sm}px;
    padding: 0 ${PRODUCT_LINE.roomForAdd}px 0 ${space.lg}px;
    border-radius: ${radius.md}px;
  }
  .list .words {
    flex: 1;
  }
  .list .picture {
    width: ${PRODUCT_LINE.picture}px;
    height: ${PRODUCT_LINE.picture}px;
    border-radius: ${radius.sm}px;
  }
`;
