// What the rows of a list of specials may mean. Only the shop's products can settle which is meant:
// "Eggs, tray of 30 790" could be a tray at 30 790 VT.
import { fold } from '../../text/fold.js';
import { LONGEST_OFFER, readOffer } from './offers.js';

/**
 * @typedef {object} Line
 * @property {number} row
 * @property {string} text
 * @property {boolean} whileStocksLast
 * @property {Reading[]} readings the likeliest first
 *
 * @typedef {object} Reading
 * @property {string[]} labels texts that may be the product's SKU or name
 * @property {import('./offers.js').WrittenOffer} offer
 * @property {boolean} [isGuessed] no heading says that the offer is in this cell
 */

const LONGEST_CELL = 300;

const WHILE_STOCKS_LAST =
  /\(?\b(?:whil(?:e|st) stocks? lasts?|(?:dans la limite|jusqu.[aà] [eé]puisement) d(?:es|u) stocks?(?: disponibles?)?|stocks? limit[eé]s?|wsl)(?![a-z])\)?/i;
const YES = /^(?:y|yes|o|oui|x|1|true|vrai|✓)$/i;

// The first that fits says what a column holds.
const HEADINGS = Object.entries({
  whileStocksLast: WHILE_STOCKS_LAST,
  label:
    /^(?!.*\bpri(?:ce|x)\b)(?:sku|(?:bar|stock )?code|plu|ref(?:erence)?|name|nom|produ[ci]ts?|items?|articles?|description|designation|libelle)\b/,
  offer: /\b(?:special|offer|offre|promo|deal|sale|now|new|nouveau|multi)/,
  price: /^pri(?:ce|x)\b/,
});

export const kindOfHeading = (cell) =>
  HEADINGS.find(([, pattern]) => pattern.test(fold(cell.slice(0, LONGEST_CELL).trim())))?.[0];

/** The columns of each kind, if these cells are headings. */
function columnsOf({ cells }) {
  if (cells.some(readOffer)) return null;
  const kinds = cells.map(kindOfHeading);
  const all = (wanted) => kinds.flatMap((kind, at) => (kind === wanted ? at : []));
  const [labels, offers] = [all('label'), kinds.includes('offer') ? all('offer') : all('price')];
  return labels.length > 0 && offers.length > 0
    ? { labels, offers, limits: all('whileStocksLast') }
    : null;
}

function offerIn({ cells, numbers }, column) {
  const offer = readOffer(cells[column] ?? '');
  return offer && { ...offer, price: numbers?.[column] ?? offer.price };
}

function readByColumns(row, columns) {
  const labels = columns.labels.map((column) => row.cells[column]).filter(Boolean);
  const offer = columns.offers.map((column) => offerIn(row, column)).find(Boolean);
  return offer && labels.length > 0 ? [{ labels, offer }] : [];
}

function readByLastCell(row) {
  const last = row.cells.findLastIndex(readOffer);
  const labels = row.cells.slice(0, Math.max(last, 0)).filter(Boolean);
  return labels.length > 0 ? [{ labels, offer: offerIn(row, last), isGuessed: true }] : [];
}

const GAP = /[\s,;:=@|>→–—-]+|\.{2,}/g;
const BULLET = /^(?:[^\p{L}\p{N}]+|\d{1,3}[.)]\s+)/u;
const OLD_PRICE = /[\s,(-]+(?:was|avant|au lieu de)\s[\d\s.,]*\d(?:\s?vt)?\)?/i;

// A comma may have cut "1,100" in two cells, but 90 and 80 are not 90,80.
const rejoined = (cells) =>
  cells
    .map((cell) => (readOffer(cell) && !/^(?:\d{3}|00)(?!\d)/.test(cell) ? `;${cell}` : cell))
    .join(',');

/** Each way to cut a line of plain text into a name and an offer, from the longest offer. */
function readAsText({ cells }) {
  const text = rejoined(cells)
    .replace(BULLET, '')
    .replace(OLD_PRICE, '')
    .replace(/[\s,;–-]+$/, '');
  return [...text.matchAll(GAP)]
    .filter(({ index, 0: gap }) => index + gap.length >= text.length - LONGEST_OFFER)
    .flatMap(({ index, 0: gap }) => {
      const offer = readOffer(text.slice(index + gap.length));
      return offer ? { labels: [text.slice(0, index)], offer } : [];
    });
}

/**
 * @param {{ row: number, cells: string[], numbers?: number[] }[]} rows with or without headings
 * @returns {Line[]}
 */
export function readLines(rows) {
  const headingsAt = rows.findIndex(columnsOf);
  const columns = headingsAt >= 0 && columnsOf(rows[headingsAt]);
  const lines = rows.slice(headingsAt + 1).map(({ row, numbers, cells: whole }) => {
    const cells = whole.map((cell) => cell.slice(0, LONGEST_CELL));
    const bare = {
      numbers,
      cells: cells.map((cell) => cell.replace(WHILE_STOCKS_LAST, '').trim()),
    };
    const text = cells.filter(Boolean).join(', ');
    const isTicked = columns && columns.limits.some((column) => YES.test(cells[column] ?? ''));
    return {
      row,
      text: text.slice(0, LONGEST_CELL),
      whileStocksLast: isTicked || WHILE_STOCKS_LAST.test(text),
      readings: columns
        ? readByColumns(bare, columns)
        : [...readByLastCell(bare), ...readAsText(bare)],
    };
  });
  const hasTitle = lines[0]?.readings.length === 0 && kindOfHeading(lines[0].text) === 'offer';
  return hasTitle ? lines.slice(1) : lines;
}
