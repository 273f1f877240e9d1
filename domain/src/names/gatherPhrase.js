import { shareAMeaning } from './meanings.js';
import { isIncluded, termOf } from './terms.js';
import { phraseFrom, phraseOf } from './tradeWords.js';

function englishPhraseOf(terms) {
  const phrase =
    phraseFrom(terms[0].words[0].stem)?.longer && phraseOf(terms.map(({ key }) => key));
  return phrase?.meaningsIn.en && phrase;
}

/** "Corrugated" adds nothing to "roof sheet", since a "corrugated sheet" is one too. */
const addsNothing = ({ key }, thing) =>
  thing.words.some(({ stem }) =>
    [phraseOf([key, stem]), phraseOf([stem, key])].some(
      (phrase) => phrase && shareAMeaning(phrase.meanings, thing.meanings),
    ),
  );

function phraseWith(thing, others) {
  if (others.some((term) => term === thing || term.role === 'pack' || isIncluded(term)))
    return undefined;
  const isImplied = others.length === 1 && addsNothing(others[0], thing);
  return englishPhraseOf([...others, thing]) ?? (isImplied && phraseOf([thing.key]));
}

/** Makes one term of "Milk, full cream", as if it were "full cream milk". Changes both arguments. */
export function gatherPhrase(thing, terms) {
  for (let at = terms.length - 1; at >= 0; at--) {
    if (!phraseFrom(terms[at].words[0].stem)) continue;
    for (const others of [terms.slice(at, at + 2), [terms[at]]]) {
      const phrase = phraseWith(thing, others);
      if (!phrase) continue;
      const words = [...others, thing].flatMap((term) => term.words);
      Object.assign(thing, termOf(words, phrase, thing), { role: 'word', head: thing.head });
      terms.splice(at, others.length);
      break;
    }
  }
}
