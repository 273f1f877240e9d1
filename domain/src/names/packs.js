// How much a pack holds, by its measures alone. Nothing here needs the trade words.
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
 * `{ per, priceVt }` for a kg, litre, metre or piece of a pack, or null. `pack` is a side of a
 * `pack` difference ("12 × 330 ml"), or a whole name, whose every measure is then taken for content.
 */
export function pricePerUnit(pack, priceVt) {
  const amount = pack && priceVt !== null ? amountOf(readMeasures(pack)) : null;
  if (!amount) return null;
  const { per, size } = PRICED_PER[amount.kind];
  return { per, priceVt: Math.round((priceVt * size) / amount.total) };
}
