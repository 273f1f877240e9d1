import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { emptyGroup } from '../src/cart/groups.js';
import { askedShops } from '../src/comparisons/inputs.js';
import { askedSoFar } from '../src/lists/askedSoFar.js';
import { planAsks, toAskedShops } from '../src/lists/askPlans.js';
import {
  withName,
  withOtherReading,
  withoutOtherReadings,
  withPick,
  withQuantity,
  withRead,
} from '../src/lists/listEdits.js';
import { readList } from '../src/lists/readList.js';
import {
  availabilityOf,
  foundFor,
  itemsToLookUp,
  NO_FINDINGS,
  stockistsOf,
  tickedAmong,
  withStockists,
} from '../src/lists/stockists.js';
import { emptyList, listOfCart } from '../src/lists/wantedLists.js';

const NOW = new Date('2027-01-09T00:00:00Z');
const NOBODY = askedSoFar({}, NOW);

const shop = (id, methods = ['collection']) => ({
  id,
  town: 'Port Vila',
  vatRegistered: true,
  vatRate: 15,
  pricesIncludeVat: false,
  deliveryOptions: methods.map((method) => ({ method, enabled: true, feeVt: 0 })),
});
const match = (productId, nameEn, fit, more) => ({
  productId,
  nameEn,
  fit,
  unitPriceVt: 200,
  bundles: [],
  differences: [],
  ...more,
});
const listOf = (text) => withRead(emptyList(), readList(text));
const findingsOf = ({ items }, stockists) =>
  withStockists(NO_FINDINGS, { items, shopIds: [] }, stockists);
const plansOf = (list, stockists) =>
  planAsks(list, stockistsOf(findingsOf(list, stockists), list.items));
const bodyOf = (list, stockists, asked = NOBODY) =>
  askedShops.parse(toAskedShops(list, plansOf(list, stockists), asked, 'en'));

it('offers a bare last number as the quantity, until the shopper has settled it', () => {
  const list = listOf('20 cement\n2 saws\n3 mesh 665\npanel door 820\n12mm rod 15\nSikaflex 221');
  const inDoubt = ({ items }) => items.filter((item) => item.otherReading);
  const [rod, sealant] = inDoubt(list);
  assert.deepEqual(inDoubt(list), list.items.slice(4));

  const settled = withOtherReading(list, rod);
  assert.deepEqual([settled.items[4].qty, settled.items[4].nameEn], [15, '12mm rod']);
  assert.deepEqual(inDoubt(settled), [sealant]);
  assert.deepEqual(inDoubt(withQuantity(settled, sealant.id, 2)), []);
  assert.deepEqual(inDoubt(withoutOtherReadings(list)), []);
});

it('names the same thing in another pack before another thing that more shops have', () => {
  const list = listOf('roofing nails 5kg');
  const masonry = match('1', 'Masonry nails', 'possible', { differences: [{ kind: 'word' }] });
  const smaller = match('2', 'Roofing nails 1kg', 'other_size', {
    differences: [{ kind: 'pack' }],
  });
  const stockists = [masonry, masonry, smaller].map((best, at) => ({
    shop: shop(`${at + 1}`),
    matches: [[best]],
  }));
  const findings = findingsOf(list, stockists);
  const [item] = list.items;
  assert.equal(availabilityOf(item, foundFor(findings, item), findings.shops).nearest, smaller);
});

it('lists and ticks first the shops of the chosen town, or else of the best shop’s', () => {
  const list = listOf('2 rice');
  const stockists = ['Port Vila', 'Luganville', 'Port Vila', 'Port Vila'].map((town, at) => ({
    shop: { ...shop(`${at + 1}`), town },
    matches: [[match('1', 'Rice', 'sure')]],
  }));
  function shownFor(town) {
    const shown = stockistsOf(findingsOf(list, stockists), list.items, town);
    const ticked = tickedAmong(shown, list, NOBODY);
    return shown.map((each) => each.shop.id + (ticked.includes(each) ? ' ticked' : ''));
  }
  assert.deepEqual(shownFor(''), ['1 ticked', '3 ticked', '4 ticked', '2']);
  assert.deepEqual(shownFor('Luganville'), ['2 ticked', '1 ticked', '3 ticked', '4']);
  assert.deepEqual(shownFor('LUGANVILLE'), shownFor('Luganville'));
});

describe('what a shop is asked', () => {
  it('has every line: sure matches with their multi-buys, and the rest by name', () => {
    const tuna = match('1', 'Tuna', 'sure', { bundles: [{ qty: 3, priceVt: 500 }] });
    const matches = [[tuna], [match('2', 'Brown rice', 'likely')], []];
    const [{ request }] = bodyOf(listOf('7 tuna\n2 rice\n1 anvil'), [
      { shop: shop('1'), matches },
    ]).asks;
    assert.deepEqual(request.lines, [
      { productId: '1', unitPriceVt: 200, qty: 7 },
      { name: 'rice', qty: 2 },
      { name: 'anvil', qty: 1 },
    ]);
    assert.deepEqual([request.requestedTotalVt, request.requestedVatVt], [1380, 180]);
  });

  it('makes up the amount in another pack, and never guesses where sizes cannot be compared', () => {
    const matches = [
      [match('1', 'Cement 25 kg', 'other_size')],
      [match('2', 'Roofing sheet 6 m', 'other_size')],
    ];
    const askOf = (list) => bodyOf(list, [{ shop: shop('1'), matches }]).asks[0];
    const linesOf = (list) =>
      askOf(list).request.lines.map(({ productId, qty }) => [productId, qty]);
    const cement = withPick(listOf('20 Cement 40 kg\n24 Roofing sheet 3 m'), 0, '1', {
      productId: '1',
    });
    assert.deepEqual(linesOf(withPick(cement, 1, '1', { productId: '2' })), [
      ['1', 32],
      [undefined, 24],
    ]);

    const given = withPick(cement, 1, '1', { productId: '2', qty: 12, forQty: 24 });
    assert.ok(askOf(given).matches.every(({ sameAmount }) => sameAmount));
    assert.deepEqual(linesOf(withQuantity(given, 1, 31)), [
      ['1', 32],
      ['2', 16],
    ]);
  });

  it('is unsure of another size, and not of another thing', () => {
    const differences = [{ kind: 'thing', wanted: 'paint', offered: 'screws' }];
    const matches = [
      [match('1', 'Roof screws', 'possible', { differences })],
      [match('2', 'Rice 5 kg', 'other_size')],
    ];
    const [{ lines }] = plansOf(listOf('2 roof paint\n3 rice 25 kg'), [
      { shop: shop('1'), matches },
    ]);
    assert.deepEqual(
      lines.map(({ isUnsure }) => isUnsure),
      [false, true],
    );
  });

  it('has no delivery that the shopper did not choose', () => {
    const list = listOf('2 rice');
    list.details = { ...list.details, deliveryMethod: 'subcontractor' };
    const stockists = [shop('1', ['subcontractor']), shop('2')].map((each) => ({
      shop: each,
      matches: [[]],
    }));
    const methodsOf = (edited) =>
      plansOf(edited, stockists).map(({ delivery }) => delivery?.method);
    assert.deepEqual(methodsOf(list), ['subcontractor', undefined]);
    assert.deepEqual(methodsOf({ ...list, otherMethods: { 2: 'collection' } }), [
      'subcontractor',
      'collection',
    ]);
  });

  it('is the whole cart with its note, and what is sold out goes by name', () => {
    const groupAt = (id, nameEn, note) => ({
      ...emptyGroup(shop(id)),
      note,
      lines: [{ productId: id, qty: 2, product: { nameEn } }],
    });
    const list = listOfCart([groupAt('1', 'Rope', 'By Friday'), groupAt('2', 'Anchor', '')]);
    const { asks } = bodyOf(list, [
      { shop: shop('1'), matches: [[match('1', 'Rope', 'sure')], []] },
      { shop: shop('2'), matches: [[], []] },
    ]);
    assert.deepEqual(
      asks.map(({ request }) => [
        request.note,
        ...request.lines.map((line) => line.productId ?? line.name),
      ]),
      [
        ['By Friday', '1', 'Anchor'],
        ['By Friday', 'Rope', 'Anchor'],
      ],
    );
  });
});

describe('a list that was sent', () => {
  const list = listOf('2 rice');
  const stockists = ['1', '2', '3'].map((id) => ({
    shop: shop(id),
    matches: [[match(id, 'Rice', 'sure')]],
  }));
  const requests = ['submitted', 'cancelled'].map((state, at) => ({
    id: `${at + 1}`,
    shop: shop(`${at + 1}`),
    state,
    quotation: null,
  }));
  const comparison = { id: '9', requests, rows: [], chosenRequestId: null };
  const asked = askedSoFar({ comparison }, NOW);
  const tickedWith = (tickedIds) =>
    tickedAmong(
      stockistsOf(findingsOf(list, stockists), list.items),
      { ...list, tickedIds },
      asked,
    ).map((each) => each.shop.id);

  it('suggests only new shops, and cannot tick one whose request is open', () => {
    assert.deepEqual(tickedWith(null), ['3']);
    assert.deepEqual(tickedWith(['1', '2']), ['2']);
  });

  it('joins its comparison in place of a lapsed request, until it is bought', () => {
    const { comparisonId, replacesRequestIds } = bodyOf(list, [stockists[1]], asked);
    assert.deepEqual([comparisonId, replacesRequestIds], ['9', ['2']]);
    assert.deepEqual(
      askedSoFar({ comparison: { ...comparison, chosenRequestId: '1' } }, NOW).joins,
      {},
    );
  });
});

it('looks up only new names, and all of them for a new shop', () => {
  const list = listOf('2 rice\n3 sugar');
  const findings = findingsOf(list, [{ shop: shop('1'), matches: [[], []] }]);
  const { items } = withName(withQuantity(list, 0, 9), 1, 'salt');
  assert.deepEqual(itemsToLookUp(findings, items, ['1']), [items[1]]);
  assert.deepEqual(itemsToLookUp(findings, items, ['2']), items);
});
