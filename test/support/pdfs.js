import assert from 'node:assert/strict';
import { getDocumentProxy } from 'unpdf';

// Papers use the screens' keys, and one that a screen gives up would be printed as it is.
const RAW_KEY = /\b(quotation|comparison|quote|items|states|delivery|totals|marks)\.[a-z]/;

/** Text without what wrapping and the kinds of space do to it. */
export const squeezed = (text) => text.replace(/\s/g, '');

/** Each page's `width` and `pieces` of text. It fails if one is off its page, or drawn as a box. */
export async function layoutOf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , right, top] = page.view;
    const { items } = await page.getTextContent();
    const pieces = items.map(({ str, transform, width, hasEOL }) => {
      const [x, y] = transform.slice(4);
      const isOnPage = x >= 0 && x + width <= right && y >= 0 && y <= top;
      assert.ok(isOnPage || !str.trim(), `${str} is off page ${number}`);
      assert.ok(!str.includes('\0'), `${str} has a box`);
      assert.doesNotMatch(str, RAW_KEY);
      return { text: hasEOL ? `${str} ` : str, x, y };
    });
    pages.push({ width: right, pieces });
  }
  return pages;
}

const textOf = ({ pieces }) =>
  pieces
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ');

/** Each page's text. */
export const readPdf = async (bytes) => (await layoutOf(bytes)).map(textOf);

export async function fetchPdf(client, path) {
  const response = await client.send('GET', path);
  assert.equal(response.headers.get('content-type'), 'application/pdf');
  return Buffer.from(await response.arrayBuffer());
}

export const pagesOf = async (client, path) => readPdf(await fetchPdf(client, path));

/** Each of `expected` is in `text`, after the one before it. */
export function assertInOrder(text, expected) {
  const whole = squeezed(text);
  let from = 0;
  for (const part of expected.map(squeezed)) {
    const place = whole.indexOf(part, from);
    assert.ok(place >= 0, `"${part}" is not in or after "${whole.slice(from, from + 300)}"`);
    from = place + part.length;
  }
}
