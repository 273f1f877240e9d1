// Shops abbreviate, join and punctuate names in more ways than words can follow. Letters can.
import { fold } from '@lukluk/domain/text/fold';
import { trigramsOf } from '../search/index/spellings.js';

// Having the item's letters counts for more than having no others: shops add brands and details.
const WEIGHT_OF_WANTED = 0.7;

const lettersOf = (name) => ` ${fold(name)} `.replace(/[!-/:-@[-`{-~]/g, '').replace(/\s+/g, ' ');

const namesOf = ({ nameEn, nameFr }) =>
  [nameEn, nameFr].filter(Boolean).map((name) => new Set(trigramsOf(lettersOf(name))));

/**
 * For each product, from 0 to 1, how much of its lettering it shares with the item. The trigrams that
 * few of the products have weigh the most, since they are what tells one from another.
 */
export function compareLettering(item, products) {
  const [wanted, offered] = [namesOf(item), products.map(namesOf)];
  const uses = new Map();
  for (const trigrams of offered.flat())
    for (const trigram of trigrams) uses.set(trigram, (uses.get(trigram) ?? 0) + 1);

  const weightByUses = [];
  function weigh(trigrams, alsoIn) {
    let weight = 0;
    for (const trigram of trigrams) {
      if (alsoIn && !alsoIn.has(trigram)) continue;
      const count = uses.get(trigram) ?? 1;
      weight += weightByUses[count] ??= Math.log(1 + offered.length / count) ** 2;
    }
    return weight;
  }
  const wantedWeights = wanted.map((name) => weigh(name));
  function sharesOf(name) {
    const own = weigh(name) ** (1 - WEIGHT_OF_WANTED);
    return wanted.map(
      (other, at) => weigh(name, other) / (own * wantedWeights[at] ** WEIGHT_OF_WANTED),
    );
  }
  return offered.map((names) => Math.max(...names.flatMap(sharesOf)));
}
