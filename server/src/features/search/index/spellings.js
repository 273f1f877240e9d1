import { wordsOf } from '@lukluk/domain/text/fold';

/** 010-10723-03 is a code with or without its dashes, but 1/2 is not 12. */
export const isLongNumber = (joined) => /^\d{6,}$/.test(joined);

/** HR2470 or 42LG30, but not a size such as 100x50mm. */
export const isModelCode = (joined) => joined.length >= 5 && /[a-z]{2}\d|^[a-z]\d{3}/.test(joined);

/** The words of what stands between two spaces. T-shirt and KX-TG6700 are typed as one word too. */
export function spellingsOf(piece) {
  const words = wordsOf(piece);
  const joined = words.join('');
  return words.length > 1 && (/[a-z]/.test(joined) || isLongNumber(joined))
    ? [...words, joined]
    : words;
}

export const piecesOf = (text) => text?.split(/\s+/) ?? [];

/** The key of a word as a synonym. Tea is "thé" but not every "the", and large is no "4 L". */
export const keyIn = (language, stem) =>
  language === 'en' && stem.length > 1 ? stem : `${language} ${stem}`;
