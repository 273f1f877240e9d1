// What differs between two names, as lists of `differenceShape`.
import { asWritten } from './spelling.js';

/** A list of one difference, or none if neither side has anything to say. */
export const differenceOf = (kind, wanted, offered) =>
  wanted || offered ? [{ kind, wanted: wanted || null, offered: offered || null }] : [];

/** The words of some terms, as a name writes them. */
export function textOfWords(name, parts) {
  if (parts.length === 0) return '';
  const words = new Set(parts.flatMap((part) => part.words));
  const said = name.words.filter((word) => words.has(word));
  return said.map((word) => asWritten(name, word)).join(' ');
}

/** The difference between the words of some terms of two names. */
export const wordDifference = (kind, { wanted, offered }, missing, added) =>
  differenceOf(kind, textOfWords(wanted, missing), textOfWords(offered, added));
