import { wordsOf } from '@lukluk/domain/text/fold';

/** The words of what stands between two spaces. T-shirt and KX-TG6700 are typed as one word too. */
export function spellingsOf(piece) {
  const words = wordsOf(piece);
  const joined = words.join('');
  return words.length > 1 && /[a-z]/.test(joined) ? [...words, joined] : words;
}

export const piecesOf = (text) => text?.split(/\s+/) ?? [];

/** The key of a word as a synonym. Tea is "thé" but not every "the", and large is no "4 L". */
export const keyIn = (language, stem) =>
  language === 'en' && stem.length > 1 ? stem : `${language} ${stem}`;
