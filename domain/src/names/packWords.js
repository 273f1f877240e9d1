// Tells the bag of "bag of cement", which only holds the goods, from that of "school bag".
import { containersOf, isContainer } from './containers.js';
import { goodsCountedBy } from './goods.js';
import { amountOf } from './packs.js';

const mayBeGoods = ({ key, kind, role }) =>
  role === 'word' && (kind === 'thing' || kind === null) && !isContainer(key);

export const isPlural = ({ text, stem }) => text !== stem && /[^aiu]s$|x$/.test(text);

/** Whether a name's measures say how much is in a container. The tonnes of a bottle jack don't. */
export const isFilled = (term, measures) =>
  containersOf(term.key).some(({ holds }) =>
    amountOf(
      measures.filter(({ unit }) => unit !== 't'),
      holds,
    ),
  );

function holdsTheGoods(term, before, after, measures) {
  if (after?.clause === term.clause + 1 && after.link === 'for') return false;
  if (after?.clause === term.clause + 1 && after.link === 'of') return true;
  if (before?.clause !== term.clause) {
    if (before) return true;
    // "Bags cement" and "tin tuna", but not "pot stand" or "Bucket, mop".
    const isThingToo = term.kind !== 'pack' && !isPlural(term.words[0]);
    return after.clause === term.clause && (!isThingToo || isFilled(term, measures));
  }
  if (isContainer(term.key, 'pack') || isPlural(before.words.at(-1))) return true;
  // An empty container is sold by its volume, so "Oil can 500 ml" may hold no oil.
  const contents = measures.filter(({ kind }) => kind !== 'volume');
  return mayBeGoods(before) && term.kind === 'pack' && isFilled(term, contents);
}

function isPackWord(term, at, terms, measures) {
  const isCountedBy = goodsCountedBy(term);
  if (isCountedBy && terms.some((other) => other !== term && isCountedBy(other))) return true;
  return (
    isContainer(term.key) &&
    terms.some(mayBeGoods) &&
    holdsTheGoods(term, terms[at - 1], terms[at + 1], measures)
  );
}

/** Gives the role `pack` to the terms that only say what the goods come in. */
export function markPackWords(terms, measures) {
  terms.forEach((term, at) => {
    if (isPackWord(term, at, terms, measures)) term.role = term.words[0].role = 'pack';
  });
}
