import { space, TOUCH_SIZE } from '@lukluk/domain/branding/tokens';
import { SHOP_HEADER } from '@lukluk/domain/catalog/layout';
import { dotted, hoursLines, openBadge } from '@lukluk/domain/catalog/wording';
import { openingStatus } from '@lukluk/domain/time/openingHours';
import { css, html } from '../html.js';
import { badge, picture, shopLogo } from './parts.js';

const { narrow, wide } = SHOP_HEADER;

function shopName({ name, tagline, town }, nameVariant, aboutVariant) {
  return html`
    <h1 class="${nameVariant}">${name}</h1>
    <p class="${aboutVariant} two-lines">${dotted(tagline, town)}</p>
  `;
}

function shopHours(shop, { language, now }) {
  const status = openingStatus(shop, now);
  const [headline, detail] = hoursLines(language, status);
  return html`
    <div class="hours row">
      ${badge(openBadge(language, status))}
      <div>
        <p class="label">${headline}</p>
        <p class="small">${detail}</p>
      </div>
    </div>
  `;
}

export function shopHeader(shop, reader) {
  const hours = shopHours(shop, reader);
  const cover = shop.coverUrl && picture(shop.coverUrl, 'screen', 'cover');
  return html`
    <header class="narrow-header narrow-only brand-band">
      ${cover || html`<div class="room-for-buttons"></div>`}
      <div class="identity">
        <div class="row">
          ${shopLogo(shop, narrow.logo)}
          <div>${shopName(shop, 'title', 'small')}</div>
        </div>
        ${hours}
      </div>
    </header>
    <header class="wide-header wide-only brand-band ${cover && 'has-cover'}">
      ${cover}
      <div class="content row">
        <div class="identity row">
          ${shopLogo(shop, wide.logo)}
          <div>${shopName(shop, 'display', 'body')} ${hours}</div>
        </div>
      </div>
    </header>
  `;
}

export const shopHeaderStyles = css`
  .hours {
    min-height: ${TOUCH_SIZE}px;
  }
  .room-for-buttons {
    height: ${space.sm + TOUCH_SIZE}px;
  }
  .narrow-header .cover {
    width: 100%;
    height: ${narrow.cover}px;
    margin-bottom: ${space.sm}px;
  }
  .narrow-header .identity {
    padding: ${space.sm}px ${space.lg}px ${space.xs}px;
  }
  .narrow-header .identity > :first-child {
    gap: ${space.md}px;
    margin-bottom: ${space.xxs}px;
  }
  .wide-header {
    position: relative;
    display: flex;
    min-height: ${wide.height}px;
  }
  .wide-header .identity {
    gap: ${space.lg}px;
  }
  .wide-header .identity > div {
    padding: ${space.lg}px 0 ${space.sm}px;
  }
  .has-cover {
    min-height: ${wide.heightWithCover}px;
    background: var(--brand);
  }
  .has-cover .identity {
    max-width: ${100 * (1 - wide.coverShare)}%;
  }
  .has-cover .cover {
    position: absolute;
    right: 0;
    width: ${100 * wide.coverShare}%;
    height: 100%;
    -webkit-mask-image: linear-gradient(90deg, transparent, black ${100 * wide.fadeShare}%);
  }
`;
