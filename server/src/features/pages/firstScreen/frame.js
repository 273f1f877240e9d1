// A first screen is the app's own screen redrawn in plain HTML, to be read until the script has
// run. It keeps room for the buttons and icons that only the app draws.
import { paletteFor } from '@lukluk/domain/branding/palette';
import {
  BAR_HEIGHT,
  CONTENT_WIDTHS,
  radius,
  space,
  type,
  WEB_FONT_FAMILY,
  WIDE_WINDOW,
} from '@lukluk/domain/branding/tokens';
import { FIRST_SCREEN_IDS } from '@lukluk/domain/catalog/layout';
import { css, html } from '../html.js';

export const WIDE = `(min-width: ${WIDE_WINDOW}px)`;

const colorVariables = (shop, scheme) =>
  Object.entries({ ...paletteFor(shop, scheme), lukluk: paletteFor(null, scheme).brandText })
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

const TYPE_CLASSES = Object.entries(type)
  .map(
    ([name, { fontWeight, fontSize, lineHeight, letterSpacing = 0 }]) =>
      `.${name}{font:${fontWeight} ${fontSize}px/${lineHeight}px ${WEB_FONT_FAMILY};letter-spacing:${letterSpacing}px}`,
  )
  .join('');

// The app is drawn over the frame, and removes it, and these rules with it, on taking over.
const styles = css`
  ${TYPE_CLASSES}
  .frame {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    color: var(--ink);
    background: var(--ground);
    overflow-wrap: anywhere;
  }
  .frame * {
    box-sizing: border-box;
    min-width: 0;
  }
  .frame main {
    flex: 1;
    overflow: hidden auto;
  }
  .frame a {
    color: inherit;
    text-decoration: none;
  }
  .frame h1,
  .frame p {
    margin: 0;
  }
  .bar {
    flex: 0 0 ${BAR_HEIGHT + 1}px;
    background: var(--card);
    border: solid var(--line);
    border-width: 1px 0 0;
  }
  .content {
    width: 100%;
    max-width: ${CONTENT_WIDTHS.wide + 2 * space.xl}px;
    margin: 0 auto;
    padding: 0 ${space.lg}px;
  }
  .row {
    display: flex;
    align-items: center;
    gap: ${space.sm}px;
  }
  .two-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
  }
  .muted {
    color: var(--muted);
  }
  .brand-band {
    color: var(--onBrand);
    background: linear-gradient(90deg, var(--brandGradient));
  }
  .badge {
    flex: none;
    padding: 3px 10px;
    border-radius: ${radius.md}px;
  }
  .prices {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 5px;
  }
  .picture {
    display: grid;
    place-items: center;
    object-fit: cover;
    background: var(--well);
  }
  @media not all and ${WIDE} {
    .frame .wide-only {
      display: none;
    }
  }
  @media ${WIDE} {
    .frame .narrow-only {
      display: none;
    }
    .bar {
      border-width: 0 0 1px;
    }
    .content {
      padding: 0 ${space.xl}px;
    }
  }
`;

const colorsOf = (shop) => css`
  .frame {
    ${colorVariables(shop, 'light')}
  }
  @media (prefers-color-scheme: dark) {
    .frame {
      color-scheme: dark;
      ${colorVariables(shop, 'dark')}
    }
  }
`;

export const drawFrame = (shop, ownStyles, content) => html`
  <div id="${FIRST_SCREEN_IDS.drawing}" class="frame body">
    <style>
      ${[styles, colorsOf(shop), ownStyles]}
    </style>
    <div class="bar row wide-only">
      <div class="content title">
        <a href="/">luk<span style="color: var(--lukluk)">luk</span></a>
      </div>
    </div>
    <main>${content}</main>
    <div class="bar narrow-only"></div>
  </div>
`;
