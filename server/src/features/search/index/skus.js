// SKUs are nearly all different, so they are filed by runs of three characters and not as words.
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import { createPostings, PLACE, post, slotOf } from './postings.js';

const RUN = 3;

const bare = (sku) => wordsOf(sku).join('');

function runsOf(text) {
  const runs = [text.slice(0, RUN)];
  for (let end = RUN + 1; end <= text.length; end++) runs.push(text.slice(end - RUN, end));
  return runs;
}

function extentOf(text, sku) {
  if (fold(sku) === fold(text)) return 'exact';
  const [typed, whole] = [bare(text), bare(sku)];
  if (typed !== '' && typed === whole) return 'whole';
  return typed.length >= RUN && whole.includes(typed) ? 'part' : undefined;
}

export function createSkus() {
  const postings = createPostings();
  const skus = [];
  const skuAt = (posting) => skus[slotOf(posting)];

  return {
    add(slot, sku) {
      skus[slot] = sku;
      if (!sku) return;
      const parts = wordsOf(sku);
      const shortParts = parts.filter(({ length }) => length < RUN);
      for (const key of runsOf(parts.join('')).concat(shortParts))
        post(postings.listOf(key), slot, PLACE.surroundings);
    },

    /** The postings of SKUs with this whole part: "0042" or "xl" of BH-0042-XL. */
    withPart(part) {
      const found = postings.withAll(runsOf(part));
      return part.length < RUN ? found : found.filter((at) => wordsOf(skuAt(at)).includes(part));
    },

    /** The `slot` of each SKU that holds the text, whatever its punctuation, and to what `extent`. */
    holding: (text) =>
      postings
        .withAll(runsOf(bare(text)))
        .map((posting) => ({ slot: slotOf(posting), extent: extentOf(text, skuAt(posting)) }))
        .filter(({ extent }) => extent),
  };
}
