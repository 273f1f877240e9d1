import { fold } from '../text/fold.js';
import { remembering } from './remember.js';

const WORD = /[^\s!-/:-@[-`{-~’“”«»–—]+/g;

const folded = remembering(fold);

/** A word of a name as its writer spelt it, with capitals and accents. */
export const asWritten = (name, { text }) =>
  name.text.match(WORD)?.findLast((written) => folded(written) === text) ?? text;

/** Neither a trade word, a code nor a brand. Brands have capitals, where a name has both cases. */
export const isUnknownWord = (name, { kind, role, head }) =>
  kind === null && role === 'word' && !/[A-Z]/.test(asWritten(name, head));

/** As a till writes names, but for a unit or two. */
export const isInCapitals = (name) => !/[a-z]{3}/.test(name);
