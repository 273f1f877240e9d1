import { visibleLine } from '@lukluk/domain/text/visibleLine';
import { compile } from 'html-to-text';

// Only what is surely markup counts: "Pipe <50 mm>" and "R&D" are text.
const TAG =
  /<\/?(p|br|div|span|b|i|u|em|strong|ul|ol|li|h[1-6]|a|img|table|font|meta|sup|sub|hr|script|style|iframe)(\s+[\w:-]+=[^<>]*|\s*\/?)>|<!--/i;
const BLOCK = /<(p|br|div|li|tr|h[1-6])\b/i;
const ENTITY = /&(#\d+|#x[\da-f]+|[a-z]+\d*);/gi;

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...['img', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

function withoutHtml(cell) {
  if (!TAG.test(cell)) return cell.replace(ENTITY, (entity) => htmlToText(entity) || ' ');
  // WordPress keeps its paragraphs as bare line breaks.
  const html = BLOCK.test(cell) ? cell : cell.replaceAll('\n', '<br>');
  return htmlToText(html)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');
}

export const asParagraphs = (cell) => withoutHtml(cell).trim();

export const asOneLine = (cell) => visibleLine(withoutHtml(cell)).replace(/\s+/g, ' ');

/** Without the apostrophe that keeps '0042 as text, or the decimals that a database gives 1001.0. */
export const asCode = (cell) => cell.replace(/^'(?=\d)/, '').replace(/^(\d{3,})\.0$/, '$1');
