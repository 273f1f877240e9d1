import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { joinsAsChoice } from '../../src/comparisons/choice.js';
import { missingFrom } from '../../src/comparisons/purchases.js';
import { addMatchedLines, rowsAfterSwap } from '../../src/comparisons/rowEdits.js';
import { suggestPairs } from '../../src/comparisons/suggestions.js';
import {
  accepted,
  compare,
  comparisonOf,
  day,
  EXCL,
  INCL,
  instead,
  NO_VAT,
  NOW,
  offer,
  pluck,
  ROOF_AND_SLAB,
  WAITING,
} from './offers.js';

const roof = (sheet, screws, timber) => [
  ['Sheet', 40, ...sheet],
  ['Screws', 6, screws],
  ['Timber', 20, ...timber],
];
const ROOF = [
  offer(1, roof([3400, 30], 2200, [2500]), { shop: INCL, feeVt: 5000 }),
  offer(2, roof([3000], 1800, [2000, 0]), { shop: EXCL, feeVt: 3000 }),
  offer(3, roof([2950], 1900, [2200]), { shop: EXCL, feeVt: 2000 }),
  offer(4, roof([3300], 2150, [2400]), { feeVt: 4000 }),
];
const [coral, banyan, reef, tamtam] = ROOF;

const judgement = ({ verdict, offers, rows, split }) => ({ verdict, offers, rows, split });

describe('a substitute', () => {
  const offering = (name) => offer(1, [['Paint 20 L', 2, 9000, instead(name, 4, 2)]]);
  const plain = (price) => offer(2, [['Paint 20 L', 2, price]]);

  test('counts for what it covers, and its smaller pack is not the lowest', () => {
    const { rows, bestRequestIds } = compare([offering('Paint 10 L'), plain(17_000)]);
    assert.deepEqual(bestRequestIds, ['2']);
    assert.deepEqual(pluck(rows[0].cells, 'suppliedQty'), [2, 2]);
    assert.deepEqual(pluck(rows[0].cells, 'lowest'), [true, false]);
  });

  test('is missing once refused, until the shop offers another', () => {
    const refuse = { type: 'setRefused', lineId: '100', refused: true };
    const { rows, offers } = compare([offering('Paint 10 L'), plain(19_000)], refuse);
    assert.deepEqual(pluck(offers, 'standing'), ['complete', 'incomplete']);
    const corrected = comparisonOf([offering('Gloss 10 L'), plain(19_000)], { rows });
    assert.deepEqual(corrected.bestRequestIds, ['1']);
    assert.throws(() => compare(ROOF, refuse), { code: 'no_substitute' });
  });
});

test('a line that is ready after the day needed is missing, and left out of the total', () => {
  const banyanBy = (neededBy) =>
    comparisonOf(ROOF_AND_SLAB, { neededBy }).offers.find(({ requestId }) => requestId === '1');
  assert.equal(banyanBy('2027-01-24').complete, true);
  for (const neededBy of ['2027-01-23', '2027-01-01']) {
    const { complete, lineIds } = banyanBy(neededBy);
    assert.deepEqual([complete, lineIds], [false, ['100', '101', '102']]);
  }
});

test('extras and dropped rows count against an offer only where it must be taken whole', () => {
  const items = (price) => ['Rice', 'Oil'].map((name) => [name, 1, price]);
  const extras = [['Bag', 1, 50]];
  const requests = [
    offer(1, items(100), { extras }),
    offer(2, items(200), { extras, allowsPart: true }),
  ];
  const { offers } = compare(requests, { type: 'setDropped', lineId: '101', dropped: true });
  assert.deepEqual(
    offers.map(({ totalVt, extrasVt, lineIds }) => [totalVt, extrasVt, lineIds]),
    [
      [200, 0, ['200']],
      [250, 150, ['100', '101', '102']],
    ],
  );
});

describe('four whole-only offers', () => {
  const { offers, verdict, rows, sameGoods } = compare(ROOF);

  test('give their totals and their Same goods, complete offers first', () => {
    assert.deepEqual(pluck(offers, 'totalVt'), [196_900, 201_710, 153_870, 170_200]);
    assert.deepEqual(pluck(offers, 'sameGoodsVt'), [111_900, 114_885, 115_920, 115_200]);
    assert.deepEqual(pluck(offers, 'deliveryVt'), [4000, 2300, 3450, 5000]);
    assert.deepEqual(pluck(sameGoods.items, 'qty'), [30, 6]);
  });

  test('name the best offer, the saving and the shortfalls', () => {
    assert.deepEqual([verdict.code, verdict.requestIds, verdict.savingVt], ['best', ['4'], 4810]);
    assert.deepEqual(pluck(offers, 'shortfalls').flat(), [
      { rowId: '102', supply: 'unavailable', suppliedQty: 0, wantedQty: 20 },
      { rowId: '100', supply: 'short', suppliedQty: 30, wantedQty: 40 },
    ]);
  });

  test('mark the lowest amount with VAT', () => {
    assert.deepEqual(pluck(rows[1].cells, 'costVt'), [12_900, 13_110, 12_420, 13_200]);
    assert.deepEqual(pluck(rows[1].cells, 'lowest'), [false, false, true, false]);
  });
});

describe('the verdict', () => {
  test('shows a tie as one', () => {
    const { verdict } = compare(
      [100, 100, 130].map((price, i) => offer(i + 1, [['Rice', 1, price]])),
    );
    assert.deepEqual([verdict.code, verdict.requestIds, verdict.savingVt], ['tie', ['1', '2'], 30]);
  });

  test('has no best without a complete offer', () => {
    const { verdict, bestRequestIds } = compare([coral, banyan]);
    assert.deepEqual([verdict.code, bestRequestIds], ['none_complete', []]);
  });

  test('passes to the next offer at the instant of expiry', () => {
    const { verdict, offers } = compare([{ ...tamtam, expiresAt: day(10) }, reef]);
    assert.deepEqual([verdict.code, verdict.requestIds], ['only_complete', ['3']]);
    assert.deepEqual(pluck(offers, 'standing'), ['complete', 'closed']);
  });

  test('waits while no shop has priced anything, and gives such a shop no total', () => {
    const nothing = offer(5, [['Sheet', 40, 3000, 0]], { feeVt: 500 });
    const { verdict, offers } = compare([nothing, { ...reef, ...WAITING }]);
    assert.equal(verdict.code, 'waiting');
    assert.deepEqual(pluck(offers, 'totalVt'), [null, null]);
  });

  test('points out collection set against delivery', () => {
    const against = (deliveryMethod) => compare([reef, { ...tamtam, deliveryMethod }]).verdict;
    assert.equal(against('collection').mixesDelivery, true);
    assert.equal(against('subcontractor').mixesDelivery, false);
  });
});

describe('rows', () => {
  const named = (...names) => names.map((name, index) => offer(index + 1, [[name, 1, 100]]));
  const rowCount = (...names) => compare(named(...names)).rows.length;
  const pair = { type: 'pair', lineId: '100', otherLineId: '200' };

  test('join names that are equal but for case, accents and spacing, in either language', () => {
    assert.equal(rowCount('Tôle 3 m', 'TOLE  3m'), 1);
    assert.equal(rowCount('Rice', 'Riz', 'Rice = Riz'), 1);
    assert.equal(rowCount('Pipe 1 1/2', 'Pipe 11/2'), 2);
  });

  test('only suggest a near match, and never count the missing item as free', () => {
    const requests = named('Galvanised nails 75 mm', 'Nails galv. 75mm', 'Nails galv. 50mm');
    const { rows, bestRequestIds } = compare(requests);
    assert.deepEqual(bestRequestIds, []);
    assert.deepEqual(
      suggestPairs(rows).map(({ row, other }) => [row.id, other.id]),
      [['100', '200']],
    );
    assert.deepEqual(suggestPairs(compare(requests, { ...pair, type: 'keepApart' }).rows), []);
  });

  test('stay apart once unpaired, even with equal names', () => {
    const { rows } = compare(named('Rice', 'Rice'), { type: 'unpair', lineId: '200' });
    assert.equal(rows.length, 2);
    assert.deepEqual(suggestPairs(rows), []);
  });

  test('want the largest quantity, unless a line is the same amount in another pack size', () => {
    const requests = [offer(1, [['Rice 40 kg', 5, 1900]]), offer(2, [['Small rice', 10, 1000, 9]])];
    assert.equal(compare(requests, pair).rows[0].wantedQty, 10);

    const marked = compare(requests, pair, {
      type: 'setSameAmount',
      lineId: '200',
      sameAmount: true,
    });
    assert.deepEqual([marked.rows[0].wantedQty, marked.bestRequestIds], [5, ['1']]);
    assert.deepEqual(pluck(marked.rows[0].cells, 'supply'), ['full', 'short']);
    assert.deepEqual(pluck(marked.offers, 'sameGoodsVt'), [8550, 9000]);
  });

  test('never take half the cement for all of it, whether it was asked for or paired', () => {
    const requests = [
      offer(1, [['Cement 40 kg', 20, 1200]]),
      offer(2, [['Cement 20 kg', 20, 700]]),
    ];
    const sent = requests.map((request) => ({ request, matches: [{ item: 0 }] }));
    const rows = addMatchedLines({ requests: [], rows: [] }, sent, { itemLineIds: [null] });
    for (const made of [comparisonOf(requests, { rows }), compare(requests, pair)]) {
      assert.deepEqual(made.bestRequestIds, ['1']);
      assert.deepEqual(made.offers[1].shortfalls, [
        { rowId: '100', supply: 'short', suppliedQty: 20, wantedQty: 40 },
      ]);
    }
  });

  test('work out each pack again when pairing makes the row want more', () => {
    const requests = [
      offer(1, [['Cement 40 kg', 20, 1200]]),
      offer(2, [['Cement 25 kg', 32, 700]]),
      offer(3, [['Portland cement 40 kg', 30, 1200]]),
    ];
    const marked = [pair, { type: 'setSameAmount', lineId: '200', sameAmount: true }];
    const { rows, bestRequestIds } = compare(requests, ...marked, { ...pair, otherLineId: '300' });
    assert.deepEqual([rows[0].wantedQty, rows[0].packsNeeded], [30, { 200: 48 }]);
    assert.deepEqual(bestRequestIds, ['3']);
  });

  test('keep their name in each language, when paired and when a shop is asked again', () => {
    const [{ nameEn, nameFr }] = compare(named(' = Riz', 'Rice'), pair).rows;
    assert.deepEqual([nameEn, nameFr], ['Rice', 'Riz']);

    const [english, french, again] = named('Rice', 'Riz', 'Rice');
    const rows = rowsAfterSwap(compare([english, french], pair), [french, again]);
    assert.deepEqual(pluck(comparisonOf([french, again], { rows }).rows, 'name'), ['Rice']);
  });

  test('mark the cheaper of two pack sizes without multiplying a rounded price', () => {
    const box = offer(1, [['Nails, box of 1000', 1, 3200]]);
    const loose = offer(2, [['Nail', 1000, 3]], { shop: EXCL });
    const sameAmount = { type: 'setSameAmount', lineId: '200', sameAmount: true };
    const { rows, offers } = compare([box, loose], pair, sameAmount);
    assert.deepEqual(pluck(offers, 'totalVt'), [3200, 3450]);
    assert.deepEqual(pluck(rows[0].cells, 'lowest'), [true, false]);
  });

  test('keep the price of a dropped item in the total, as an extra', () => {
    const drop = { type: 'setDropped', lineId: '102', dropped: true };
    const { offers, bestRequestIds } = compare(ROOF, drop);
    assert.deepEqual(bestRequestIds, [banyan.id]);
    assert.deepEqual(pluck(offers, 'totalVt'), [153_870, 196_900, 201_710, 170_200]);
    assert.deepEqual(pluck(offers, 'extrasVt'), [0, 48_000, 50_600, 50_000]);
    assert.deepEqual(compare(ROOF, drop, { ...drop, dropped: false }), compare(ROOF));
  });

  test('refuse edits that make no sense', () => {
    assert.throws(() => compare(ROOF, { ...pair, otherLineId: '201' }), { code: 'same_request' });
    assert.throws(() => compare(ROOF, { type: 'unpair', lineId: '9' }), { code: 'unknown_line' });
    const drop = { type: 'setDropped', lineId: '100', dropped: true };
    assert.throws(() => compare(named('Rice', 'Rice'), drop), { code: 'last_row' });
  });
});

describe('after a choice', () => {
  const LATER = { now: new Date(day(30)) };
  const choose = (chosen) =>
    ROOF.map((r) => (r === chosen ? accepted(r) : { ...r, state: 'declined', closedAt: day(10) }));

  test('the offers are shown as they stood, long after they would have expired', () => {
    const after = comparisonOf(choose(reef), LATER);
    assert.deepEqual(judgement(after), judgement(compare(ROOF)));
    assert.equal(after.chosenRequestId, reef.id);
  });

  test('an offer that was declined earlier, or sent later, did not stand', () => {
    const requests = choose(reef);
    requests[3].closedAt = day(5);
    requests[0] = { ...coral, quotation: { ...coral.quotation, sentAt: day(11) } };
    const { offers } = comparisonOf(requests, LATER);
    assert.deepEqual(pluck(offers, 'standing'), ['complete', 'incomplete', 'waiting', 'closed']);
  });

  test('an order from before the other requests is no choice', () => {
    const order = accepted(tamtam);
    assert.equal(joinsAsChoice(order, [order, reef]), true);
    assert.equal(joinsAsChoice(order, [order, { ...reef, createdAt: day(11) }]), false);
  });

  test('only what is missing is asked for', () => {
    const { choice, rows } = compare(choose(coral));
    const missing = missingFrom(choice, rows);
    assert.deepEqual(
      missing.map(({ row, qty }) => [row.name, qty]),
      [['Sheet', 10]],
    );
  });
});

describe('for any offers', () => {
  const upTo = (max, min = 1) => fc.integer({ min, max });
  const names = fc.constantFrom('Rice', 'RICE', 'Riz', 'Rice = Riz', 'Oil');
  const items = fc.array(fc.tuple(names, upTo(2), upTo(9), upTo(4, 0)), {
    minLength: 1,
    maxLength: 3,
  });
  const terms = fc.record({ shop: fc.constantFrom(NO_VAT, EXCL, INCL), feeVt: upTo(5, 0) });
  const fate = fc.constantFrom(
    {},
    {},
    {},
    WAITING,
    { expiresAt: day(9) },
    { state: 'declined', closedAt: day(3) },
  );
  const anyRequests = fc
    .array(fc.tuple(items, terms, fate), { minLength: 2, maxLength: 8 })
    .map((all) => all.map(([lines, a, b], index) => offer(index + 5, lines, { ...a, ...b })));
  const holds = (...args) => fc.assert(fc.property(...args), { seed: 4, numRuns: 500 });

  test('the best are exactly the cheapest that are valid and supply every row', () => {
    holds(anyRequests, (requests) => {
      const { rows, bestRequestIds } = compare(requests);
      const asked = requests.flatMap(({ lines }) => lines);
      const supplies = ({ quotation }, { lineIds }) => {
        const inRow = ({ id }) => lineIds.includes(id);
        return asked.filter(inRow).every(({ qty }) => quotation.lines.find(inRow)?.qty >= qty);
      };
      const fit = requests
        .filter(({ state, expiresAt }) => state === 'quoted' && NOW < new Date(expiresAt))
        .filter((request) => rows.every((row) => supplies(request, row)));
      const least = Math.min(...fit.map(({ quotation }) => quotation.totalVt));
      const cheapest = fit.filter(({ quotation }) => quotation.totalVt === least);
      assert.deepEqual(bestRequestIds, pluck(cheapest, 'id'));
    });
  });

  test('the order of input never matters', () => {
    const withShuffle = (requests) =>
      fc.tuple(
        fc.constant(requests),
        fc.shuffledSubarray(requests, { minLength: requests.length }),
      );
    holds(anyRequests.chain(withShuffle), ([requests, shuffled]) => {
      assert.deepEqual(judgement(compare(shuffled)), judgement(compare(requests)));
    });
  });

  test('each line is in one row, and no row has two of one request', () => {
    holds(anyRequests, (requests) => {
      const shown = compare(requests).rows.flatMap(({ cells }) =>
        cells.flatMap((c) => c.line ?? []),
      );
      const asked = requests.flatMap(({ lines }) => lines);
      assert.deepEqual(pluck(shown, 'id').sort(), pluck(asked, 'id').sort());
    });
  });
});
