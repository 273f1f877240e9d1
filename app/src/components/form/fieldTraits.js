import { useEffect, useState } from 'react';

/**
 * @typedef {object} FieldTraits how a field is joined with someone else's edit, and put to the user
 * @property {string | Function} label for a name such as 'lines.*', a function of the last part
 * @property {Function} [show] `(value, values)`: the value in words, or as an element
 * @property {boolean} [isSet] a list in no order, to which both may add
 * @property {string[]} [governs] fields that make sense only together with this one's value
 */

/** A form's record of its fields. One that is hidden again stays, since its value does. */
export const useTraitsRecord = () =>
  useState(() => {
    const byName = new Map();
    return {
      set: (name, traits) => byName.set(name, traits),
      of: (path) => byName.get(path) ?? byName.get(path.replace(/[^.]+$/, '*')),
    };
  })[0];

export function useFieldTraits(form, name, traits) {
  useEffect(() => {
    if (traits) form.traits.set(name, traits);
  });
}
