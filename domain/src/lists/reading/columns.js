// Which column of some spreadsheet rows is which: by their headings, or else by what they hold.
import { sumOf } from '../../money/amounts.js';
import { fold } from '../../text/fold.js';
import { isCountWord, measuredBy, namesGoods } from './vocabulary.js';

/**
 * @typedef {object} Columns positions in a row
 * @property {number} name
 * @property {number} [qty]
 * @property {number} [unit]
 * @property {number[]} details such as a size or a colour, which join the name
 */

const ROWS_SAMPLED = 30;

const HEADINGS = Object.entries({
  other:
    /\b(?:price|prix|praes|cost|cout|rate|tarif|p ?u|montant|vt|vatu|code|sku|ref|reference|stock|supplier|fournisseur|categor(?:y|ie)|section|date|(?:item|line|part) (?:no|number))\b|^total$/,
  qty: /\b(?:qty|qnty|qte|quantit(?:y|ies|es?)|kwantiti|how many|hamas)\b|^(?:nombre|nbre|nb|qt|q|pcs|count)$/,
  number:
    /^(?:no|n|nos|num|number|numero|namba|amount|units|order|ordered|required|needed|no req\w*)$/,
  unit: /^(?:unit|unite|yunit|uom|u m|u|unit of measure|conditionnement)$/,
  name: /\b(?:desc|description|designation|libelle|items?|articles?|products?|produits?|materials?|materiaux?|materiel|goods|particulars|name|nom|nem|samting|aetem)\b/,
  detail:
    /^(?:size|taille|saes|dimensions?|length|longueur|colou?r|couleur|kala|brand|marque|type|spec\w*|details?|notes?|remarks?|remarques?|comments?)$/,
});

function roleOf(cell) {
  const words = fold(cell)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return /\d/.test(words) ? undefined : HEADINGS.find(([, heading]) => heading.test(words))?.[0];
}

export const isHeadingRow = (cells) =>
  cells.filter(roleOf).length >= 2 && !cells.some((cell) => /^\d/.test(cell));

const isUnit = (cell) => isCountWord(cell) || Boolean(measuredBy(cell));
const AMOUNT = /^(?:[x×] ?)?(\d[\d ,.]*?) ?(?:[x×]|(\p{L}[\p{L}().]*[23²³]?))?$/iu;

/** `{ digits, unit }` of a cell such as "40", "2.5" or "40 bags", or null. */
export function amountIn(cell) {
  const [, digits, unit = ''] = AMOUNT.exec(cell) ?? [];
  return digits && (!unit || isUnit(unit)) ? { digits, unit } : null;
}

const isCount = (cell) => amountIn(cell) && !measuredBy(amountIn(cell).unit);
const isMoneyOrCode = (cell) =>
  /^(?:vt ?[\d ,.]+|[\d ,.]+(?:vt|vatu|vuv)|[a-z]+[-_/]?\d{3,}\w*|[a-z]+-[\w-]*\d[\w-]*|\d+[/-]\d+[/-]\d+)$/i.test(
    cell,
  );
const valueOf = (cell) => parseFloat(cell.replace(/^\D+|[ ,](?=\d{3})/g, '')) || 0;

const mostly =
  (test) =>
  ({ cells }) =>
    cells.filter(test).length * 2 > cells.length;
const countsUp = ({ cells }) =>
  cells.length > 1 && cells.every((cell, row) => valueOf(cell) === valueOf(cells[0]) + row);
const meanOf = ({ cells }) => sumOf(cells.map(valueOf)) / cells.length;
const best = (columns, score) => [...columns].sort((a, b) => score(b) - score(a))[0];

/** A category repeats and a remark seldom names goods, so the names are the varied goods. */
const likenessToNames = ({ cells }) =>
  sumOf([...new Set(cells)].map((cell) => (namesGoods(cell) ? 30 : 0) + Math.min(cell.length, 20)));

/** Row numbers count up, and prices are larger than quantities. */
function likeliestQuantity(columns) {
  const others = columns.filter((column) => !countsUp(column));
  return best(others.length > 0 ? others : columns.slice(-1), (column) => -meanOf(column));
}

/** @returns {Columns | null} */
export function findColumns(rows, headings = []) {
  const sample = rows.slice(0, ROWS_SAMPLED);
  const columns = Array.from(
    { length: Math.max(0, ...sample.map((row) => row.length)) },
    (_, at) => ({
      at,
      role: headings[at] === '#' ? 'number' : roleOf(headings[at] ?? ''),
      cells: sample.map((row) => row[at]).filter(Boolean),
    }),
  ).filter(({ role, cells }) => role !== 'other' && (role === 'qty' || cells.length > 0));
  const headed = (...roles) => columns.filter(({ role }) => roles.includes(role));

  const numbers = columns.filter(mostly(isCount));
  const mayBeQuantity = (column) =>
    column.role ? column.role === 'number' && !(column.at === 0 && countsUp(column)) : true;
  const qty = headed('qty')[0] ?? likeliestQuantity(numbers.filter(mayBeQuantity));
  const texts = columns.filter(
    (column) => column !== qty && !numbers.includes(column) && !mostly(isMoneyOrCode)(column),
  );
  const unit =
    texts.length > 1
      ? texts.find((column) => column.role === 'unit' || (!column.role && mostly(isUnit)(column)))
      : undefined;
  const wordy = texts.filter((column) => column !== unit);
  const named = wordy.filter(({ role }) => role === 'name');
  const name = best(named.length > 0 ? named : wordy, likenessToNames);
  if (!name) return null;

  const isDetail = (column) =>
    column !== name &&
    (column.role === 'detail' ||
      named.includes(column) ||
      (wordy.includes(column) && column.at > name.at));
  return {
    name: name.at,
    qty: qty?.at,
    unit: unit?.at,
    details: columns.filter(isDetail).map(({ at }) => at),
  };
}
