// What differs between a wanted name and an offered one, as data for screens to put into words.
import { CLOSENESS, compareMeasures } from './compareMeasures.js';
import { compareContainers, packOf } from './comparePacks.js';
import { compareWords, thingLikeness } from './compareWords.js';
import { doubtfulTerms, isTurnedRound } from './doubts.js';
import { isPrecisionTool } from './goods.js';
import { asWritten } from './spelling.js';

/** A list of one difference, or none if neither side has anything to say. */
const differenceOf = (kind, wanted, offered) =>
  wanted || offered ? [{ kind, wanted: wanted || null, offered: offered || null }] : [];

function textOfWords(name, parts) {
  const said = name.words.filter((word) => parts.some(({ words }) => words.includes(word)));
  return said.map((word) => asWritten(name.text, word)).join(' ');
}

/** The difference between the words of some terms of two names. */
export const wordDifference = (kind, { wanted, offered }, missing, added) =>
  differenceOf(kind, textOfWords(wanted, missing), textOfWords(offered, added));

const isSizeWord = ({ term }) => term.role === 'code' || term.kind === 'size';

/** Compares the words of two names: how alike their `wording` and things are, and their `differences`. */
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

const textOfMeasures = (measures) => [...new Set(measures.map(({ text }) => text))].join(', ');

/** A pack as `pricePerUnit` reads it back: "100 m" of "12 mm × 100 m", or "330 ml × 24". */
function textOfPack(pack) {
  const measures = pack?.measures ?? [];
  const contents = measures
    .filter(({ unit }) => unit)
    .map(({ number, unit }) => `${number} ${unit}`);
  const counts = measures.filter(({ unit }) => !unit).map(({ value }) => `× ${value}`);
  return [...contents, ...counts].join(' ');
}

/** Compares the sizes and packs of two names: the `agreement` and `share` of their measures, and their `differences`. */
export function compareSizes(wanted, offered) {
  const { agreement, share, pairs, missing, extra } = compareMeasures(
    wanted.measures,
    offered.measures,
  );
  const least = isPrecisionTool(offered.thing) ? CLOSENESS.same : CLOSENESS.equivalent;
  const rough = pairs.filter(({ closeness }) => closeness < least);
  // "Pencils 24" may or may not be a box of 24, but it is no other pack.
const isUnclear = (measure) => rough.some((pair) => pair.wanted.number === measure.number && pair.offered.number === measure.number);
const containers = compareContainers(wanted, offered);

  const [asked, given] = [
    [wanted, [...missing, ...rough.map((pair) => pair.wanted)], containers.wanted],
    [offered, [...extra, ...rough.map((pair) => pair.offered)], containers.offered],
  ].map(([name, left, ownContainers]) => {
    const pack = packOf(name);
    const sizes = left.filter((measure) => isUnclear(measure) || !pack?.measures.includes(measure));
    return {
      size: textOfMeasures(sizes),
      pack: `${textOfPack(pack)} ${textOfWords(name, ownContainers)}`.trim(),
      isOtherPack: sizes.length < left.length || ownContainers.length > 0,
    };
  });
  const differences = [
    ...differenceOf('size', asked.size, given.size),
    ...(asked.isOtherPack || given.isOtherPack ? differenceOf('pack', asked.pack, given.pack) : []),
  ];
  return { agreement, share, differences };
}
