// Which words of one name are found in another, in any spelling, order or language.
import { sumOf } from '../money/amounts.js';
import { isContainer } from './containers.js';
import { isListedUnder, meaningsBySound, meanTheSame, shareAMeaning } from './meanings.js';
import { onceForEach } from './remember.js';
import { USUAL_WORDS } from './smallWords.js';
import { stemOf } from './stems.js';
import { termOfWord } from './terms.js';

// Finding the wanted words counts for more than having no others: shops add brands and details.
const WEIGHT_OF_WANTED = 0.75;
const CREDIT_FOR_ALIKE = 0.75;
const SHORTEST_ABBREVIATION = 3;
const SHORTEST_MISSPELT = 5;
const SHORTEST_UNMISTAKABLE = 8;
const TINNED = ['tinned', 'canned', 'conserve'];

function differByOneLetter(shorter, longer) {
  let at = 0;
  while (at < shorter.length && shorter[at] === longer[at]) at++;
  return shorter.slice(shorter.length === longer.length ? at + 1 : at) === longer.slice(at + 1);
}

const isSpeltBySound = (term, known) =>
  term.kind === null &&
  known.kind !== null &&
  shareAMeaning(meaningsBySound(term.head.text), known.meanings);

const soundAlike = (a, b) => isSpeltBySound(a, b) || isSpeltBySound(b, a);

/** Whether one term may be a slip, an abbreviation or a spelling by sound of another. */
function lookAlike(a, b) {
  if (a.role !== 'word' || b.role !== 'word' || (a.kind && b.kind)) return false;
  const [shorter, longer] = a.key.length <= b.key.length ? [a, b] : [b, a];
  const { length } = shorter.key;
  return (
    (length >= SHORTEST_MISSPELT && differByOneLetter(shorter.key, longer.key)) ||
    (length >= SHORTEST_ABBREVIATION && !shorter.kind && longer.key.startsWith(shorter.key)) ||
    soundAlike(a, b)
  );
}

/** A long word that sounds like the name of a thing can be nothing else: "tarpolin". */
const isRespelling = (a, b) =>
  (a.kind ?? b.kind) === 'thing' &&
  (a.kind ? b : a).key.length >= SHORTEST_UNMISTAKABLE &&
  soundAlike(a, b);

const isTinOf = (a, b) => TINNED.includes(a.key) && isContainer(b.key, 'tin');

const isSame = (a, b) => meanTheSame(a, b) || isTinOf(a, b) || isTinOf(b, a) || isRespelling(a, b);

/** A name's terms, each word of its phrases by itself, and each two words run together. */
const readingsOf = onceForEach((name) => {
  const alone = name.terms
    .filter(({ key }) => key.includes(' '))
    .flatMap((term) => term.words.map((word) => termOfWord(word, term)));
  const joined = name.words.slice(1).map((word, at) => ({
    key: stemOf(name.words[at].text + word.text),
    words: [name.words[at], word],
  }));
  return { terms: [...name.terms, ...alone], joined };
});

/** From 0 to 1 for each word of a name, how surely the other has it. */
function creditsOf(name, other) {
  const own = readingsOf(name);
  const others = readingsOf(other);
  const credits = new Map();
  const credit = ({ words }, share) => {
    for (const word of words) if (!credits.has(word)) credits.set(word, share);
  };
  const hasKey = (terms, { key }) => terms.some((term) => term.key === key);
  for (const pair of own.joined) if (hasKey(others.terms, pair)) credit(pair, 1);
  for (const term of own.terms) {
    if (others.terms.some((its) => isSame(term, its)) || hasKey(others.joined, term))
      credit(term, 1);
  }
  for (const term of own.terms.filter(({ words }) => !credits.has(words[0]))) {
    const isAlike = (its) =>
      lookAlike(term, its) || isListedUnder(term, its) || isListedUnder(its, term);
    if (others.terms.some(isAlike)) credit(term, CREDIT_FOR_ALIKE);
  }
  return credits;
}

/** The `share` of a name that the other has, and its terms with words `left` that the other lacks. */
export function findWords(name, other) {
  const credits = creditsOf(name, other);
  const left = [];
  let found = 0;
  let all = 0;
  for (const term of name.terms) {
    const words = term.words.filter(
      (word) => credits.get(word) === 1 || !USUAL_WORDS.has(word.text),
    );
    if ((term.role === 'pack' && term !== name.thing) || words.length === 0) continue;
    // What a thing is counts for more than its brand or colour.
    const weight = term === name.thing || term.kind === 'thing' ? 2 : 1;
    found += (weight * sumOf(words.map((word) => credits.get(word) ?? 0))) / words.length;
    all += weight;
    const lacking = words.filter((word) => credits.get(word) !== 1);
    if (lacking.length > 0) left.push({ term, words: lacking });
  }
  return { share: found / (all || 1), left };
}

/** `wording` from 0 to 1, with what is `missing` from the offered name and what is `added` in it. */
export function compareWords(wanted, offered) {
  const found = findWords(wanted, offered);
  const explained = findWords(offered, wanted);
  return {
    wording: WEIGHT_OF_WANTED * found.share + (1 - WEIGHT_OF_WANTED) * explained.share,
    missing: found.left,
    added: explained.left,
  };
}

const headTermOf = (term) => termOfWord(term.head, term);

/** Whether a "handsaw" or a "scie égoïne" is a "saw", and a "baguette" is "bread". */
const isKindOf = (term, general) =>
  isListedUnder(term, general) ||
  meanTheSame(headTermOf(term), general) ||
  term.meanings.some(({ phrases }) =>
    phrases.some(({ stems, meaningsIn }) => meaningsIn.en && stems.at(-1) === general.key),
  );

function likenessOfThings(a, b) {
  if (isSame(a, b)) return 1;
  if (isKindOf(a, b) || isKindOf(b, a) || lookAlike(a, b)) return 0.9;
  return meanTheSame(headTermOf(a), headTermOf(b)) ? 0.7 : 0;
}

/** 1 if two names are of the same thing, 0 for an accessory or another thing, 0.5 if it is unclear. */
export function thingLikeness(wanted, offered) {
  if (!wanted.thing || !offered.thing) return 0.5;
  const mayBeSame = (thing) => offered.things.some((other) => likenessOfThings(thing, other) > 0);
  return likenessOfThings(wanted.thing, offered.thing) || (wanted.things.some(mayBeSame) ? 0.5 : 0);
}
