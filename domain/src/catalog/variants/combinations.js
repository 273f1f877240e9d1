// Building up a group's variants, one value of an option at a time.
import { fold } from '../../text/fold.js';
import { optionsKey } from './inputs.js';

/** "S, M, L" and "8,9,10" are three values each, but "2,5 L" is one. */
export const readValues = (typed) =>
  typed
    .split(/;|,(?!\d)|(?<!\d),/)
    .flatMap((part) => (/,.*,/.test(part) ? part.split(',') : part))
    .map((value) => value.trim())
    .filter(Boolean);

/** The values that an option has among these variants, in their order. */
export const valuesAt = (variants, at) => [
  ...new Set(variants.map(({ optionValues }) => optionValues[at].trim()).filter(Boolean)),
];

/**
 * The variants, with one more value of the option `at`. It fills that option's blanks, or else comes
 * in each combination of the other options. `makeLike(model, optionValues)` gives a new variant.
 */
export function withValue(variants, at, value, makeLike) {
  if (valuesAt(variants, at).map(fold).includes(fold(value))) return variants;
  const changed = ({ optionValues }) =>
    optionValues.map((old, place) => (place === at ? value : old));
  const isBlank = ({ optionValues }) => optionValues[at].trim() === '';
  if (variants.some(isBlank)) {
    return variants.map((one) => (isBlank(one) ? { ...one, optionValues: changed(one) } : one));
  }
  const models = new Map(variants.map((one) => [optionsKey(changed(one)), one]));
  return [...variants, ...[...models.values()].map((model) => makeLike(model, changed(model)))];
}
