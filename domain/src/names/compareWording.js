import { compareWords, thingLikeness } from './compareWords.js';
import { wordDifference } from './differences.js';
import { doubtfulTerms, isTurnedRound } from './doubts.js';

const isSizeWord = ({ term }) => term.role === 'code' || term.kind === 'size';

/** `compareWords`, with the `likeness` of the two things and the `differences` in words. */
export function compareWording(wanted, offered) {
  const pair = { wanted, offered };
  const { wording, missing, added } = compareWords(wanted, offered);
  const likeness = thingLikeness(wanted, offered);
  const isThing = ({ term }) => term === wanted.thing || term === offered.thing;
  const isAnotherThing =
    wording > 0 &&
    (isTurnedRound(wanted, offered, likeness) ||
      (likeness <= 0.5 && [...missing, ...added].some(isThing)));
  const isOtherSize = missing.some(isSizeWord) && added.some(isSizeWord);

  const kindOf = (left) => {
    if (isAnotherThing && isThing(left)) return 'thing';
    return isOtherSize && isSizeWord(left) ? 'size' : 'word';
  };
  const ofKind = (kind) =>
    wordDifference(
      kind,
      pair,
      ...[missing, added].map((side) => side.filter((left) => kindOf(left) === kind)),
    );

  const differences = [
    ...(isAnotherThing ? wordDifference('thing', pair, [wanted.thing], [offered.thing]) : []),
    ...ofKind('word'),
    ...ofKind('size'),
  ];
  if (differences.length === 0 && wording > 0) {
    differences.push(...wordDifference('word', pair, ...doubtfulTerms(wanted, offered)));
  }
  return { wanted, offered, wording, missing, added, likeness, differences };
}
