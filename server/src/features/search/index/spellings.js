import { wordsOf } from '@lukluk/domain/text/fold';

/** 010-10723-03 is a code with or without its dashes, but 1/2 is not 12. */
export const isLongNumber = (joined) => /^\d{6,}$/.test(joined);

/** HR2470, 42LG30 or 80311, but not a size such as 100x50mm or M12x100. */
export const isModelCode = (joined) =>
  joined.length >= 4 && /^(?![md]?\d*x\d)(?:[a-z].*\d|\d+[a-wyz]+\d|\d{5,}$)/.test(joined);

/** The words of what stands between two spaces. T-shirt and KX-TG6700 are typed as one word too. */
export function spellingsOf(piece) {
  const words = wordsOf(piece);
  const joined = words.join('');
  return words.length > 1 && (/[a-z]/.test(joined) || isLongNumber(joined))
    ? [...words, joined]
    : words;
}

export const runTogether = (text) => wordsOf(text).join('');

export const TRIGRAM = 3;

/**
 * Each three characters in a row as a number, which is quicker to file than a string. Outside ASCII
 * two may share one. A shorter text is its own key.
 */
export function trigramsOf(text) {
  if (text.length < TRIGRAM) return [text];
  const trigrams = [];
  for (let at = 0; at + TRIGRAM <= text.length; at++)
    trigrams.push(
      (text.charCodeAt(at) << 14) ^ (text.charCodeAt(at + 1) << 7) ^ text.charCodeAt(at + 2),
    );
  return trigrams;
}

export const piecesOf = (text) => text?.match(/\S+/g) ?? [];

/** The key of a word as a synonym. Tea is "thé" but not every "the", and large is no "4 L". */
export const keyIn = (language, stem) =>
  language === 'en' && stem.length > 1 ? stem : `${language} ${stem}`;
