// Finds the rows that are sizes or colours of one product.
import {
  MAX_OPTION_LENGTH,
  optionsKey,
  SHARED_FIELDS,
} from '@lukluk/domain/catalog/variants/inputs';
import { variantName } from '@lukluk/domain/catalog/variants/names';
import { OPTION_FIELDS } from '@lukluk/domain/imports/priceLists';
import { requiredText } from '@lukluk/domain/validation/fields';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { mainName, nameKey, describeOptions } from '../planning/keys.js';

/**
 * @typedef {object} Variant
 * @property {{ nameEn?: string, nameFr?: string, optionNames: string[] }} family one object for all
 * @property {string[]} optionValues
 * @property {object[]} spellings its names, with its options and without
 */

const NAMES = ['nameEn', 'nameFr'];
const SHARED = [...SHARED_FIELDS, 'categoryEn', 'categoryFr'];
const LAYOUT_FIELDS = new Set(['group', ...OPTION_FIELDS.flatMap(Object.values)]);

const hasOptions = (values) => OPTION_FIELDS.some(({ value }) => values[value]);

/** Rows go together by their group, else by name. One with neither continues the row above. */
function familiesOf(entries, roles) {
  const families = new Map();
  let key;
  for (const entry of entries) {
    const { values, section } = entry;
    const name = values.groupEn ?? values.groupFr ?? mainName(values);
    if (values.group) key = values.group;
    else if (!hasOptions(values) || roles.get(entry)?.isPlain) key = undefined;
    else if (name) key = [nameKey(name), values.categoryEn, values.categoryFr, section].join('\n');
    if (!key) continue;
    if (!families.has(key)) families.set(key, []);
    families.get(key).push(entry);
  }
  return families;
}

/** A web shop writes what variants share once: on the first, or on a row for their parent. */
function inherit(entry, head, isParent) {
  const isNamed = mainName(entry.values);
  if (isNamed && !isParent) return;
  entry.values = { ...pick(head, isNamed ? SHARED : [...SHARED, ...NAMES]), ...entry.values };
  if (!isParent) return;
  if (head.visible === false) entry.values.visible = false;
  if (head.featured) entry.values.featured = true;
}

/** A column headed "Size" holds the sizes. */
const optionNameOf = (heading, at) =>
  requiredText(MAX_OPTION_LENGTH).safeParse(heading).data ?? `Option ${at + 1}`;

function describeFamily(members, head, { fields, header }) {
  const given = (field) => members.find(({ values }) => values[field])?.values[field];
  const options = OPTION_FIELDS.filter(({ value }) => given(value));
  const ownNames = { nameEn: given('groupEn'), nameFr: given('groupFr') };
  const family = {
    ...(mainName(ownNames) ? ownNames : pick(head, NAMES)),
    optionNames: options.map(
      ({ name, value }, at) => given(name) ?? optionNameOf(header.cells[fields.indexOf(value)], at),
    ),
  };
  return { family, valueFields: options.map(({ value }) => value) };
}

function nameVariants(members, { family, valueFields }) {
  const optionsOf = ({ values }) => valueFields.flatMap((field) => values[field] ?? []);
  const optionsByName = new Map();
  for (const entry of members) {
    if (!mainName(entry.values)) Object.assign(entry.values, pickBy(pick(family, NAMES)));
    const name = mainName(entry.values);
    optionsByName.set(
      name,
      (optionsByName.get(name) ?? new Set()).add(optionsKey(optionsOf(entry))),
    );
  }
  for (const entry of members) {
    const optionValues = optionsOf(entry);
    const plain = pick(entry.values, NAMES);
    const full = mapValues(plain, (name) => variantName(name, optionValues));
    if (optionsByName.get(mainName(plain)).size > 1) Object.assign(entry.values, full);
    entry.variant = { family, optionValues, spellings: [plain, full] };
    entry.values.options = describeOptions(family.optionNames, optionValues);
  }
}

/** Gives entries their `variant`, and the value `options` in place of the columns that told it. */
export function gatherVariants(entries, roles, table) {
  const parents = new Map(
    [...roles].flatMap(([{ values }, { parentOf = [] }]) => parentOf.map((key) => [key, values])),
  );
  for (const [key, members] of familiesOf(entries, roles)) {
    const head = parents.get(key) ?? members.find(({ values }) => mainName(values))?.values;
    if (head) for (const entry of members) inherit(entry, head, parents.has(key));
    const variants = members.filter(({ values }) => hasOptions(values));
    nameVariants(variants, describeFamily(members, head, table));
  }
  for (const entry of entries) {
    const isSpent = (field) => LAYOUT_FIELDS.has(field) || (!entry.variant && /^group/.test(field));
    if (Object.keys(entry.values).some(isSpent)) {
      entry.values = pickBy(entry.values, (_, field) => !isSpent(field));
    }
  }
}
