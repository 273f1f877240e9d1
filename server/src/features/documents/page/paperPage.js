// Draws a Paper (see domain/src/documents/paper.js) as a web page.
import { pathOf } from '@lukluk/domain/api/endpoint';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { getSharedPdf } from '@lukluk/domain/documents/endpoints';
import { pictureUrlAt } from '@lukluk/domain/media/pictures';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { stringsIn } from '../../../plumbing/strings.js';
import { html } from '../../pages/html.js';
import { framed } from './frame.js';

const phrasesOf = ({ phrases }) =>
  phrases.map(({ text, look }) => html`<p class="${look}">${text}</p>`);

/** On a phone, a row of several figures folds under its name, and each figure gets its label. */
function table({ title, columns, head, rows, isDense }) {
  const classOf = (index) => (columns[index].isFigure ? 'figure' : 'words');
  const heading = (cell, index) => html`<th class="${classOf(index)}">${phrasesOf(cell)}</th>`;
  const labelOf = (index) => html`data-label="${head[index].phrases[0].text}"`;
  const data = (cell, index) =>
    html`<td class="${classOf(index)} ${cell.isLit && 'lit'}" ${labelOf(index)}>
      ${phrasesOf(cell)}
    </td>`;
  return html`<div
    class="${isDense && 'dense'} ${columns.length > 2 && 'folding'}"
    role="group"
    aria-label="${title}"
    tabindex="0"
  >
    <table>
      <thead>
        <tr>
          ${head.map(heading)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map(data)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

const fact = ({ label, text }) =>
  html`<div>
    <h2>${label}</h2>
    <p>${text}</p>
  </div>`;

const breakdown = ({ title, rows }) =>
  html`<div>
    ${title && html`<h2>${title}</h2>`}
    <dl>
      ${rows.map(
        ({ label, figure }) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${figure}</dd>
          </div>`,
      )}
    </dl>
  </div>`;

const BLOCKS = {
  facts: ({ facts }) => html`<div class="facts">${facts.map(fact)}</div>`,
  callout: ({ title, lines }) =>
    html`<div class="callout">
      <h2>${title}</h2>
      ${lines.map((line) => html`<p>${line}</p>`)}
    </div>`,
  table,
  totals: ({ breakdowns }) => html`<div class="totals">${breakdowns.map(breakdown)}</div>`,
  // Only paper is signed.
  signatures: () => null,
};

function letterhead({ shop, contact }) {
  const { brand, onBrand } = paletteFor(shop);
  return html`<header style="background:${brand};color:${onBrand}">
    ${shop.logoUrl && html`<img src="${pictureUrlAt(shop.logoUrl, 'thumb')}" alt="" />`}
    <div>
      <p class="shop">${shop.name}</p>
      <p>${contact}</p>
    </div>
  </header>`;
}

const article = (part) =>
  html`<article>
    ${part.shop && letterhead(part)}
    <div>
      <h1>${part.title}</h1>
      <p class="muted">${part.subtitle}</p>
    </div>
    ${part.blocks.map((block) => BLOCKS[block.kind](block))}
  </article>`;

export function paperPage({ language, parts }, token) {
  const t = stringsIn(language, 'pdfs');
  const other = LANGUAGES.find((code) => code !== language);
  const pdfPath = `/api${pathOf(getSharedPdf, { token })}?language=${language}`;
  const actions = html` <a href="?language=${other}" lang="${other}"
      >${stringsIn(other, 'pdfs')('page.language')}</a
    >
    <a class="button" href="${pdfPath}">${t('page.save')}</a>`;
  return framed(
    { language, title: parts[0].title, actions },
    html`<p class="muted about">${t('page.about')}</p>
      ${parts.map(article)}`,
  );
}
