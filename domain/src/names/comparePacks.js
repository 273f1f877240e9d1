// How the packs of two names compare, and how many of one make up the other.
import { compareMeasures } from './compareMeasures.js';
import { containersOf, isContainer } from './containers.js';
import { goodsCountedBy, isMadeToLength, isSet, isSizedByAmount, isSoldByLength } from './goods.js';
import { amountOf } from './packs.js';
import { isFilled } from './packWords.js';
import { readName } from './readName.js';

// "Wings 10 kg carton" is one pack, but "Tuna 185 g carton" is many.
const LIGHTEST_CARTON_G = 5000;
const INNER_CONTAINERS = ['bag', 'bottle', 'bucket', 'drum', 'jar', 'tin', 'tube'];
const ONE_PIECE = { kind: 'count', total: 1, measures: [] };

function kindsSoldBy({ thing, terms }) {
  if (!thing) return undefined;
  const isCut = isSoldByLength(thing) && !terms.some(isMadeToLength);
  return [...(isCut ? ['length'] : []), ...(isSizedByAmount(thing) ? [] : ['mass', 'volume'])];
}

/** The `amountOf` a name that says how much one gets, as opposed to how big the thing is. */
export const packOf = (name) =>
  name.terms.some(isSet) ? null : amountOf(name.measures, kindsSoldBy(name));

const isInner = ({ key }) => containersOf(key).some(({ name }) => INNER_CONTAINERS.includes(name));

/** Whether a container may hold any amount, for all that a name says: "Roofing screws, box". */
const hidesAmount = (term, { thing, measures }) =>
  !isFilled(term, measures) &&
  !goodsCountedBy(term)?.(thing) &&
  !measures.some(
    ({ kind, value }) =>
      kind === 'count' ||
      (isContainer(term.key, 'carton') && kind === 'mass' && value >= LIGHTEST_CARTON_G),
  );

const unsharedContainers = (name, other) =>
  name.terms.filter(
    ({ role, key }) =>
      role === 'pack' &&
      isContainer(key) &&
      !containersOf(key).some((one) => other.terms.some((term) => isContainer(term.key, one.name))),
  );

/** The containers, `wanted` and `offered`, by which two names may be different packs. */
export function compareContainers(wantedName, offeredName) {
  const wanted = unsharedContainers(wantedName, offeredName);
  const offered = unsharedContainers(offeredName, wantedName);
  const holdsGoods = (term) => isInner(term) && isFilled(term, wantedName.measures);
  if (wanted.some(holdsGoods) && offered.some(holdsGoods)) return { wanted, offered };
  return {
    wanted: wanted.filter((term) => hidesAmount(term, wantedName)),
    offered: offered.filter((term) => hidesAmount(term, offeredName)),
  };
}

const isSoldSingly = ({ words }) =>
  words.some(({ text }) => ['each', 'ea', 'unite'].includes(text));

/** How many packs named `to` hold as much as one named `from`, or null if that cannot be told. */
export function packRatio(from, to) {
  const names = [from, to].map((text) => readName(text ?? ''));
  const [a, b] = names.map((name) => packOf(name) ?? (isSoldSingly(name) ? ONE_PIECE : null));
  const { missing, extra } = compareMeasures(names[0].measures, names[1].measures);
  const containers = compareContainers(...names);
  const isHidden = [containers.wanted, containers.offered].some((terms, side) =>
    terms.some((term) => hidesAmount(term, names[side])),
  );
  if (isHidden) return null;
  if (missing.length + extra.length === 0) return 1;

  const isSize = (measure) => !a.measures.includes(measure) && !b.measures.includes(measure);
  if (!a || a.kind !== b?.kind || (missing.some(isSize) && extra.some(isSize))) return null;
  return a.total / b.total;
}

function convert(qty, from, to, round) {
  const ratio = packRatio(from, to);
  // Or 3 × (1 / 3) may round to 0.
  return ratio && round(Number((qty * ratio).toFixed(6)));
}

/** How many offered packs it takes to get `qty` wanted ones: 20 × 40 kg is 32 × 25 kg. Or null. */
export const packsNeeded = (qty, wanted, offered) => convert(qty, wanted, offered, Math.ceil);

/** How many whole wanted packs `qty` offered ones cover: 4 × 10 L covers 2 × 20 L. Or null. */
export const packsCovered = (qty, offered, wanted) => convert(qty, offered, wanted, Math.floor);
