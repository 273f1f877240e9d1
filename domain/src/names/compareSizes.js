import { CLOSENESS, compareMeasures } from './compareMeasures.js';
import { compareContainers, packOf } from './comparePacks.js';
import { differenceOf, textOfWords } from './differences.js';
import { isMeasuredInOrder, mustFitExactly } from './goods.js';

const textOfMeasures = (measures) => [...new Set(measures.map(({ text }) => text))].join(', ');

/** A pack as `unitsIn` reads it back: "100 m" of "12 mm × 100 m", or "330 ml × 24". */
function textOfPack(pack) {
  const measures = pack?.measures ?? [];
  const contents = measures
    .filter(({ unit }) => unit)
    .map(({ number, unit }) => `${number} ${unit}`);
  const counts = measures.filter(({ unit }) => !unit).map(({ value }) => `× ${value}`);
  return [...contents, ...counts].join(' ');
}

/** Whether two lengths that each name writes together have changed places: "8 × 10", "10 × 8". */
function areCrossed(one, other, names) {
  const [asked, given] = ['wanted', 'offered'].map((side) => {
    const [a, b, { measures }] = [one[side], other[side], names[side]];
    return a.text === b.text && a.kind === b.kind ? measures.indexOf(a) - measures.indexOf(b) : 0;
  });
  return asked * given < 0;
}

/** The pairs of measures that may be the same, but a person must say so. */
function roughPairs(pairs, names) {
  const { thing } = names.offered;
  const least = thing && mustFitExactly(thing) ? CLOSENESS.same : CLOSENESS.equivalent;
  const inOrder = thing && isMeasuredInOrder(thing) ? pairs : [];
  return pairs.filter(
    (pair) => pair.closeness < least || inOrder.some((other) => areCrossed(pair, other, names)),
  );
}

/** The `agreement` of two names' measures, and their `differences` in size and pack. */
export function compareSizes(wanted, offered) {
  const { agreement, pairs, missing, extra } = compareMeasures(wanted.measures, offered.measures);
  const rough = roughPairs(pairs, { wanted, offered });
  // "Pencils 24" may or may not be a box of 24, but it is no other pack.
  const isUnclear = (measure) =>
    rough.some(
      (pair) => pair.wanted.number === measure.number && pair.offered.number === measure.number,
    );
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
  return { agreement, differences };
}
