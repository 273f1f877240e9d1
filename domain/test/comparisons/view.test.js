import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { comparisonView } from '../../src/comparisons/view/comparisonView.js';
import { plainText } from '../../src/comparisons/view/sentences.js';
import { sumOf } from '../../src/money/amounts.js';
import { addStrings } from '../../src/text/i18n.js';
import { accepted, compare, EXCL, instead, offer, pluck, ROOF_AND_SLAB } from './offers.js';

const read = (path) =>
  JSON.parse(readFileSync(new URL(`../../src/strings/${path}`, import.meta.url)));
for (const name of ['comparisons', 'quotes']) {
  addStrings(name, read(`en/${name}.json`), read(`fr/${name}.json`));
}

const [banyan, tamtam, coral] = ROOF_AND_SLAB;
const viewOf = (...given) => comparisonView('en', compare(...given));
const spaced = (text) => text.replace(/\s/g, ' ');
const said = (sentences) => spaced(plainText(sentences));
const marksOf = ({ marks }) => pluck(marks, 'text');
const amountOf = (lines) => sumOf(pluck(lines, 'amountVt'));

test('the split says what to buy where, what it saves and what it passed over', () => {
  const { orders, summary, notes } = viewOf(ROOF_AND_SLAB).split;
  assert.deepEqual(
    orders.map(({ lines, charges }) => pluck([...lines, ...charges], 'amountVt')),
    [
      [48_000, 63_000, 4000],
      [73_416, 32_775, 3450],
    ],
  );
  assert.match(said(summary), /^Everything, both deliveries counted. 7 559 VT less than the best/);
  assert.deepEqual(notes.map(spaced), [
    'Cement 40 kg is 2 000 VT cheaper at Coral, but its delivery costs 5 000 VT.',
  ]);
});

test('an item that no shop has does not hide the saving on the others', () => {
  const priced = (number, cementVt, timberVt) =>
    offer(
      number,
      [
        ['Cement', 10, cementVt],
        ['Timber', 10, timberVt],
        ['Mesh', 1, 500, 0],
      ],
      { allowsPart: true, feeVt: 1000 },
    );
  const requests = [priced(1, 1000, 2500), priced(2, 1600, 2000)];
  const { summary, missing } = viewOf(requests).split;
  assert.equal(
    said(summary),
    'Items in full: 2 of 3, both deliveries counted. 4 000 VT less than the same items at Shop 1.',
  );
  assert.deepEqual(pluck(missing, 'name'), ['Mesh']);
  assert.equal(compare(requests).split, null);
  assert.equal(viewOf([priced(1, 1000, 2050), priced(2, 1600, 2000)]).split, null);
});

test('a cell has the name and quantity that its own shop gave', () => {
  const paint = viewOf(ROOF_AND_SLAB).rows[2].cells[1];
  assert.deepEqual([paint.qty, paint.name, paint.amountVt], [4, 'Roof paint 10 L', 32_775]);
  assert.deepEqual(marksOf(paint), ['Other pack', 'Lowest']);
  const [, inSplit] = viewOf(ROOF_AND_SLAB).split.orders[1].lines;
  assert.deepEqual(inSplit.remarks, ['Instead of 2 × Roof paint 20 L. Same amount.']);

  const answers = [30, 36, instead('Bamboo pole', 30, 30), 15];
  const requests = answers.map((answer, i) => offer(i + 1, [['Timber', 30, 100 + 50 * i, answer]]));
  assert.deepEqual(
    viewOf(requests).rows[0].cells.map((cell) => [cell.qty, cell.name, ...marksOf(cell)]),
    [
      [30, 'Timber', 'Lowest'],
      [36, 'Timber', '6 more'],
      [30, 'Bamboo pole', 'Substitute'],
      [15, 'Timber', 'Only 15'],
    ],
  );
});

test('the verdict mentions substitutes and the longest wait', () => {
  const { verdict } = viewOf([banyan, coral]);
  assert.match(said(verdict), /One item is a substitute\. The longest wait is 14 days\.$/);
});

test('a verdict stresses its total, whatever the name of the shop holds', () => {
  const name = '**{{shop}}** $t(common:saved) $& <b>';
  const { verdict } = viewOf([{ ...tamtam, shop: { ...tamtam.shop, name } }, coral]);
  assert.deepEqual(verdict.slice(0, 2), [
    { text: `${name} has the only offer with everything, for `, strong: false },
    { text: '232\u00a0200\u00a0VT', strong: true },
  ]);
});

test('each column adds up to its total, with extras, dropped rows and rounding', () => {
  const items = ['A', 'B', 'C', 'D'].map((name) => [name, 1, 13]);
  const terms = { shop: EXCL, off: 5, feeVt: 3, extras: [['Gift', 1, 13]] };
  const requests = [offer(1, items, terms), offer(2, items, { ...terms, allowsPart: true })];
  const { rows, footRows } = viewOf(requests, { type: 'setDropped', lineId: '100', dropped: true });
  assert.deepEqual(pluck(footRows.slice(0, 4), 'kind'), [
    'extras',
    'delivery',
    'rounding',
    'total',
  ]);
  for (const column of [0, 1]) {
    const cells = [...rows, ...footRows.slice(0, 3)].map((row) => row.cells[column]);
    const counted = cells.filter(({ isCounted = true }) => isCounted);
    assert.equal(amountOf(counted), footRows[3].cells[column].amountVt);
  }
});

test('two requests to one shop differ in heading, and an item left out is not lacked', () => {
  const terms = { shop: { ...EXCL, name: 'Reef' } };
  const items = ['Rice', 'Oil'].map((name) => [name, 1, 100]);
  const { columns } = viewOf([offer(1, items, terms), offer(2, items.slice(1), terms)]);
  assert.deepEqual(pluck(columns, 'heading'), ['Reef (Q-1)', 'Reef (Q-2)']);
  assert.deepEqual(marksOf(columns[1]), ['1 not asked for']);
});

test('a choice says who was chosen and how that compared, in either language', () => {
  const chosen = compare([accepted(banyan), tamtam, coral]);
  const { choice, columns } = comparisonView('en', chosen);
  assert.deepEqual(marksOf(columns[1]), ['Chosen', 'Complete']);
  assert.match(said(choice.summary), /3 079 VT more than the best.*costs 10 638 VT less/);
  assert.match(said(comparisonView('fr', chosen).choice.summary), /3 079 VT de plus/);
});

test('rows that may be one item give a caveat in place of a split', () => {
  const view = viewOf([offer(1, [['Rice 25 kg', 1, 90]]), offer(2, [['Riz 25 kg', 1, 80]])]);
  assert.equal(view.split, null);
  assert.match(view.caveats.join(), /may be the same item/);
});

test('after a split, the table says what was ordered where, and what is to be paid', () => {
  const { rows, footRows } = viewOf([
    accepted(banyan, ['101', '102']),
    accepted(tamtam, ['200', '203']),
    coral,
  ]);
  const orderedAt = ({ cells }) =>
    cells.findIndex(({ marks }) => pluck(marks, 'text').includes('Ordered'));
  assert.deepEqual(rows.map(orderedAt), [0, 1, 1, 0]);
  const toPay = footRows.filter(({ label }) => label.includes('to pay'));
  assert.deepEqual(
    toPay.map(({ cells }) => pluck(cells, 'amountVt')),
    [[115_000, 109_641, null]],
  );
  assert.ok(!pluck(viewOf([banyan, accepted(tamtam)]).footRows, 'kind').includes('ordered'));
});
