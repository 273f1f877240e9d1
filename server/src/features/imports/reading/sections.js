// Categories that a list gives by its layout: headings between its rows, and the names of its sheets.
import { MAX_CATEGORY_NAME_LENGTH } from '@lukluk/domain/catalog/inventory/inputs';
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import { isStorable } from '@lukluk/domain/validation/fields';
import { isBodyRow } from './table.js';
import { asOneLine } from './text.js';

// What a sheet is called when its name says nothing of the goods.
const PLAIN_WORDS = new Set(
  wordsOf(`sheet worksheet feuil feuille 工作表 table tableau page tab part data données query report
    rapport export import csv template copy copie of de des du the my all tous main master full new
    nouveau nouveaux old ancien current latest final update updated updates this last year week month
    price prices pricing pricelist prix tarif tarifs list liste product products produit produits item
    items article articles stock inventory inventaire catalog catalogue retail wholesale shop store
    vt vat v january february march april may june july august september october november december
    jan feb mar apr jun jul aug sep sept oct nov dec janvier février mars avril mai juin juillet août
    septembre octobre novembre décembre`),
);

const isPlainWord = (word) => PLAIN_WORDS.has(word) || /^(\d|[a-z]$)/.test(word);
const isInCapitals = (text) => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);

/** "** PVC PIPES **" is the category "PVC pipes": what has no vowel is not a word. */
function categoryName(heading) {
  const name = asOneLine(heading)
    .replace(/^[\s*=#_–—-]+|[\s*=#_–—:-]+$/g, '')
    .normalize();
  if (!isInCapitals(name)) return name;
  const lowered = name.replace(/\p{L}+/gu, (word) =>
    /[aeiouy]/.test(fold(word)) ? word.toLowerCase() : word,
  );
  return lowered.replace(/\p{L}/u, (first) => first.toUpperCase());
}

/** A sheet that is alone is as often named after its file, its shop or its day. */
export function categoryOfSheet({ name, fields }, { isAlone, otherNames }) {
  const words = wordsOf(name);
  if (fields.some((field) => field?.includes('category')) || words.every(isPlainWord)) return [];
  const isDepartment =
    /^\p{Lu}[\p{L} &,-]+$/u.test(name) &&
    !words.some(isPlainWord) &&
    !otherNames.some((other) => fold(other).startsWith(fold(name)));
  return isDepartment || !isAlone ? [categoryName(name)] : [];
}

/** The text of a row that has nothing else, but for remarks in columns that are not read. */
function loneText({ cells }, fields) {
  const filled = cells.filter(Boolean);
  const telling =
    filled.length > 1
      ? cells.filter((cell, at) => cell && (fields[at] || /\d/.test(cell)))
      : filled;
  return telling.length === 1 && /\p{L}/u.test(telling[0]) ? telling[0] : undefined;
}

/** Not a sentence, a remark on the prices or a report's page number. */
const isTitle = (text) =>
  text.length <= MAX_CATEGORY_NAME_LENGTH &&
  isStorable(text) &&
  !/\s\S+\s.*[.!]$|^\(|\bpage \d|\b(prices?|prix|vat|tva)\b/i.test(text);

/** Where each section has its own headings, the first one's title stands above the header. */
function firstTitle(rows, texts) {
  const above = rows.findLastIndex(({ isAbove }) => isAbove);
  const isAnother = (text, at) =>
    text && text !== texts[above] && rows[at + 1]?.isHeadings && isTitle(text);
  return texts.some(isAnother) ? rows[above] : undefined;
}

/** The rows that have one cell of text, and whether each is set off from the products. */
function loneRows(table, nameColumn) {
  const { rows, fields, header } = table;
  const texts = rows.map((row) => loneText(row, fields));
  const title = firstTitle(rows, texts);
  const followsGap = (at) => rows[at].row > Math.max(rows[at - 1]?.row ?? 0, header.row) + 1;
  // What most products have sets nothing off.
  const products = rows.flatMap((row, at) => (texts[at] || !isBodyRow(row) ? [] : at));
  const isUsual = (holds) => products.filter(holds).length > products.length * 0.8;
  const areGapsUsual = isUsual(followsGap);
  const areMergesUsual = isUsual((at) => rows[at].spansColumns);
  const areCapitalsUsual = isUsual((at) => isInCapitals(rows[at].cells[nameColumn] ?? ''));

  return rows.flatMap((row, at) => {
    const [text, next] = [texts[at], rows[at + 1]];
    if (!text || !(isBodyRow(row) || row === title)) return [];
    const column = row.cells.indexOf(text);
    // To the right of the names, in a column that is not read, it is a remark.
    if (column > nameColumn && !fields[column]) return [];
    const isWords = !/\d/.test(text);
    const isLaidOut =
      row === title ||
      (row.spansColumns && !areMergesUsual) ||
      next?.isHeadings ||
      /^[*=#_–—-]|:$/.test(text) ||
      (!fields[column]?.startsWith('name') && (isWords || /\s/.test(text))) ||
      (followsGap(at) && !areGapsUsual && (isWords || !isTitle(text)));
    const isLoud = !areCapitalsUsual && isInCapitals(text) && (isWords || /\p{Lu}{4}/u.test(text));
    const style = `${column} ${isInCapitals(text)}`;
    return { row, text, style, isWords, isLaidOut, isSetOff: isLaidOut || isLoud, isLast: !next };
  });
}

/** A list that starts with a row of only words, and has more, may have headings not set off. */
function plainHeadings(lone, firstRow) {
  const worded = lone.filter(({ isWords, isLast }) => isWords && !isLast);
  const [first, second] = worded;
  if (!second || first.row !== firstRow) return [];
  const plain = worded.filter(({ isSetOff }) => !isSetOff);
  // As "Sheets" is, straight under "ROOFING".
  const areSecondLevel = plain.length > 1 && plain[0].row.row === firstRow.row + 1;
  return plain.length === worded.length || areSecondLevel ? plain : [first];
}

/** The lone rows that are headings or notes, and not products that lack a price. */
function headingRows(table, known) {
  const { fields, rows } = table;
  const nameColumn = fields.findIndex((field) => field?.startsWith('name'));
  if (nameColumn < 0 || !fields.includes('priceVt') || fields.includes('group')) return [];

  const firstRow = rows.find(isBodyRow);
  const lone = loneRows(table, nameColumn).filter(({ text }) => !known.isProduct(text));
  const plain = new Set(plainHeadings(lone, firstRow));
  const headings = lone.filter((one) => one.isSetOff || plain.has(one));
  // In a list with no sections, "MILO" is a product.
  return headings[0]?.row.row <= firstRow?.row ? headings : headings.filter((one) => one.isLaidOut);
}

/**
 * Gives the `roles` of the rows that are a 'section' heading or a 'note', and the `paths` of the
 * sections that other rows are in. A heading straight after one of another style is a level below.
 */
export function findSections(table, known) {
  const headings = new Map(headingRows(table, known).map((heading) => [heading.row, heading]));
  const [roles, paths] = [new Map(), new Map()];
  let [open, path] = [[], []];
  let isAfterHeading = false;
  for (const row of headings.size > 0 ? table.rows : []) {
    const heading = headings.get(row);
    if (heading) roles.set(row, 'note');
    if (heading && isTitle(heading.text)) {
      const level = open.findIndex(({ style }) => style === heading.style);
      open = [...(level < 0 && isAfterHeading ? open : open.slice(0, level)), heading];
      path = open.map(({ text }) => categoryName(text));
      isAfterHeading = true;
    } else if (!heading && !row.isHeadings) {
      for (const section of open) roles.set(section.row, 'section');
      paths.set(row, path);
      isAfterHeading = false;
    }
  }
  return { roles, paths };
}
