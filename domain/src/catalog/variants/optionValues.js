// The order of an option's values, and their names in both languages.
import { readMeasures } from '../../names/readMeasures.js';
import { remembering } from '../../names/remember.js';
import qualities from '../../names/words/qualities.json' with { type: 'json' };
import { fold } from '../../text/fold.js';
import { compareKeys, sortKeyOf } from '../../text/sortKey.js';
import { SIZE_RANKS } from './nameParts.js';

/** S before M before L, and 500 ml before 1 L. */
const orderKeyOf = remembering((value) => {
  const rank = SIZE_RANKS.get(fold(value));
  if (rank !== undefined) return ` ${rank}`;
  const amounts = /^\D?\d/.test(fold(value)) ? readMeasures(value).map((size) => size.value) : [];
  return sortKeyOf([...amounts, value].join(';'));
});

const inOrderOf = (keyOf, items) =>
  items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ item }) => item);

export const inOptionOrder = (variants) =>
  inOrderOf(({ optionValues }) => optionValues.map(orderKeyOf).join('\n'), variants);

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** A plain colour is translated. Any other value reads the same in both languages. */
function namesOf(value) {
  const isAmong = (words) => words.some((word) => fold(word) === fold(value));
  const colour = qualities.find(({ kind, en, fr }) => kind === 'colour' && isAmong([...en, ...fr]));
  const nameAmong = (words) => (!words || isAmong(words) ? value : capitalised(words[0]));
  return { value, nameEn: nameAmong(colour?.en), nameFr: nameAmong(colour?.fr) };
}

/** The options of a group, each with the values that these variants have. */
export const optionsOf = (optionNames, variants) =>
  optionNames.map((name, at) => {
    const values = new Map(
      variants.map(({ optionValues }) => [fold(optionValues[at]), optionValues[at]]),
    );
    return { name, values: inOrderOf(orderKeyOf, [...values.values()]).map(namesOf) };
  });

/** A `groupDetailShape`, from one or more products of a group. */
export function groupDetailOf(products) {
  const [{ group }] = products;
  const optionNames = group.options.map(({ name }) => name);
  return { ...group, options: optionsOf(optionNames, products), variants: inOptionOrder(products) };
}
