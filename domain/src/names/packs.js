// How much a pack holds, by its measures alone.
import { readMeasures } from './readMeasures.js';

const SHORTEST_RUN_MM = 1000;
// A roll is far longer than it is wide. A tarpaulin is not.
const LEAST_RUN_TO_WIDTH = 5;

const PRICED_PER = {
  mass: { per: 'kg', size: 1000 },
  volume: { per: 'litre', size: 1000 },
  length: { per: 'metre', size: 1000 },
  count: { per: 'piece', size: 1 },
};

function contentOf(measures, kind) {
  const [most, next] = measures
    .filter((measure) => measure.kind === kind)
    .sort((a, b) => b.value - a.value);
  if (kind !== 'length') return next ? undefined : most;
  const least = Math.max(SHORTEST_RUN_MM, (next?.value ?? 0) * LEAST_RUN_TO_WIDTH);
  return most?.unit && most.value >= least ? most : undefined;
}

/**
 * What a pack holds in all: `{ kind, total, measures }`, with the measures that say so, or null.
 * `kinds` are those by which the goods may be sold, besides their count.
 */
export function amountOf(measures, kinds = ['mass', 'volume', 'length']) {
  const content = kinds.map((kind) => contentOf(measures, kind)).find(Boolean);
  const said = measures.filter((measure) => measure === content || measure.kind === 'count');
  const total = said.reduce((product, { value }) => product * value, 1);
  if (said.length === 0 || total === 0) return null;
  return { kind: content?.kind ?? 'count', total, measures: said };
}

/**
 * How many `units` of a kg, litre, metre or piece a pack holds, as `{ per, units }`, or null. `pack` is
 * a side of a `pack` difference ("12 × 330 ml"), or a whole name, whose every measure is then content.
 */
export function unitsIn(pack) {
  const amount = pack && amountOf(readMeasures(pack));
  if (!amount) return null;
  const { per, size } = PRICED_PER[amount.kind];
  return { per, units: amount.total / size };
}

/** What each side of a match holds, or null if its `differences` name no other pack. */
export function packsOf(differences) {
  const packs = differences.find(({ kind }) => kind === 'pack');
  return packs ? { wanted: unitsIn(packs.wanted), offered: unitsIn(packs.offered) } : null;
}
