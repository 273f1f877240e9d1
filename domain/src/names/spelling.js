import { fold } from '../text/fold.js';
import { onceForEach, remembering } from './remember.js';

const BETWEEN_WORDS = /[\s!-/:-@[-`{-~’“”«»–—]+/;

const folded = remembering(fold);

const spellingsIn = onceForEach(
  ({ text }) => new Map(text.split(BETWEEN_WORDS).map((written) => [folded(written), written])),
);

/** A word of a name as its writer spelt it, with capitals and accents. */
export const asWritten = (name, { text }) => spellingsIn(name).get(text) ?? text;

/** Neither a trade word, a code nor a brand. Brands have capitals, where a name has both cases. */
export const isUnknownWord = (name, { kind, role, head }) =>
  kind === null && role === 'word' && !/[A-Z]/.test(asWritten(name, head));

/** As a till writes names, but for a unit or two. */
export const isInCapitals = (name) => !/[a-z]{3}/.test(name);
