// The verdict on an offered product: whether it is the wanted thing, and if not, what differs.
import { compareMeasures } from './compareMeasures.js';
import { compareSizes } from './compareSizes.js';
import { compareWording } from './compareWording.js';
import { findWords } from './compareWords.js';
import { wordDifference } from './differences.js';
import { isCloseTo } from './meanings.js';
import { readName } from './readName.js';
import { isUnknownWord } from './spelling.js';

const LEAST_RELATED = 0.3;
const LEAST_LIKELY = 0.6;
const SIZE_FACTORS = { same: 1, equivalent: 0.98, unstated: 0.8, different: 0.5 };
const DIFFERENCE_FACTORS = { thing: 0.5, word: 0.95, size: 0.9, pack: 0.95 };

/** Reads each of the names that a product or a line has. */
export function readNames({ nameEn, nameFr }) {
  const names = nameEn ? [readName(nameEn, 'en')] : [];
  if (nameFr && nameFr !== nameEn) names.push(readName(nameFr, 'fr'));
  return names;
}

/** One of a product's names, with the measures that only its other name gives. */
function withAllMeasures(name, names) {
  const other = names.find((one) => one !== name);
  const more = other ? compareMeasures(name.measures, other.measures).extra : [];
  return more.length > 0 ? { ...name, measures: [...name.measures, ...more] } : name;
}

const isQuality = ({ term }) => term.kind !== null && term.kind !== 'thing' && term.kind !== 'pack';

const isOneLanguage = ({ wanted, offered }) => wanted.language === offered.language;

/** Those of a name's words that none of the other product's names has. */
function foundNowhere(left, name, others) {
  if (left.length === 0) return left;
  const leftByEach = others.map((other) => findWords(name, other).left);
  return left.filter(({ term }) => leftByEach.every((its) => its.some((one) => one.term === term)));
}

/** What one pair of names says against two products, when another pair is the same. */
function objectionsOf(pair, wantedNames, offeredNames) {
  const { wanted, offered } = pair;
  if (isOneLanguage(pair) && pair.likeness === 0 && wanted.thing.kind && offered.thing.kind) {
    return pair.differences;
  }
  // Where each name has words of its own, those may be two translations of the same.
  const isReworded = pair.missing.length > 0 && pair.added.length > 0;
  const tellsIn = (name) => (left) =>
    isOneLanguage(pair)
      ? !(isReworded && isUnknownWord(name, left.term))
      : !isReworded && isQuality(left);
  return wordDifference(
    'word',
    pair,
    foundNowhere(pair.missing.filter(tellsIn(wanted)), wanted, offeredNames),
    foundNowhere(pair.added.filter(tellsIn(offered)), offered, wantedNames),
  );
}

const kindsOf = ({ differences }) => differences.map(({ kind }) => kind).join();

/** The pair that says the same as the best in the language of the wanted name, if there is one. */
const inOwnLanguage = (best, others) =>
  isOneLanguage(best)
    ? best
    : (others.find((pair) => isOneLanguage(pair) && kindsOf(pair) === kindsOf(best)) ?? best);

function fitOf(best, sizes, differences) {
  if (differences.length === 0 && best.wording >= LEAST_RELATED) return 'sure';
  const has = (list, kind) => list.some((difference) => difference.kind === kind);
  if (sizes.agreement === 'different' || has(best.differences, 'size')) return 'other_size';
  const isSizeUnsure =
    sizes.agreement === 'unstated' ||
    has(sizes.differences, 'pack') ||
    (best.wanted.measures.length === 0 && sizes.differences.length > 0);
  const isUnsure = isSizeUnsure || has(differences, 'thing') || best.wording < LEAST_LIKELY;
  return isUnsure ? 'possible' : 'likely';
}

const factorOf = (differences) =>
  differences.reduce((factor, { kind }) => factor * DIFFERENCE_FACTORS[kind], 1);

const scoreOf = ({ wording, differences }) => wording * factorOf(differences);

/** Whether each name is plainly of a thing that the other never mentions: roofing sheets and screws. */
function areOtherThings({ wanted, offered, likeness, missing, added }) {
  const isOwn = ({ thing }, left) =>
    thing.kind === 'thing' && left.some(({ words }) => words.includes(thing.head));
  return likeness === 0 && isOwn(wanted, missing) && isOwn(offered, added);
}

function relationOf(best) {
  const [wanted, offered] = [best.wanted.thing, best.offered.thing];
  if (wanted && offered && isCloseTo(offered, wanted)) return 'related';
  if (areOtherThings(best)) return 'otherThing';
  return best.wording < LEAST_RELATED ? 'unclear' : 'related';
}

/**
 * Compares two results of `readNames`, each with a name. Gives one of FITS, a `score` up to 1, the
 * `differences`, of which a sure fit has none, and the `relation` that the words bear out: `related`,
 * `otherThing`, or `unclear` where too few agree.
 */
export function judgeNames(wantedNames, offeredNames) {
  const pairs = wantedNames.flatMap((wanted) => offeredNames.map((offered) => [wanted, offered]));
  // Where both have two names, those in different languages can only raise objections.
  const crossed = pairs.length === 4 ? pairs.splice(1, 2) : [];
  const compare = ([wanted, offered]) => compareWording(wanted, offered);
  const [best, ...others] = pairs
    .map(compare)
    .sort((a, b) => scoreOf(b) - scoreOf(a) || isOneLanguage(b) - isOneLanguage(a));

  const wordDifferences =
    best.differences.length > 0
      ? inOwnLanguage(best, others).differences
      : [...others, ...crossed.map(compare)]
          .flatMap((pair) => objectionsOf(pair, wantedNames, offeredNames))
          .slice(0, 1);
  const sizes = compareSizes(
    withAllMeasures(best.wanted, wantedNames),
    withAllMeasures(best.offered, offeredNames),
  );
  const differences = [...wordDifferences, ...sizes.differences];
  return {
    fit: fitOf(best, sizes, differences),
    score: best.wording * SIZE_FACTORS[sizes.agreement] * factorOf(differences),
    differences,
    relation: relationOf(best),
  };
}

/** The verdict on related things, and otherwise undefined. */
export function compareNames(wantedNames, offeredNames) {
  if (wantedNames.length === 0 || offeredNames.length === 0) return undefined;
  const { relation, ...verdict } = judgeNames(wantedNames, offeredNames);
  return relation === 'related' ? verdict : undefined;
}
