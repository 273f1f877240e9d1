// Ranks the candidates for one item, and leaves out those that are not worth showing.
import { readNames, verdictOn } from '@lukluk/domain/names/compareNames';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
import { wordsOf } from '@lukluk/domain/text/fold';
import orderBy from 'lodash/orderBy.js';
import { isModelCode, piecesOf } from '../search/index/spellings.js';
import { compareLettering } from './lettering.js';

/**
 * @typedef {object} Match A product that may be the wanted item, with its names.
 * @property {string} id
 * @property {string} businessId
 * @property {string} fit
 * @property {object[]} differences
 * @property {number} score
 */

const WEIGHTS = { search: 0.4, lettering: 0.5, verdict: 0.1, sameCode: 0.25, otherSize: -0.03 };
// With this score a product is possible though its words do not bear that out.
const LEAST_SCORE = { related: 0, unclear: 0.4, otherThing: 0.55 };
// A model code says more than words.
const LEAST_WITH_A_CODE = 0.2;

const runTogether = (text) => wordsOf(text).join('');

const modelCodesIn = (names) =>
  names.flatMap(({ text }) => piecesOf(text).map(runTogether)).filter(isModelCode);

/** @returns {Match[]} the best first */
export function judge(item, products) {
  const ownNames = readNames(item);
  const namesOf = (named) => (named === item ? ownNames : readNames(named));
  const codes = modelCodesIn(ownNames);
  const hasCode = ({ text }) => codes.some((code) => runTogether(text).includes(code));
  const lettering = compareLettering(item, products);
  const matches = products.flatMap((product, at) => {
    const [wanted, offered] = sideBySide(item, product).map(namesOf);
    const { fit, differences, relation, score: verdictScore } = verdictOn(wanted, offered);
    const score =
      WEIGHTS.search * product.searchScore +
      WEIGHTS.lettering * lettering[at] +
      WEIGHTS.verdict * verdictScore +
      (offered.some(hasCode) ? WEIGHTS.sameCode : 0) +
      (fit === 'other_size' ? WEIGHTS.otherSize : 0);
    const isPossible =
      score >= LEAST_SCORE[relation] || (codes.length > 0 && score >= LEAST_WITH_A_CODE);
    return isPossible ? { ...product, fit, differences, score } : [];
  });
  return orderBy(matches, [({ fit }) => fit === 'sure', 'score'], ['desc', 'desc']);
}
