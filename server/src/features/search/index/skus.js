// SKUs are nearly all different, so they are filed by their trigrams and not as words.
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import { createPostings, PLACE, slotOf } from './postings.js';
import { runTogether, TRIGRAM, trigramsOf } from './spellings.js';

function extentOf(text, sku) {
  if (fold(sku) === fold(text)) return 'exact';
  const [typed, whole] = [runTogether(text), runTogether(sku)];
  if (typed !== '' && typed === whole) return 'whole';
  return typed.length >= TRIGRAM && whole.includes(typed) ? 'part' : undefined;
}

/** @param {?string[]} skus by slot */
export function createSkus(skus) {
  const postings = createPostings();
  const skuAt = (posting) => skus[slotOf(posting)];

  return {
    add(slot, sku) {
      if (!sku) return;
      const parts = wordsOf(sku);
      const shortParts = parts.filter(({ length }) => length < TRIGRAM);
      for (const key of trigramsOf(parts.join('')).concat(shortParts))
        postings.listOf(key).post(slot, PLACE.surroundings);
    },

    /** The postings of SKUs with this whole part: "0042" or "xl" of BH-0042-XL. */
    withPart(part) {
      const found = postings.withAll(trigramsOf(part));
      return part.length < TRIGRAM
        ? found
        : found.filter((at) => wordsOf(skuAt(at)).includes(part));
    },

    /** The `slot` of each SKU that holds the text, whatever its punctuation, and to what `extent`. */
    holding: (text) =>
      [...postings.withAll(trigramsOf(runTogether(text)))]
        .map((posting) => ({ slot: slotOf(posting), extent: extentOf(text, skuAt(posting)) }))
        .filter(({ extent }) => extent),
  };
}
