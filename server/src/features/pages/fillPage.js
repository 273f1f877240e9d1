import { dotted } from '@lukluk/domain/catalog/wording';
import { previewUrlOf } from '@lukluk/domain/media/pictures';
import { FIRST_SCREEN_IDS } from '@lukluk/domain/pages/firstScreen';
import truncate from 'lodash/truncate.js';
import { stringsIn } from '../../plumbing/strings.js';
import { html, json, trusted } from './html.js';

const SITE_NAME = 'Lukluk';
const LONGEST_DESCRIPTION = 200;

function previewTags(
  { title, description, path, pictureUrl, linkedData },
  { language, publicUrl },
) {
  const about = description || stringsIn(language, 'pages')('description');
  const summary = truncate(about.replace(/[ \r\n]+/g, ' '), {
    length: LONGEST_DESCRIPTION,
    omission: '…',
  });
  const openGraph = {
    type: 'website',
    site_name: SITE_NAME,
    title: title ?? SITE_NAME,
    description: summary,
    url: path && publicUrl + path,
    image: pictureUrl && publicUrl + previewUrlOf(pictureUrl),
  };
  return html`
    <title>${dotted(title, SITE_NAME)}</title>
    <meta name="description" content="${summary}" />
    <meta name="twitter:card" content="${pictureUrl ? 'summary_large_image' : 'summary'}" />
    ${path && html`<link rel="canonical" href="${openGraph.url}" />`}
    ${Object.entries(openGraph).map(
      ([name, value]) => value && html`<meta property="og:${name}" content="${value}" />`,
    )}
    ${
      linkedData &&
      html`<script type="application/ld+json">
        ${json(linkedData)}
      </script>`
    }
  `;
}

function firstScreen({ markup, styles, queries }, { viewer, now, inlineScript }) {
  // The policy knows the script by its hash, so not even a space may be added to it.
  const drawn = trusted(`<script>${inlineScript}</script><style>${styles}</style>${markup}`);
  return html`
    <div
      id="${FIRST_SCREEN_IDS.drawing}"
      data-width="${viewer.width}"
      data-scheme="${viewer.scheme}"
      data-utc-offset="${viewer.utcOffset}"
    >
      ${drawn}
      <script type="application/json" id="${FIRST_SCREEN_IDS.data}">
        ${json({ now, queries })}
      </script>
    </div>
  `;
}

/** The app's page with one address's Preview and, if it has one, the `drawing` of its screen. */
export function fillPage(appPage, { preview = {}, drawing }, visit) {
  // Functions, since a "$" in a replacement string is a pattern.
  return appPage
    .replace('<html lang="en"', () => `<html lang="${visit.language}"`)
    .replace(/<title>.*?<\/title>/, () => previewTags(preview, visit))
    .replace('<div id="root">', (root) => (drawing ? firstScreen(drawing, visit) : '') + root);
}
