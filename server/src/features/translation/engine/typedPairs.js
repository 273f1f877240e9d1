// What a shop's own translations teach: whole texts, and their words apart from brand and size.
import { wordsOf } from '@lukluk/domain/text/fold';
import { languagesOf } from '@lukluk/domain/translation/jobs';
import { splitTerms } from './terms.js';

const endsOf = ({ before, after }) => String(wordsOf(`${before} ${after}`).sort());

/** Of several translations of one text, the first wins. */
function lookUpIn(pairs) {
  const targets = new Map(
    pairs.map(([source, target]) => [source.toLowerCase(), target]).reverse(),
  );
  return (source) => targets.get(source.toLowerCase());
}

/** "Rope 10 m" as "Cordage 10 m" teaches "rope". As "Cordage 30 ft" it is too free to learn from. */
export function typedTranslations(pairs, direction, mask) {
  const languages = languagesOf(direction);
  const phrases = pairs.flatMap((pair) => {
    const source = splitTerms(mask(pair.source).masked, languages.source);
    const target = splitTerms(mask(pair.target).masked, languages.target);
    const isWordForWord = source.phrase && target.phrase && endsOf(source) === endsOf(target);
    return isWordForWord ? [[source.phrase, target.phrase]] : [];
  });
  return {
    ofText: lookUpIn(pairs.map(({ source, target }) => [source, target])),
    ofPhrase: lookUpIn(phrases),
  };
}
