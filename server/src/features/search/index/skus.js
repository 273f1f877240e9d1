// SKUs are nearly all different, so they are filed by runs of three characters and not as words.
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import { createPostings, PLACE, slotOf } from './postings.js';

const RUN = 3;

const bare = (sku) => wordsOf(sku).join('');

/** Numbers are quicker to file than strings. Two runs may share one, since each find is checked. */
function runsOf(text) {
  if (text.length < RUN) return [text];
  const runs = [];
  for (let at = 0; at + RUN <= text.length; at++)
    runs.push(
      (text.charCodeAt(at) << 14) ^ (text.charCodeAt(at + 1) << 7) ^ text.charCodeAt(at + 2),
    );
  return runs;
}

function extentOf(text, sku) {
  if (fold(sku) === fold(text)) return 'exact';
  const [typed, whole] = [bare(text), bare(sku)];
  if (typed !== '' && typed === whole) return 'whole';
  return typed.length >= RUN && whole.includes(typed) ? 'part' : undefined;
}

/** @param {?string[]} skus by slot */
export function createSkus(skus) {
  const postings = createPostings();
  const skuAt = (posting) => skus[slotOf(posting)];

  return {
    add(slot, sku) {
      if (!sku) return;
      const parts = wordsOf(sku);
      const shortParts = parts.filter(({ length }) => length < RUN);
      for (const key of runsOf(parts.join('')).concat(shortParts))
        postings.listOf(key).post(slot, PLACE.surroundings);
    },

    /** The postings of SKUs with this whole part: "0042" or "xl" of BH-0042-XL. */
    withPart(part) {
      const found = postings.withAll(runsOf(part));
      return part.length < RUN ? found : found.filter((at) => wordsOf(skuAt(at)).includes(part));
    },

    /** The `slot` of each SKU that holds the text, whatever its punctuation, and to what `extent`. */
    holding: (text) =>
      [...postings.withAll(runsOf(bare(text)))]
        .map((posting) => ({ slot: slotOf(posting), extent: extentOf(text, skuAt(posting)) }))
        .filter(({ extent }) => extent),
  };
}
