import { fold } from '../text/fold.js';
import { onceForEach, remembering } from './remember.js';

const BETWEEN_WORDS = /[\s!-/:-@[-`{-~’“”«»–—]+/;

const folded = remembering(fold);

const spellingsIn = onceForEach(
  ({ text }) => new Map(text.split(BETWEEN_WORDS).map((written) => [folded(written), written])),
);

/** A word of a name as its writer spelt it, with capitals and accents. */
export const asWritten = (name, { text }) => spellingsIn(name).get(text) ?? text;

/** Brands have capitals, where a name has both cases. */
export const isInLowerCase = (name, word) => !/[A-Z]/.test(asWritten(name, word));

/** As a till writes names, but for a unit or two. */
export const isInCapitals = (name) => !/[a-z]{3}/.test(name);
