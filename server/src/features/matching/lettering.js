// Shops abbreviate, join and punctuate names in more ways than words can follow. Letters can.
import { remembering } from '@lukluk/domain/names/remember';
import { hasDigit } from '@lukluk/domain/names/tokens';
import { wordsOf } from '@lukluk/domain/text/fold';

// A trigram with a digit is part of a size or a model code, which tell products apart best.
const WEIGHT_OF_DIGITS = 2;

function trigramsOf(name) {
  const pieces = name.split(' ').map((piece) => wordsOf(piece).join(''));
  const letters = ` ${pieces.filter(Boolean).join(' ')} `;
  const trigrams = new Set();
  for (let at = 3; at <= letters.length; at++) trigrams.add(letters.slice(at - 3, at));
  return trigrams;
}

const namesOf = ({ nameEn, nameFr }) => [nameEn, nameFr].filter(Boolean).map(trigramsOf);

/**
 * For each product, from 0 to 1, how much of its lettering it shares with the item: the cosine of
 * their trigrams, where those that few of the products have weigh the most.
 */
export function compareLettering(item, products) {
  const [wanted, offered] = [namesOf(item), products.map(namesOf)];
  const uses = new Map();
  for (const trigrams of offered.flat())
    for (const trigram of trigrams) uses.set(trigram, (uses.get(trigram) ?? 0) + 1);

  const weightOf = remembering(
    (trigram) =>
      (hasDigit(trigram) ? WEIGHT_OF_DIGITS : 1) *
      Math.log(2 + offered.length / (uses.get(trigram) ?? 1)),
  );
  function weigh(trigrams, alsoIn) {
    let weight = 0;
    for (const trigram of trigrams) if (!alsoIn || alsoIn.has(trigram)) weight += weightOf(trigram);
    return weight;
  }
  const wantedWeights = wanted.map((name) => weigh(name));
  function cosinesOf(name) {
    const own = weigh(name);
    return wanted.map((other, at) => weigh(name, other) / Math.sqrt(own * wantedWeights[at]) || 0);
  }
  return offered.map((names) => Math.max(...names.flatMap(cosinesOf)));
}
