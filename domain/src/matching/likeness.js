// How alike two shops' names for a product are.
import { sumOf } from '../money/amounts.js';
import { compareSizes, splitSizes } from './sizes.js';
import {
  meanTheSame,
  namesAThing,
  stemLikeness,
  stemOfPhrase,
  tellingWords,
  weightOf,
} from './words.js';

// Finding the wanted words counts for more than having no others: shops add brands and details.
const WEIGHT_OF_WANTED = 0.75;
const SIZE_FACTORS = { agree: 1, unsure: 0.8, differ: 0.5 };
const LEAST_WORTH_SHOWING = 0.3;
const LEAST_LIKELY = 0.6;

function readName(name) {
  const { sizes, rest } = splitSizes(name);
  const words = tellingWords(rest);
  const stems = words.map((word) => stemOfPhrase([word]));
  const pairStems = words.slice(1).map((word, at) => stemOfPhrase([words[at], word]));
  return { sizes, words, stems, pairStems };
}

/** The sizes and words of each of the names that a product or a line has. */
export const readNames = ({ nameEn, nameFr }) => [nameEn, nameFr].filter(Boolean).map(readName);

/** Credits the two words of "paint brush" and the one of "paintbrush". */
function creditPairs(apart, apartCredits, other, otherCredits) {
  apart.pairStems.forEach((pairStem, at) => {
    const isSame = (stem) => meanTheSame(pairStem, stem);
    const found = other.stems.findIndex(isSame);
    if (found >= 0) otherCredits[found] = 1;
    if (found >= 0 || other.pairStems.some(isSame)) apartCredits.fill(1, at, at + 2);
  });
}

const creditsOf = ({ stems }, other) =>
  stems.map((stem) => Math.max(0, ...other.stems.map((its) => stemLikeness(stem, its))));

function shareCredited({ stems }, credits) {
  const weights = stems.map(weightOf);
  return sumOf(weights.map((weight, at) => weight * credits[at])) / (sumOf(weights) || 1);
}

function fitOf(sizes, wording, mayConflict) {
  if (sizes === 'differ') return 'other_size';
  if (sizes === 'unsure' || wording < LEAST_LIKELY) return 'possible';
  return mayConflict ? 'likely' : 'sure';
}

function compareNames(wanted, offered) {
  const [found, explained] = [creditsOf(wanted, offered), creditsOf(offered, wanted)];
  creditPairs(wanted, found, offered, explained);
  creditPairs(offered, explained, wanted, found);

  const wording =
    WEIGHT_OF_WANTED * shareCredited(wanted, found) +
    (1 - WEIGHT_OF_WANTED) * shareCredited(offered, explained);
  if (wording < LEAST_WORTH_SHOWING) return null;
  const sizes = compareSizes(wanted.sizes, offered.sizes);
  // An added word may be a brand, but it may also make green paint of white, or rice flour of rice.
  const added = offered.stems.filter((_, at) => explained[at] === 0);
  const isAnotherThing = found.length === 1 && added.some(namesAThing);
  const mayConflict = isAnotherThing || (found.includes(0) && added.length > 0);
  return { score: wording * SIZE_FACTORS[sizes], fit: fitOf(sizes, wording, mayConflict) };
}

/**
 * Compares two results of `readNames`: undefined for different things, otherwise a `score` up to 1
 * and one of FITS.
 */
export const likeness = (wantedNames, offeredNames) =>
  wantedNames
    .flatMap((wanted) => offeredNames.map((offered) => compareNames(wanted, offered)))
    .filter(Boolean)
    .sort((a, b) => b.score - a.score)[0];
