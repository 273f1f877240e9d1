import { OPTION_FIELDS } from '@lukluk/domain/imports/priceLists';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';
import { headingKey, readHeading } from './headings.js';
import { fieldIn } from './languages.js';
import { choosePrice } from './priceColumn.js';
import { cellsUnder } from './table.js';
import { yesOrNo } from './words.js';

const LEVELS = ['category', 'subcategory', 'subsubcategory'];
const CODE = /^(?=.*\d)[A-Z\d][A-Z\d./-]*$/;

const isState = (cell) => cell.length > 3 && yesOrNo(cell) !== undefined;
const allAre = ({ cells }, isSo) => cells().length > 0 && cells().every(isSo);

function describeColumns(table) {
  const { header, hiddenColumns, program } = table;
  return header.cells.map((heading, at) => {
    const column = {
      at,
      heading,
      ...readHeading(heading),
      cells: once(() => cellsUnder(table, at)),
    };
    if (program.kinds.has(at)) return { ...column, kind: program.kinds.get(at), rank: 0 };
    // A hidden column is often last year's, but a code stays what it is.
    const isHidden = hiddenColumns.includes(at) && column.kind !== 'sku';
    return isHidden ? { ...column, kind: null, isHidden } : column;
  });
}

/** The kind of a column whose heading can mean two things, from its cells and its neighbours. */
function kindInContext(column, has) {
  const { kind, heading } = column;
  const key = headingKey(heading);
  if (kind === 'status') return !has('visible') && allAre(column, isState) ? 'visible' : null;
  if (kind === 'unit') return allAre(column, (cell) => /^[\d .,]+$/.test(cell)) ? null : kind;
  if (/^(in|en)stock$/.test(key) && (heading.endsWith('?') || has('stock', column)))
    return 'inStock';
  if (/^(item|product|article|produit)$/.test(key) && kind && has('desc') && !has('sku')) {
    return allAre(column, (cell) => CODE.test(cell)) ? 'sku' : kind;
  }
  return kind;
}

function settleKinds(columns) {
  const ofKind = (kind) => columns.filter((column) => column.kind === kind);
  const has = (kind, but) => ofKind(kind).some((column) => column !== but);
  const become = (some, kind) => some.forEach((column) => Object.assign(column, { kind }));
  for (const column of columns) column.kind = kindInContext(column, has);

  const levels = ['department', 'category', 'subcategory'].map(ofKind);
  levels.filter(({ length }) => length > 0).forEach((some, depth) => become(some, LEVELS[depth]));

  const places = has(OPTION_FIELDS[0].value) ? [] : OPTION_FIELDS;
  ofKind('option').forEach((column, at) => become([column], places[at]?.value ?? null));
}

/** The field that each heading stands for, or null; and a `fault` if the owner has to choose. */
export function recogniseColumns(table, shop) {
  const columns = describeColumns(table);
  settleKinds(columns);
  const { price, fault } = choosePrice(columns, table.program, shop);

  const speaks = (language) => columns.some((column) => column.language === language);
  const fileLanguage = speaks('fr') && !speaks('en') ? 'fr' : 'en';
  // A till's price list calls a product's name its description.
  const isNamedByDescription = (price || fault) && !columns.some(({ kind }) => kind === 'name');

  function fieldOf(column) {
    const { kind, language = 'any' } = column;
    if (column === price) return 'priceVt';
    if (!kind || kind === 'priceVt') return null;
    const meant = kind === 'desc' && isNamedByDescription ? 'name' : kind;
    return fieldIn(language === 'any' ? fileLanguage : language, meant);
  }

  const surestFor = (field) =>
    minBy(
      columns.filter((column) => fieldOf(column) === field),
      ({ rank = 0 }) => rank,
    );
  const fields = columns.map((column) =>
    surestFor(fieldOf(column)) === column ? fieldOf(column) : null,
  );
  return { fields, fault };
}
