import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { restToBuy } from '../../src/comparisons/buyingOnce.js';
import { canMix, mixAfter } from '../../src/comparisons/moves.js';
import { cheapestLineIds } from '../../src/comparisons/split.js';
import {
  accepted,
  compare,
  comparisonOf,
  day,
  EXCL,
  INCL,
  NO_VAT,
  NOW,
  offer,
  pluck,
  ROOF_AND_SLAB,
} from './offers.js';

const [banyan, tamtam, coral] = ROOF_AND_SLAB;
const PART = { allowsPart: true };

/** One of each of A, B, C…, at these prices. A null is not available. */
const pricing = (number, prices, terms) =>
  offer(
    number,
    prices.map((price, index) => ['ABCDE'[index], 1, price ?? 1, price === null ? 0 : 1]),
    terms,
  );
const linesOf = ({ parts }) => pluck(parts, 'lineIds').flat().sort();

describe('the split', () => {
  test('gives the figures of the worked example', () => {
    const { offers, split } = compare(ROOF_AND_SLAB);
    assert.deepEqual(pluck(offers, 'totalVt'), [232_200, 235_279, 207_600]);
    assert.deepEqual([split.totalVt, split.savingVt], [224_641, 7559]);
    assert.deepEqual(split.parts, [
      { requestId: tamtam.id, revision: 1, lineIds: ['200', '203'], totalVt: 115_000 },
      { requestId: banyan.id, revision: 1, lineIds: ['101', '102'], totalVt: 109_641 },
    ]);
  });

  test('does without a refused substitute, and without an expired offer', () => {
    const refuse = { type: 'setRefused', lineId: '102', refused: true };
    assert.deepEqual(linesOf(compare(ROOF_AND_SLAB, refuse).split), ['101', '200', '202', '203']);
    assert.equal(compare([{ ...banyan, expiresAt: day(10) }, tamtam, coral]).split, null);
  });

  test('must save more than the second delivery costs', () => {
    const splitAt = (feeVt) =>
      compare([pricing(1, [100, 200], PART), pricing(2, [200, 100], { ...PART, feeVt })]).split;
    assert.equal(splitAt(100), null);
    assert.equal(splitAt(99).savingVt, 1);
  });

  test('has no saving without a complete offer, and must then cover more', () => {
    const { split } = compare([pricing(1, [100, null]), pricing(2, [null, 100])]);
    assert.deepEqual([split.totalVt, split.savingVt], [200, null]);
    const alike = [pricing(1, [100, 200, null], PART), pricing(2, [200, 100, null], PART)];
    assert.equal(compare(alike).split, null);
  });

  test('takes all of a whole-only offer, and buys no row twice', () => {
    const whole = pricing(1, [10, 300, null]);
    const { split } = compare([whole, pricing(2, [500, 100, 100], PART)]);
    assert.deepEqual(linesOf(split), ['100', '101', '202']);
    assert.equal(compare([whole, pricing(2, [null, 100, 100])]).split, null);
  });
});

describe('while two rows may be one item', () => {
  const withNails = (number, ...items) => offer(number, [['Nails', 1, 100], ...items], PART);
  const answer = (type) => ({ type, lineId: '101', otherLineId: '201' });

  for (const other of [
    ['Portland cement 40kg', 20, 1100],
    [' = Ciment 40 kg', 20, 1100],
    ['Cement 25 kg', 32, 700],
  ]) {
    test(`no split buys both Cement 40 kg and ${other[0]}`, () => {
      const requests = [withNails(1, ['Cement 40 kg', 20, 1200]), withNails(2, other)];
      const unanswered = compare(requests);
      assert.deepEqual([unanswered.split, canMix(unanswered)], [null, false]);
      assert.equal(restToBuy(compare([accepted(requests[0]), requests[1]]), NOW), null);
      assert.deepEqual(compare(requests, answer('pair')).bestRequestIds, ['2']);
      assert.equal(compare(requests, answer('keepApart')).split.rowsInFull, 3);
    });
  }

  test('each finds its match in the other language, however the lists are ordered', () => {
    const listOf = (number, names) =>
      offer(
        number,
        names.split(', ').map((name) => [name, 1, 9]),
      );
    const { nearMatches } = compare([
      listOf(1, 'Cement, Hammer, Sugar, Rice, Shovel, Wheelbarrow'),
      listOf(2, 'Brouette, Pelle, Riz, Sucre, Marteau, Ciment'),
    ]);
    assert.deepEqual(
      nearMatches.map(({ row, other }) => +row.id + +other.id),
      Array(6).fill(305),
    );
  });

  test('no split buys a long list twice', () => {
    const bolts = (name) =>
      Array.from({ length: 400 }, (_, row) => [`${name} M10 × ${row + 20} mm`, 1, 50]);
    const { split, nearMatches } = compare([
      offer(10, bolts('Galvanised coach bolt'), PART),
      offer(20, bolts('Coach bolt galv.'), PART),
    ]);
    assert.equal(split, null);
    assert.ok(nearMatches.every(({ row, other }) => other.id - row.id === 1000));
  });
});

describe('for any offers, the split', () => {
  const upTo = (max, min = 0) => fc.integer({ min, max });
  const answer = fc.constantFrom(2, 2, 2, 2, 2, 3, 1, 0, 0, { readyInDays: 9 });
  const terms = fc.record({
    shop: fc.constantFrom(NO_VAT, EXCL, INCL, { ...EXCL, vatRate: 12.5 }),
    feeVt: upTo(12),
    off: fc.constantFrom(0, 0, 5, 7.25, 100),
    allowsPart: fc.constantFrom(true, true, false),
    extras: fc.constantFrom([], [], [['Gift', 1, 3]]),
  });
  const offersOf = (rowCount) => {
    const lines = fc.array(fc.tuple(upTo(40), answer), {
      minLength: rowCount,
      maxLength: rowCount,
    });
    return fc.array(fc.tuple(lines, terms), { minLength: 2, maxLength: 4 });
  };
  const toItem = (line, row) => ['ABCDE'[row], 2, ...line];
  const anyRequests = upTo(4, 1)
    .chain(offersOf)
    .map((all) => all.map(([lines, given], index) => offer(index + 1, lines.map(toItem), given)));

  const supplies = ({ available, covers, readyInDays }) => available && covers >= 2 && !readyInDays;

  /** What taking `lineIds` scores, lower being better, or null if a shop would not allow it. */
  function scoreOf(requests, lineIds) {
    let [cost, shopCount] = [0, 0];
    for (const { shop, quotation } of requests) {
      const { lines, allowsPart, discountPercent, deliveryFeeVt } = quotation;
      const given = lines.filter(({ id }) => lineIds.includes(id));
      if (given.length === 0) continue;
      if (!allowsPart && given.length < lines.filter(supplies).length) return null;
      const goods = (allowsPart ? given : lines).reduce((sum, l) => sum + l.qty * l.unitPriceVt, 0);
      const vat = shop.pricesIncludeVat ? 0 : shop.vatRate;
      // These rates are all quarters, so this is exact.
      cost += (goods * (100 - discountPercent) + deliveryFeeVt * 100) * (100 + vat);
      shopCount += 1;
    }
    return [0 - lineIds.length, cost, shopCount];
  }

  function searchEveryAssignment(requests) {
    let assignments = [[]];
    for (const row of requests[0].lines.keys()) {
      const lines = requests.map(({ quotation }) => quotation.lines[row]).filter(supplies);
      assignments = assignments.flatMap((ids) => [ids, ...lines.map(({ id }) => [...ids, id])]);
    }
    return assignments
      .map((lineIds) => scoreOf(requests, lineIds))
      .filter(Boolean)
      .sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2])[0];
  }

  test('equals a search of every assignment, before rounding', () => {
    const seen = { splits: 0, withWhole: 0 };
    function check(requests) {
      const { split, rows, offers, verdict } = comparisonOf(requests, { neededBy: '2027-01-15' });
      const best = searchEveryAssignment(requests);
      assert.deepEqual(scoreOf(requests, cheapestLineIds(rows, offers)), best);

      const [rowCount, costVt, shopCount] = [-best[0], best[1] / 10_000, best[2]];
      const coversMore = offers.every(({ rowsInFull }) => rowsInFull < rowCount);
      const clearlySaves = verdict.totalVt > costVt + 2 * shopCount;
      if (!split) return assert.ok(!coversMore && !clearlySaves);

      const quoted = requests.flatMap(({ quotation }) => quotation.lines);
      const given = quoted.filter((line) => split.lineIds.has(line.id) && supplies(line));
      assert.deepEqual(scoreOf(requests, pluck(given, 'id')), best);
      assert.ok(shopCount > 1 && (coversMore || split.totalVt < verdict.totalVt));
      const isWhole = ({ requestId }) => !requests[requestId - 1].quotation.allowsPart;
      seen.splits += 1;
      seen.withWhole += split.parts.some(isWhole);
    }
    fc.assert(fc.property(anyRequests, check), { seed: 16, numRuns: 1000 });
    assert.ok(seen.splits > 200 && seen.withWhole > 50, JSON.stringify(seen));
  });
});

describe('moving a row', () => {
  test('adds the delivery of a new shop, and drops that of a shop left with nothing', () => {
    const judged = compare(ROOF_AND_SLAB);
    assert.equal(mixAfter(judged, ['300']).totalVt, 224_641 - 2000 + 5000);
    const allAtTamtam = mixAfter(judged, ['201', '202']);
    assert.deepEqual([allAtTamtam.totalVt, allAtTamtam.parts.length], [232_200, 1]);
  });

  test('does nothing where the line does not supply the row, or is gone', () => {
    const judged = compare(ROOF_AND_SLAB);
    assert.deepEqual(mixAfter(judged, ['302', '999']), judged.split);
  });

  test('brings all of a whole-only offer, or sends all of it away', () => {
    const judged = compare([pricing(1, [200, 200, null]), pricing(2, [100, 100, 100], PART)]);
    assert.deepEqual([judged.split, canMix(judged)], [null, true]);
    assert.deepEqual(linesOf(mixAfter(judged, ['100'])), ['100', '101', '202']);
    assert.deepEqual(linesOf(mixAfter(judged, ['100', '201'])), ['200', '201', '202']);
  });
});

test('after a choice, the rest comes from open offers that would sell nothing twice', () => {
  const restWith = (...rivals) => restToBuy(compare([accepted(coral), ...rivals]), NOW);
  assert.deepEqual(linesOf(restWith(banyan, tamtam)), ['102']);
  const wholeOnly = { ...tamtam, quotation: { ...tamtam.quotation, allowsPart: false } };
  assert.equal(restWith(wholeOnly), null);
});
