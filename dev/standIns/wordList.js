import { shopTextTranslator } from '@lukluk/server/features/translation/engine/shopText';

const ENGLISH_TO_FRENCH = Object.entries({
  and: 'et',
  bag: 'sac',
  black: 'noir',
  blue: 'bleu',
  box: 'boîte',
  brush: 'pinceau',
  bucket: 'seau',
  cement: 'ciment',
  cordless: 'sans fil',
  door: 'porte',
  drill: 'perceuse',
  fish: 'poisson',
  for: 'pour',
  green: 'vert',
  hammer: 'marteau',
  nails: 'clous',
  of: 'de',
  oil: 'huile',
  paint: 'peinture',
  red: 'rouge',
  rice: 'riz',
  roofing: 'toiture',
  rope: 'corde',
  saw: 'scie',
  screws: 'vis',
  sheet: 'tôle',
  soap: 'savon',
  steel: 'acier',
  timber: 'bois',
  tools: 'outils',
  water: 'eau',
  white: 'blanc',
  with: 'avec',
});

const WORDS = {
  'en-fr': new Map(ENGLISH_TO_FRENCH),
  'fr-en': new Map(ENGLISH_TO_FRENCH.map((pair) => pair.toReversed())),
};

export const wordByWord = (direction) => async (phrases) =>
  phrases.map((phrase) =>
    phrase.replace(/\p{L}+/gu, (word) => WORDS[direction].get(word.toLowerCase()) ?? word),
  );

/** A stand-in for the translator: the real handling of shop text, around a few dozen words. */
export const wordListTranslator = {
  hasModel: () => true,
  translate: (texts, direction, { wording } = {}) =>
    shopTextTranslator(wordByWord(direction), direction)(texts, wording),
};
