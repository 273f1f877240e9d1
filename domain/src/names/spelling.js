import { fold } from '../text/fold.js';

const BETWEEN_WORDS = /[\s!-/:-@[-`{-~’“”«»–—]+/;

/** A word of a name as its writer spelt it, with capitals and accents. */
export function asWritten(name, { text }) {
  const isPlain = !/[^ -~]/.test(name);
  const isIt = (written) => (isPlain ? written.toLowerCase() : fold(written)) === text;
  return name.split(BETWEEN_WORDS).find(isIt) ?? text;
}

/** Brands have capitals, where a name has both cases. */
export const isInLowerCase = (name, word) => !/[A-Z]/.test(asWritten(name, word));

/** As a till writes names, but for a unit or two. */
export const isInCapitals = (name) => !/[a-z]{3}/.test(name);
