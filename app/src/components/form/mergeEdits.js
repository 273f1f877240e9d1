import { readAmount } from '@lukluk/domain/validation/typedNumbers';
import { getIn, setIn } from 'formik';
import isEqualWith from 'lodash/isEqualWith';

const isNested = (value) => typeof value === 'object' && value !== null;

const asText = (value) => String(value ?? '').trim();

function isSameEntry(one, other) {
  if (isNested(one) || isNested(other)) return undefined;
  const spells = (text, number) =>
    typeof number === 'number' && readAmount(asText(text)).value === number;
  return asText(one) === asText(other) || spells(one, other) || spells(other, one);
}

/** A stored 1200 and a typed "1 200" are the same. */
export const isSameValue = (one, other) => isEqualWith(one, other, isSameEntry);

export const differ = (paths, one, other) =>
  paths.some((path) => !isSameValue(getIn(one, path), getIn(other, path)));

export const withFields = (values, paths, source) =>
  paths.reduce((changed, path) => setIn(changed, path, getIn(source, path)), values);

const hasSameParts = (one, other) =>
  isNested(one) &&
  isNested(other) &&
  (!Array.isArray(one) || (one.length === other.length && one.every(isNested)));

/** Each field of the two versions, as the list of paths that are decided together. */
function fieldsOf(mine, theirs, traitsOf) {
  function pathsIn(one, other, prefix) {
    return Object.keys({ ...one, ...other }).flatMap((name) => {
      const path = `${prefix}${name}`;
      const isField = traitsOf(path) || !hasSameParts(one[name], other[name]);
      return isField ? path : pathsIn(one[name], other[name], `${path}.`);
    });
  }
  const governedBy = (path) => (differ([path], mine, theirs) && traitsOf(path)?.governs) || [];
  const paths = pathsIn(mine, theirs, '');
  const governed = paths.flatMap(governedBy);
  return paths
    .filter((path) => !governed.includes(path.split('.')[0]))
    .map((path) => [path, ...governedBy(path)]);
}

function mergeSets(...versions) {
  const [base, mine, theirs] = versions.map((items) => new Set(items));
  const stays = (item) => !base.has(item) || (mine.has(item) && theirs.has(item));
  return [...new Set([...mine, ...theirs])].filter(stays);
}

/**
 * Joins two versions of a form's values, field by field.
 *
 * @param {object} versions
 * @param {object} [versions.base] what `mine` started from. Without it, every difference is disputed.
 * @param {object} versions.mine
 * @param {object} versions.theirs
 * @param {object[]} [versions.unconfirmed] values that were sent and got no reply. What `theirs` has
 *   from them is the user's own doing.
 * @param {Function} traitsOf gives the FieldTraits of a path
 * @returns {{ values: object, disputes: string[][] }} A dispute is the paths of a field that both
 *   changed. It has my value.
 */
export function mergeEdits({ base, mine, theirs, unconfirmed = [] }, traitsOf) {
  let values = mine;
  const disputes = [];
  for (const paths of fieldsOf(mine, theirs, traitsOf)) {
    const [path] = paths;
    const known = [mine, base, ...unconfirmed].filter(Boolean);
    if (known.some((version) => !differ(paths, version, theirs))) continue;

    if (base && !differ(paths, base, mine)) {
      values = withFields(values, paths, theirs);
    } else if (base && traitsOf(path)?.isSet) {
      values = setIn(
        values,
        path,
        mergeSets(...[base, mine, theirs].map((version) => getIn(version, path))),
      );
    } else {
      disputes.push(paths);
    }
  }
  return { values, disputes };
}
