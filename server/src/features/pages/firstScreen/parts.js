import { paletteFor } from '@lukluk/domain/branding/palette';
import { TONES } from '@lukluk/domain/branding/tones';
import { logoMeasures } from '@lukluk/domain/catalog/layout';
import { dealTagText, initialsOf } from '@lukluk/domain/catalog/wording';
import { pictureUrlAt } from '@lukluk/domain/media/pictures';
import { formatVatu } from '@lukluk/domain/money/format';
import { addsVat } from '@lukluk/domain/money/vat';
import { stringsIn } from '../../../plumbing/strings.js';
import { html } from '../html.js';

export function badge({ label, tone }) {
  const { ground, text } = TONES[tone];
  const style = `color:var(--${text});background:var(--${ground})`;
  return html`<span class="badge caption" style="${style}">${label}</span>`;
}

export const dealTag = (price, language) =>
  price.deal && badge({ label: dealTagText(language, price), tone: 'deal' });

export const picture = (url, size, className, style) =>
  html`<img
    class="picture ${className}"
    style="${style}"
    src="${pictureUrlAt(url, size)}"
    alt=""
    loading="lazy"
  />`;

export function shopLogo(shop, size) {
  const { borderRadius, fontSize } = logoMeasures(size);
  const box = `flex:none;width:${size}px;height:${size}px;border-radius:${borderRadius}px;background:var(--white)`;
  if (shop.logoUrl) return picture(shop.logoUrl, 'thumb', '', `${box};object-fit:contain`);
  const style = `${box};font-size:${fontSize}px;color:${paletteFor(shop).brandText}`;
  return html`<span class="picture price" style="${style}" aria-hidden="true"
    >${initialsOf(shop.name)}</span
  >`;
}

export function productPicture({ imageUrls: [url] }, name, size) {
  if (url) return picture(url, size);
  const style = 'color:var(--accentText);background:var(--accentSoft)';
  return html`<span class="picture display" style="${style}" aria-hidden="true"
    >${initialsOf(name)}</span
  >`;
}

export function prices(price, { shop, language, variant = 'price' }) {
  const isReduced = price.dealPriceVt !== null;
  const beforeVat = stringsIn(language, 'storefront')('plusVat', { price: price.unitPriceVt });
  return html`
    <p class="prices">
      <b class="${variant}" style="${isReduced && 'color:var(--dealText)'}"
        >${formatVatu(price.payableVt)}</b
      >
      ${isReduced && html`<s class="small muted">${formatVatu(price.regularPayableVt)}</s>`}
      ${addsVat(shop) && html`<span class="before-vat small muted">${beforeVat}</span>`}
    </p>
  `;
}
