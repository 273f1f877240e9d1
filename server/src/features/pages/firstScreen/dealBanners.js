import { radius, space } from '@lukluk/domain/branding/tokens';
import { TILE_GAP } from '@lukluk/domain/catalog/layout';
import { bannersInView, bannerSpan, DEAL_BANNER, SMALL_BANNER } from '@lukluk/domain/deals/banner';
import { endsText, kindText, titleIn } from '@lukluk/domain/deals/wording';
import { css, html } from '../html.js';
import { WIDE } from './frame.js';
import { badge, picture } from './parts.js';

function dealBanner(deal, { language, now }) {
  const label = endsText(deal, { language, timezone: deal.shop.timezone, now });
  return html`
    <a class="deal" href="/deals/${deal.id}">
      <div>
        <p class="caption">${kindText(language, deal)}</p>
        <p class="price two-lines">${titleIn(language, deal)}</p>
        ${badge({ label, tone: 'onDeal' })}
      </div>
      ${deal.imageUrl ? picture(deal.imageUrl, 'card') : html`<span class="picture"></span>`}
    </a>
  `;
}

export function dealBanners(deals, reader) {
  if (deals.length === 0) return undefined;
  const widthIf = (isWide) => {
    const { share, inset } = bannerSpan(deals.length, isWide);
    return `calc(${100 * share}% - ${inset}px)`;
  };
  return html`
    <div class="deals" style="--narrow:${widthIf(false)};--wide:${widthIf(true)}">
      ${deals.slice(0, bannersInView(true)).map((deal) => dealBanner(deal, reader))}
    </div>
  `;
}

export const dealBannerStyles = css`
  .deals {
    display: flex;
    gap: ${TILE_GAP}px;
    margin: 0 -${space.lg}px ${space.md}px;
    padding: 0 ${space.lg}px;
    overflow: hidden;
  }
  .frame .deal {
    display: flex;
    flex: none;
    gap: ${space.xs}px;
    width: var(--narrow);
    height: ${DEAL_BANNER.height}px;
    padding: ${space.lg}px;
    padding-right: ${space.md}px;
    color: var(--onDeal);
    background: linear-gradient(135deg, var(--dealGradient));
    border-radius: ${radius.lg}px;
  }
  .deal > div {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: start;
    justify-content: space-between;
    min-width: 0;
  }
  .frame .deal .price {
    font-size: ${DEAL_BANNER.titleSize}px;
    line-height: ${DEAL_BANNER.titleLine}px;
  }
  .frame .deal .picture {
    width: ${DEAL_BANNER.art}px;
    height: ${DEAL_BANNER.art}px;
    background: none;
    border-radius: ${radius.md}px;
  }
  @media (max-width: ${SMALL_BANNER.maxWindow}px) {
    .frame .deal .price {
      font-size: ${SMALL_BANNER.titleSize}px;
    }
    .frame .deal .picture {
      align-self: center;
      width: ${SMALL_BANNER.art}px;
      height: ${SMALL_BANNER.art}px;
    }
  }
  @media ${WIDE} {
    .frame .deal {
      width: var(--wide);
    }
  }
`;
