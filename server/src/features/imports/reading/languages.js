// "Désignation" is a French heading, but the names under it may well be English.
import { readName } from '@lukluk/domain/names/readName';
import countBy from 'lodash/countBy.js';
import { readHeading } from './headings.js';
import { cellsUnder } from './table.js';

// The kinds of column that come in either language, with their English and French fields.
const BILINGUAL = new Map([
  ['name', ['nameEn', 'nameFr']],
  ['desc', ['descEn', 'descFr']],
  ['category', ['categoryEn', 'categoryFr']],
  ['groupName', ['groupEn', 'groupFr']],
]);

const SAMPLE_SIZE = 200;
const SAMPLE_LENGTH = 120;

export const fieldIn = (language, kind) => BILINGUAL.get(kind)?.[language === 'fr' ? 1 : 0] ?? kind;

export const kindOfField = (field) =>
  [...BILINGUAL].find(([, fields]) => fields.includes(field))?.[0] ?? field;

/** The language of a table's names. */
export const languageOf = ({ fields }) =>
  fields.includes('nameFr') && !fields.includes('nameEn') ? 'fr' : 'en';

/** By kind, the column that is alone of its kind and whose heading states no language. */
export function columnsInAnyLanguage({ fields, header }) {
  const found = {};
  for (const [kind, pair] of BILINGUAL) {
    const [column, twin] = fields.flatMap((field, at) => (pair.includes(field) ? at : []));
    if (column === undefined || twin) continue;
    if (!readHeading(header.cells[column] ?? '')?.statesLanguage) found[kind] = column;
  }
  return found;
}

function languageByWords(cell) {
  const text = cell.slice(0, SAMPLE_LENGTH);
  if (readName(text, 'fr').language !== 'fr') return 'en';
  return readName(text, 'en').language === 'fr' || /[àâçèéêîôùû]/i.test(text) ? 'fr' : undefined;
}

/** One word that does not show its language may be a thing in each: a French "Lime" is a file. */
export const mayBeFalseFriend = (name) => !name.includes(' ') && !languageByWords(name);

function vote(cells, languageOfCell) {
  const step = Math.ceil(cells.length / SAMPLE_SIZE);
  const votes = countBy(
    cells.filter((_, at) => at % step === 0),
    languageOfCell,
  );
  const lead = (votes.fr ?? 0) - (votes.en ?? 0);
  if (lead === 0) return undefined;
  return lead > 0 ? 'fr' : 'en';
}

const underFrenchHeading = (names, known) =>
  vote(names, (name) => known.languageOf(name) ?? languageByWords(name)) ??
  known.mainLanguage ??
  'fr';

function underEnglishHeading(names, known) {
  const isTelling = (name) => known.languageOf(name) !== 'fr' || !mayBeFalseFriend(name);
  return vote(names, (name) => isTelling(name) && known.languageOf(name)) ?? 'en';
}

/** A table's fields, with the language of each judged by its cells and by the shop's own names. */
export function fieldsByLanguage(table, known) {
  const fields = [...table.fields];
  const { name, ...others } = columnsInAnyLanguage(table);
  const isFrenchHeading = (kind, column) => table.fields[column] === fieldIn('fr', kind);

  if (name !== undefined) {
    const judge = isFrenchHeading('name', name) ? underFrenchHeading : underEnglishHeading;
    fields[name] = fieldIn(judge(cellsUnder(table, name), known), 'name');
  }

  const haveNamesTurned = fields[name] !== table.fields[name];
  for (const [kind, column] of Object.entries(others)) {
    if (!haveNamesTurned && !isFrenchHeading(kind, column)) continue;
    const likeliest = haveNamesTurned ? languageOf({ fields }) : 'fr';
    fields[column] = fieldIn(vote(cellsUnder(table, column), languageByWords) ?? likeliest, kind);
  }
  return fields;
}
