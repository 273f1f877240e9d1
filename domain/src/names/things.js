// Which term of a name is the thing itself: a "saw blade" is a blade, and so is a "lame de scie".
import { isContainer } from './containers.js';
import { isPart, isPurpose, isTillOrder } from './goods.js';
import { isFilled, isPlural } from './packWords.js';
import { onFirstUse } from './remember.js';
import { USUAL_WORDS } from './smallWords.js';
import { isInCapitals } from './spelling.js';
import { allPhrases } from './tradeWords.js';

// How surely a term names a thing.
const RANKS = { none: 0, quality: 1, unknown: 2, sometimes: 3, thing: 4 };
// Most names in capitals keep the order of English, so turning one round takes a clear lead.
const LEAD_TO_TURN = 0.15;
const LINKS_AFTER_SUBJECT = ['for', 'of', 'with'];

/** For each stem, how many English phrases for things have it, and how many end in it. */
const placesInPhrases = onFirstUse(() => {
  const places = new Map();
  for (const { stems, meaningsIn } of allPhrases()) {
    if (stems.length === 1 || meaningsIn.en?.[0].kind !== 'thing') continue;
    stems.forEach((stem, at) => {
      const { last = 0, all = 0 } = places.get(stem) ?? {};
      places.set(stem, { last: last + (at === stems.length - 1 ? 1 : 0), all: all + 1 });
    });
  }
  return places;
});

const isQuality = ({ kind }) => kind !== 'thing' && kind !== 'pack';

function rankOf(term) {
  if (term.role !== 'word') return RANKS.none;
  if (isPart(term) || isContainer(term.key)) return RANKS.thing;
  if (USUAL_WORDS.has(term.head.text)) return RANKS.none;
  if (!term.kind) return placesInPhrases().get(term.key)?.last ? RANKS.thing : RANKS.unknown;
  if (term.kind !== 'thing') return RANKS.quality;
  return isPurpose(term) || term.meanings.some(isQuality) ? RANKS.sometimes : RANKS.thing;
}

/** Whether a term is nothing but the name of a thing. */
export const isPlainlyAThing = (term) =>
  rankOf(term) === RANKS.thing && !term.meanings.some(isQuality);

/** From 0 to 1, how often a term is what the trade's phrases end in: "tank" more than "water". */
function habitOf(term) {
  if (isPart(term)) return 1;
  const { last = 0, all = 0 } = placesInPhrases().get(term.head.stem) ?? {};
  return (last + 1) / (all + 2);
}

/** The terms before "for", "of" or "with", unless those only describe or pack what follows. */
function subjectOf(terms) {
  const end = terms.findIndex(({ link, clause }, at) => {
    if (!LINKS_AFTER_SUBJECT.includes(link) || terms[at - 1].clause === clause) return false;
    return terms.some((term, place) => place < at && rankOf(term) >= RANKS.unknown);
  });
  return end < 0 ? terms : terms.slice(0, end);
}

/** The surest names of things in the first clause that has one. */
function candidatesIn(terms) {
  const ranks = terms.map(rankOf);
  const best = Math.max(...ranks);
  const surest = terms.filter((_, at) => ranks[at] === best);
  // "Salt and vinegar chips" are chips.
  const joined = surest.filter(({ link }) => link === 'and');
  const { clause } = joined.length > 1 ? joined[0] : surest[0];
  return surest.filter((term) => term.clause === clause);
}

/** The order of two things in one clause: English ends with what is sold, and tills begin with it. */
function readingsOf(first, last, { text, measures }, closing) {
  const isFirstPlural = isPlural(first.head);
  // English puts no plural before a thing: "Noodles chicken".
  if (isFirstPlural !== isPlural(last.head)) {
    return isFirstPlural && !isPart(last) ? [first] : [last];
  }
  if (isTillOrder(first, last)) return [first];
  if (!isInCapitals(text) && rankOf(closing) !== RANKS.quality) return [last];
  const leads = habitOf(first) > habitOf(last) + LEAD_TO_TURN;
  if (leads && (measures.length > 0 || isPart(first))) return [first, last];
  return isPart(last) ? [last] : [last, first];
}

/** The terms that a name may be the name of, the likeliest first. There are two at most. */
export function findThings(name) {
  const { text, terms, language, measures } = name;
  if (terms.length <= 1) return terms;
  const candidates = candidatesIn(subjectOf(terms));
  const first = candidates[0];
  const last = candidates.at(-1);
  if (language === 'fr') return [first];

  // "Coke can 330 ml" is more likely to be full than empty.
  const before = terms[terms.indexOf(last) - 1];
  if (
    before?.clause === last.clause &&
    last.kind === 'pack' &&
    rankOf(before) >= RANKS.unknown &&
    isFilled(last, measures)
  ) {
    return [before, last];
  }
  const closing =
    terms.findLast(({ clause, role }) => clause === last.clause && role === 'word') ?? last;
  if (closing !== last && rankOf(closing) === RANKS.unknown && !isPlural(last.head)) {
    // An unknown last word is a thing in "Timber preservative", and a brand in "Rice Calrose".
    // In capitals, "MEAT MINCER" is told from "BEER TUSKER 330ML" only by having no size.
    const isTool = /[eo]r$/.test(closing.key) && measures.length === 0;
    return isTool || text.includes(closing.head.text) ? [closing, last] : [last, closing];
  }
  return first === last ? [last] : readingsOf(first, last, name, closing);
}
