import { radius, space, TOUCH_SIZE } from '@lukluk/domain/branding/tokens';
import { leadsWithDeals } from '@lukluk/domain/catalog/browsing';
import { SIDEBAR_WIDTH } from '@lukluk/domain/catalog/layout';
import { stringsIn } from '../../../plumbing/strings.js';
import { css, html } from '../html.js';
import { breadcrumb, categoryChips, categoryStyles, categoryTree } from './categories.js';
import { dealBanners, dealBannerStyles } from './dealBanners.js';
import { drawFrame, WIDE } from './frame.js';
import { productTiles, productTileStyles } from './productTiles.js';
import { shopHeader, shopHeaderStyles } from './shopHeader.js';

export function drawCatalog({ now, shop, catalog }, language) {
  const { filters, categories, products, deals } = catalog;
  const reader = { language, now };
  const browsing = { categories: categories.items, categoryId: filters.category, language };
  // The search box is only a picture of one: what was typed into it would be lost on taking over.
  const content = html`
    ${shopHeader(shop, reader)}
    <div class="catalog content">
      <div>
        <p class="search row muted">
          ${filters.q ?? stringsIn(language, 'storefront')('shop.search')}
        </p>
        <div class="wide-only">${categoryTree(browsing)}</div>
      </div>
      <div>
        ${leadsWithDeals(filters) && dealBanners(deals.items, reader)} ${breadcrumb(browsing)}
        ${categoryChips(browsing)}
        <div class="room-for-filters"></div>
        ${productTiles(shop, products.items, reader)}
      </div>
    </div>
  `;
  return drawFrame(
    shop,
    [styles, shopHeaderStyles, dealBannerStyles, categoryStyles, productTileStyles],
    content,
  );
}

const styles = css`
  .frame .search {
    height: 48px;
    margin: ${space.md}px 0;
    padding-left: 40px;
    overflow: hidden;
    font-size: 16px;
    white-space: nowrap;
    background: var(--card);
    border: 1px solid var(--line);
    border-radius: ${radius.md}px;
  }
  .room-for-filters {
    height: ${TOUCH_SIZE + space.xs}px;
  }
  @media ${WIDE} {
    .catalog {
      display: grid;
      grid-template-columns: ${SIDEBAR_WIDTH}px 1fr;
      gap: ${space.xl}px;
      padding-top: ${space.lg}px;
    }
    .frame .search {
      margin-top: 0;
    }
  }
`;
