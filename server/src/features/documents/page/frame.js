// A shared document's page stands alone: it needs no script, and none of the app.
import { readFileSync } from 'node:fs';
import { paletteFor } from '@lukluk/domain/branding/palette';
import { stringsIn } from '../../../plumbing/strings.js';
import { html, trusted } from '../../pages/html.js';

const variables = (scheme) =>
  Object.entries(paletteFor(null, scheme))
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

const STYLES = `<style>
:root{${variables('light')}}
@media screen and (prefers-color-scheme:dark){:root{${variables('dark')}}}
${readFileSync(new URL('page.css', import.meta.url), 'utf8')}</style>`;

export const framed = ({ language, title, actions }, content) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          ${trusted(STYLES)}
        </head>
        <body>
          <nav>
            <a class="wordmark" href="/"><span>luk</span>luk</a>${actions}
          </nav>
          <main>${content}</main>
        </body>
      </html>`,
  );

/** `reason` is 'gone' or 'busy'. */
export function noticePage(language, reason) {
  const t = stringsIn(language, 'pdfs');
  const title = t(`page.${reason}.title`);
  return framed(
    { language, title },
    html`<article>
      <h1>${title}</h1>
      <p>${t(`page.${reason}.message`)}</p>
    </article>`,
  );
}
