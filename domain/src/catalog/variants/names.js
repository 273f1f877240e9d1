// Carts and documents know nothing of groups, so a variant's own name must say which one it is.
import escapeRegExp from 'lodash/escapeRegExp.js';
import { fold } from '../../text/fold.js';
import { MAX_NAME_LENGTH } from '../inventory/inputs.js';

/** "Safety boot 9, Black". Null for a language in which the group has no name. */
export function variantName(groupName, optionValues) {
  if (!groupName) return null;
  const options = optionValues.join(', ');
  const start = [...groupName].slice(0, MAX_NAME_LENGTH - options.length - 1).join('');
  return `${start} ${options}`;
}

/** `name` with one whole phrase of it changed. It stays as it is unless it has that phrase once. */
function reworded(name, before, after) {
  const phrase = escapeRegExp(before);
  const parts = name.split(new RegExp(`(?<=^|[\\s,(])${phrase}(?=$|[\\s,)])`, 'i'));
  return parts.length === 2 ? parts.join(after) : name;
}

function followed(name, before, { groupName, optionValues }) {
  if (!name || !before) return name;
  if (name === variantName(before.groupName, before.optionValues)) {
    return variantName(groupName ?? before.groupName, optionValues);
  }
  if (before.optionValues.length !== optionValues.length) return name;
  return before.optionValues.reduce(
    (text, old, at) => (optionValues.includes(old) ? text : reworded(text, old, optionValues[at])),
    name,
  );
}

/**
 * The names of a group's variants in one language. Each is `{ name, optionValues, before }`, where
 * `before` has the `groupName` and `optionValues` that it had until now, if any. A name follows
 * changes to those, and gains its options if it would not tell its variant from the others.
 */
export function standAloneNames(groupName, variants) {
  const names = variants.map(({ name, optionValues, before }) =>
    followed(name, before, { groupName, optionValues }),
  );
  const inUse = [groupName, ...names].map((name) => name && fold(name));
  const isShared = (name) => inUse.indexOf(fold(name)) !== inUse.lastIndexOf(fold(name));
  return names.map((name, at) =>
    name && isShared(name) ? variantName(name, variants[at].optionValues) : name,
  );
}
