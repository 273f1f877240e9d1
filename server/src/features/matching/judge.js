// Ranks the candidates for one item, and leaves out those that are not worth showing.
import { isOtherThing } from '@lukluk/domain/matching/fits';
import { judgeNames, readNames } from '@lukluk/domain/names/compareNames';
import { meanTheSame } from '@lukluk/domain/names/meanings';
import { remembering } from '@lukluk/domain/names/remember';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { isModelCode, piecesOf, runTogether } from '../search/index/spellings.js';
import { compareLettering } from './lettering.js';

/**
 * @typedef {object} Match A product that may be the wanted item, with its names.
 * @property {string} id
 * @property {string} businessId
 * @property {string} fit
 * @property {object[]} differences
 * @property {number} score
 */

const WEIGHTS = { search: 0.4, lettering: 0.5, verdict: 0.1 };
// With this likeness a product is possible though its words do not bear that out.
const LEAST_LIKENESS = { related: 0, unclear: 0.4, otherThing: 0.55 };
// A model code says more than words.
const LEAST_WITH_A_CODE = 0.2;
// What sets apart products that are much alike.
const SIGNS = { sameCode: 0.15, otherCode: -0.2, sameMake: 0.08, otherColour: -0.12, misfit: -0.1 };

const lettersOf = remembering(runTogether);

function featuresOf(names) {
  const pieces = names.flatMap(({ text }) => piecesOf(text).map(lettersOf));
  const [lead] = names[0].terms;
  return {
    letters: pieces.join(''),
    codes: pieces.filter(isModelCode),
    make: lead?.kind === null ? lead.head.text : undefined,
    isInTradeWords: names[0].terms.every(({ kind }) => kind !== null),
    colours: names[0].terms.filter(({ kind }) => kind === 'colour'),
  };
}

const hasOwnColour = (one, other) =>
  one.colours.some((colour) => !other.colours.some((its) => meanTheSame(colour, its)));

function signsBetween(wanted, offered, { fit, differences }) {
  const sameCode = wanted.codes.some((code) => offered.letters.includes(code));
  const hasOwnCode = offered.codes.some((code) => !wanted.letters.includes(code));
  return {
    sameCode,
    otherCode: wanted.codes.length > 0 && !sameCode && hasOwnCode,
    sameMake: wanted.make && offered.letters.includes(wanted.make),
    otherColour: hasOwnColour(wanted, offered) && hasOwnColour(offered, wanted),
    // Among unknown words, the reader often takes the wrong one for the thing.
    misfit:
      !sameCode &&
      (fit === 'other_size' || (wanted.isInTradeWords && differences.some(isOtherThing))),
  };
}

/** @returns {Match[]} the best first */
export function judge(item, products) {
  if (products.length === 0) return [];
  const ownNames = readNames(item);
  const namesOf = (named) => (named === item ? ownNames : readNames(named));
  const features = featuresOf(ownNames);
  const lettering = compareLettering(item, products);
  const matches = products.flatMap((product, at) => {
    const [wanted, offered] = sideBySide(item, product).map(namesOf);
    const verdict = judgeNames(wanted, offered);
    const { fit, differences, relation } = verdict;
    const signs = signsBetween(features, featuresOf(offered), verdict);
    const likeness =
      WEIGHTS.search * product.searchScore +
      WEIGHTS.lettering * lettering[at] +
      WEIGHTS.verdict * verdict.score;
    const isPossible =
      likeness >= LEAST_LIKENESS[relation] ||
      signs.sameCode ||
      (features.codes.length > 0 && likeness >= LEAST_WITH_A_CODE);
    const score = likeness + sumBy(Object.keys(SIGNS), (sign) => (signs[sign] ? SIGNS[sign] : 0));
    return isPossible ? { ...product, fit, differences, score } : [];
  });
  return orderBy(matches, [({ fit }) => fit === 'sure', 'score'], ['desc', 'desc']);
}
