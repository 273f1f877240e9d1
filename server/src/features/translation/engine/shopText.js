import { languagesOf } from '@lukluk/domain/translation/jobs';
import lowerFirst from 'lodash/lowerFirst.js';
import upperFirst from 'lodash/upperFirst.js';
import QuickLRU from 'quick-lru';
import { brandMasker } from './brands.js';
import { checkedOutput } from './checks.js';
import { splitTerms, widerSplits } from './terms.js';
import { tradeTranslation } from './tradePhrases.js';
import { typedTranslations } from './typedPairs.js';

const REMEMBERED_PHRASES = 50_000;

const hasCapital = (text) => /^\p{Lu}/u.test(text);

/** A first word in capitals, as in "LED bulb", stays so. */
function casedLike(phrase, translation) {
  if (hasCapital(phrase)) return upperFirst(translation);
  return hasCapital(translation.slice(1)) ? translation : lowerFirst(translation);
}

/**
 * Makes a translator of shop text from a model that translates phrases. It takes texts and the
 * shop's Wording, and asks the model only what neither that nor the trade words can tell. It returns
 * a text for each, or null where the model looped, or changed a number, code or brand.
 */
export function shopTextTranslator(translatePhrases, direction) {
  const { source } = languagesOf(direction);
  const sentences = new Intl.Segmenter(source, { granularity: 'sentence' });
  // All shops share it, so it holds only what the model said.
  const remembered = new QuickLRU({ maxSize: REMEMBERED_PHRASES });

  async function outputsFor(phrases) {
    const outputs = new Map(phrases.map((phrase) => [phrase, remembered.get(phrase)]));
    const unknown = [...outputs.keys()].filter((phrase) => outputs.get(phrase) === undefined);
    for (const [index, output] of (await translatePhrases(unknown)).entries()) {
      outputs.set(unknown[index], output);
      remembered.set(unknown[index], output);
    }
    return outputs;
  }

  /** A sentence split from its terms, with the translation if it is `known` without the model. */
  function pieceOf(sentence, typed) {
    const piece = splitTerms(sentence, source);
    for (const split of [...widerSplits(piece), piece]) {
      if (!split.phrase) return { ...split, known: '' };
      const known = typed.ofPhrase(split.phrase) ?? tradeTranslation(split.phrase, direction);
      if (known) return { ...split, known: casedLike(split.phrase, known) };
    }
    return piece;
  }

  /** The `phrases` of a text that need the model, and how to `finish` it from their outputs. */
  function draftOf(text, typed, mask) {
    const whole = typed.ofText(text);
    if (whole) return { phrases: [], finish: () => whole };
    const { masked, unmask } = mask(text);
    // Models drop all but one of several sentences, and the line breaks between them.
    const pieces = Array.from(sentences.segment(masked), ({ segment }) => pieceOf(segment, typed));
    return {
      phrases: pieces.filter(({ known }) => known === undefined).map(({ phrase }) => phrase),
      finish(outputs) {
        const middles = pieces.map(
          (piece) => piece.known ?? checkedOutput(piece, outputs.get(piece.phrase)),
        );
        if (middles.includes(null)) return null;
        const joined = pieces.map(({ before, after }, at) => before + middles[at] + after).join('');
        return unmask(hasCapital(text) ? upperFirst(joined) : joined);
      },
    };
  }

  return async (texts, { brands = [], pairs = [] } = {}) => {
    const mask = brandMasker(brands);
    const typed = typedTranslations(pairs, direction, mask);
    const drafts = texts.map((text) => draftOf(text, typed, mask));
    const outputs = await outputsFor(drafts.flatMap(({ phrases }) => phrases));
    return drafts.map(({ finish }) => finish(outputs));
  };
}
