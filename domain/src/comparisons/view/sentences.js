import { i18n, stringsIn } from '../../text/i18n.js';

/** @typedef {{ text: string, strong: boolean }[]} Sentences */

/** @returns {Sentences} a string of the namespace, whose stressed words stand between `**` */
export const sentence = (language, key, facts = {}) =>
  // Split before it is filled in, since a shop's name may hold asterisks too.
  stringsIn(language, 'comparisons')(key, { count: facts.count, skipInterpolation: true })
    .split('**')
    .map((part, index) => ({
      text: i18n.services.interpolator.interpolate(part, facts, language),
      strong: index % 2 === 1,
    }));

const SPACE = { text: ' ', strong: false };

/** Leaves out whatever is not a sentence. */
export const inTurn = (...sentences) =>
  sentences
    .filter(Boolean)
    .flatMap((parts) => [SPACE, ...parts])
    .slice(1);

export const plainText = (sentences) => sentences.map(({ text }) => text).join('');

export const drawbackSentences = (language, { substituteCount, longestWaitDays }) => [
  substituteCount > 0 && sentence(language, 'drawbacks.substitutes', { count: substituteCount }),
  longestWaitDays > 0 && sentence(language, 'drawbacks.wait', { count: longestWaitDays }),
];
