// Ways in which two names with all the same words may still be of different things.
import { fold } from '../text/fold.js';
import { ANOTHER_IN_THE_PLURAL, isPurpose, isTillOrder } from './goods.js';
import { meanTheSame } from './meanings.js';
import { soundOf } from './sounds.js';
import { isInCapitals, isUnknownWord } from './spelling.js';
import { isIncluded, termOfWord } from './terms.js';
import { isPlainlyAThing } from './things.js';

/** Whether a name's thing may also be something that the other's is not: a "bougie", a "hook". */
function mayMeanAnother({ thing, terms, measures }, { thing: other }) {
  const isOwn = (meaning) => meaning.kind === 'thing' && !other.meanings.includes(meaning);
  const isBorneOut = thing.language !== other.language && terms.length + measures.length > 1;
  return (
    thing.key !== other.key &&
    !isBorneOut &&
    meanTheSame(thing, other) &&
    thing.meanings.some(isOwn)
  );
}

/** The terms that come with a name's thing, but only describe the other's: "Charger with battery". */
const includedOnlyIn = (name, other) =>
  name.terms.filter(
    (term) =>
      isIncluded(term) &&
      isPlainlyAThing(term) &&
      other.terms.some(
        (its) => meanTheSame(term, its) && (its.link === null || its.link === 'for'),
      ) &&
      !other.terms.some(isIncluded),
  );

/** Whether a name's thing can be trusted. "Garlic powder" is also "Garlic, powdered". */
function isFirmThing({ thing }, other) {
  const beforeItsThing = other.terms[other.terms.indexOf(other.thing) - 1];
  return isPlainlyAThing(thing) || (thing.kind !== null && beforeItsThing?.key === thing.key);
}

/** Whether names with the same words are of different things: "Milk chocolate", "Chocolate milk". */
export function isTurnedRound(wanted, offered, likeness) {
  const isOneOfTwo = ({ terms }) => terms.some(({ link }) => link === 'and');
  if (isOneOfTwo(wanted) && isOneOfTwo(offered)) return false;
  // A size or an order of words in common settles a name that may be read either way.
  const isSettled =
    wanted.measures.length > 0 ||
    wanted.words.every(({ stem }, at) => stem === offered.words[at]?.stem);
  const isAnother = likeness === 0 || (likeness <= 0.5 && !isSettled);
  return isAnother && isFirmThing(wanted, offered) && isFirmThing(offered, wanted);
}

/** A name's terms of one kind, if the other has them in another order: "Black pen, red cap". */
function swappedIn(name, other) {
  const hasDirection = name.words.some(({ text }) => text === 'to');
  const placeOf = (term) => other.terms.findIndex((its) => meanTheSame(term, its));
  return ['colour', 'material', ...(hasDirection ? ['shape', null] : [])].flatMap((kind) => {
    const terms = name.terms.filter((term) => term.kind === kind && term.link !== 'and');
    return terms.length > 1 && placeOf(terms[0]) > placeOf(terms[1]) ? terms : [];
  });
}

/** A name's phrases that the other has only piecemeal: "Lamp oil" is no "Light oil". */
function takenApartIn(name, other) {
  const wordsOf = (term) => term.words.map((word) => termOfWord(word, term));
  const others = other.terms.flatMap((term) => [term, ...wordsOf(term)]);
  const isSwapped = (word) =>
    !others.some(({ key }) => key === word.key) && others.some((its) => meanTheSame(word, its));
  return name.terms.filter(
    (term) =>
      term.words.length > 1 &&
      term.language === other.language &&
      !other.terms.some((its) => meanTheSame(term, its)) &&
      // Tills turn a thing's words round, but "Light blue" is no "Blue light".
      (term.kind === 'colour' || wordsOf(term).some(isSwapped)),
  );
}

const areSpellings = ({ key: one }, { key: other }) =>
  one.startsWith(other) || other.startsWith(one) || soundOf(one) === soundOf(other);

/**
 * A name's words for things that the other swaps for a synonym, where two things stand together. They
 * may be a name that the trade words lack: "Rock salt" is no "Stone salt", nor a "Garlic bulb" a globe.
 */
function swappedInCompound(name, other) {
  const { terms } = name;
  const isNoun = (term) =>
    term.role === 'word' &&
    term.meanings.length > 0 &&
    term.meanings.every(({ kind }) => kind === 'thing' || kind === 'pack') &&
    !isPurpose(term);
  const isSwapped = (term) =>
    !other.terms.some((its) => areSpellings(term, its)) &&
    other.terms.some((its) => its.language === term.language && meanTheSame(term, its));
  return terms.filter(
    (term, at) =>
      term.words.length === 1 &&
      isNoun(term) &&
      [terms[at - 1], terms[at + 1]].some(
        (next) => next?.clause === term.clause && (isNoun(next) || isUnknownWord(name, next)),
      ) &&
      isSwapped(term),
  );
}

/** A name's terms with a word that is another thing in the other's number: "glass", "glasses". */
const otherNumberIn = (name, other) =>
  name.terms.filter(({ words }) =>
    words.some(
      ({ text, stem }) =>
        ANOTHER_IN_THE_PLURAL.has(stem) &&
        other.words.some((its) => its.stem === stem && its.text !== text) &&
        !other.words.some((its) => its.text === text),
    ),
  );

function isInTillOrder({ text, words, thing }) {
  const next = words[words.indexOf(thing.head) + 1];
  if (!next || thing.language !== 'en') return false;
  const [first, last] = [thing.head, next].map((word) => termOfWord(word, thing));
  return isTillOrder(first, last) && fold(text).includes(`${thing.head.text} ${next.text}`);
}

/** A name's terms, if one of the two is in a till's order with no capitals or size: "filter water". */
function turnedIn(name, other) {
  const turned = [name, other].filter(isInTillOrder);
  const isLikeATills = ({ text, measures }) => measures.length > 0 || isInCapitals(text);
  return turned.length === 1 && !isLikeATills(turned[0]) ? name.terms : [];
}

const DOUBTS = [
  includedOnlyIn,
  swappedIn,
  takenApartIn,
  swappedInCompound,
  otherNumberIn,
  turnedIn,
];

/** The terms of each of two names that leave it in doubt whether they are of the same thing. */
export function doubtfulTerms(a, b) {
  if (mayMeanAnother(a, b) || mayMeanAnother(b, a)) return [[a.thing], [b.thing]];
  const doubtsIn = (name, other) => DOUBTS.flatMap((termsIn) => termsIn(name, other));
  return [doubtsIn(a, b), doubtsIn(b, a)];
}
