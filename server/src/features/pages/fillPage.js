import { FIRST_SCREEN_IDS } from '@lukluk/domain/catalog/layout';
import { dotted } from '@lukluk/domain/catalog/wording';
import { previewUrlOf } from '@lukluk/domain/media/pictures';
import truncate from 'lodash/truncate.js';
import { stringsIn } from '../../plumbing/strings.js';
import { html, jsonBlock } from './html.js';

const SITE_NAME = 'Lukluk';
const LONGEST_DESCRIPTION = 200;

function previewTags({ title, description, path, pictureUrl }, { language, publicUrl }) {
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
  `;
}

/**
 * The app's page with one address's title and link preview and, if it has one, its first screen:
 * a `drawing`, and the `data` that it was drawn from.
 */
export function fillPage(appPage, { drawing, data, ...preview }, site) {
  const firstScreen = html`${drawing}${data && jsonBlock(FIRST_SCREEN_IDS.data, data)}`;
  // Functions, since a "$" in a replacement string is a pattern.
  return appPage
    .replace('<html lang="en"', () => `<html lang="${site.language}"`)
    .replace(/<title>.*?<\/title>/, () => previewTags(preview, site))
    .replace('<div id="root">', (root) => firstScreen + root);
}
