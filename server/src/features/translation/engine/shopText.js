import { languagesOf } from '@lukluk/domain/translation/jobs';
import uniqBy from 'lodash/uniqBy.js';
import upperFirst from 'lodash/upperFirst.js';
import QuickLRU from 'quick-lru';
import { checkedOutput } from './checks.js';
import { splitTerms } from './terms.js';

const REMEMBERED_PHRASES = 50_000;

/**
 * Makes a translator of shop text from a model that translates phrases. It returns a text for
 * each one given, or null where the model looped, or changed a number, code or brand.
 */
export function shopTextTranslator(translatePhrases, direction) {
  const { source } = languagesOf(direction);
  const sentences = new Intl.Segmenter(source, { granularity: 'sentence' });
  const remembered = new QuickLRU({ maxSize: REMEMBERED_PHRASES });

  // Models drop all but one of several sentences, and the line breaks between them.
  const piecesOf = (text) =>
    Array.from(sentences.segment(text), ({ segment }) => splitTerms(segment, source));

  async function translationsOf(pieces) {
    const distinct = uniqBy(pieces, 'phrase').filter(({ phrase }) => phrase);
    const translations = new Map(distinct.map(({ phrase }) => [phrase, remembered.get(phrase)]));
    const unknown = distinct.filter(({ phrase }) => translations.get(phrase) === undefined);
    const outputs = await translatePhrases(unknown.map(({ phrase }) => phrase));
    unknown.forEach((piece, index) => {
      const translation = checkedOutput(piece, outputs[index]);
      translations.set(piece.phrase, translation);
      remembered.set(piece.phrase, translation);
    });
    return translations;
  }

  return async (texts) => {
    const piecesByText = texts.map(piecesOf);
    const translations = await translationsOf(piecesByText.flat());
    return piecesByText.map((pieces, index) => {
      if (pieces.some(({ phrase }) => translations.get(phrase) === null)) return null;
      const joined = pieces
        .map(({ before, phrase, after }) => before + (translations.get(phrase) ?? '') + after)
        .join('');
      return /^\p{Lu}/u.test(texts[index]) ? upperFirst(joined) : joined;
    });
  };
}
