// Bislama writes English words as it says them. These steps bring both spellings to one key.
// Capitals stand for vowel sounds: I as in "rice", E at the front of the mouth, and A for the rest.
import { remembering } from './remember.js';

const CONSONANTS = [
  [/kn(?=[io])|^kn/, 'n'],
  [/^wr/, 'r'],
  [/wh/g, 'w'],
  [/mb$/, 'm'],
  [/igh|ig(?=n$)/g, 'I'],
  [/ph|v/g, 'f'],
  [/th/g, 't'],
  [/sch/g, 'sk'],
  [/t?ch|sh|dg(?=e)/g, 'ss'],
  [/c(?=[eiy])|(?<!g)g(?=e|in)|[jz]/g, 's'],
  [/qu/g, 'kw'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
];

const VOWELS = [
  [/[iy]re$|aea$|(?<=^[^aeiou]+)[iy]er$/, 'IA'],
  [/ai|ay/g, 'e'],
  [/ae|(?<=^[^aeiou]*)[iy](?=[^aeiou]e$)|(?<=^[^aeiou]+)(?:ie$|y(?=$|w))/g, 'I'],
  [/(?<=^[^aeiouw]*)a(?=[^aeiouwy](?:e|er|le)$)/, 'e'],
  [/er$/, 'a'],
  [/(?<=[^aeiou])le$/, 'el'],
  [/(?<=[aeiouyI].*[^aeiou])e$/, ''],
  [/(?<=[aeiou])r(?![aeiouyr])/g, ''],
  [/ew|[aou][aeiouy]*(?:w(?!o)[aeiou]*)?/g, 'A'],
  [/(?:[ei]|(?<!^)y)[aeiouyA]*/g, 'E'],
];

// Only the first vowel is said clearly, and a word's last consonant is often dropped.
const SLURS = [
  [/(.)\1+/g, '$1'],
  [/(?<=[nlsk])[td]$|(?<=m)p$|(?<=n)(?:g?k$|g(?=k|$))/g, ''],
  [/(?<=[AEI].*)[AEI](?=.)/g, ''],
];

const STEPS = [...CONSONANTS, ...VOWELS, ...SLURS];
const LONGEST_WORD = 40;

/** A key that is equal for folded words that sound alike: "simen" and "cement". */
export const soundOf = remembering((word) =>
  STEPS.reduce(
    (sound, [spelling, said]) => sound.replace(spelling, said),
    word.slice(0, LONGEST_WORD),
  ),
);
