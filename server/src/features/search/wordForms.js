// Singular and plural endings of English and French. A form that is no word matches nothing.
const ENDINGS = [
  ['', 's'],
  ['s', 'ses'],
  ['x', 'xes'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['o', 'oes'],
  ['y', 'ies'],
  ['f', 'ves'],
  ['ife', 'ives'],
  ['u', 'ux'],
  ['al', 'aux'],
  ['ail', 'aux'],
  ['foot', 'feet'],
  ['tooth', 'teeth'],
  ['mouse', 'mice'],
  ['man', 'men'],
  ['child', 'children'],
];
const CHANGES = ENDINGS.flatMap(([singular, plural]) => [
  [singular, plural],
  [plural, singular],
]);

const canInflect = (word) => /^[a-z]{2,}$/.test(word);

/** A folded word, with whatever its singular or plural could be. */
export function wordForms(word) {
  if (!canInflect(word)) return [word];
  const forms = CHANGES.filter(([ending]) => word.endsWith(ending)).map(
    ([ending, other]) => word.slice(0, word.length - ending.length) + other,
  );
  return [word, ...forms.filter(canInflect)];
}
