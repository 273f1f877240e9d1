import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { lineAt } from '../src/deals/prices.js';
import { itemOfProduct, typedItem } from '../src/quotes/items.js';
import { newQuotation } from '../src/quotes/inputs.js';
import { buildQuotation } from '../src/quotes/quotations.js';
import { quotationChanges } from '../src/quotes/revisions.js';

const now = new Date('2027-01-08T00:00:00Z');

const product = (id, nameEn, priceVt, deals = []) => ({
  id,
  nameEn,
  priceVt,
  deals,
  imageUrls: [],
});
const THREE_FOR_500 = { id: '1', bundle: { qty: 3, priceVt: 500 }, endsAt: '2099-01-01T00:00:00Z' };
const TUNA = product('1', 'Tuna', 200, [THREE_FOR_500]);
const MACKEREL = product('2', 'Mackerel', 200);
const TANK = product('3', 'Water tank', null);

const asking = (line) => ({
  id: '1',
  shop: { timezone: 'Pacific/Efate', vatRegistered: false },
  deliveryFeeVt: 0,
  lines: [{ id: '1', ...line }],
  quotation: null,
});
const askingFor = (item, qty) => asking({ ...itemOfProduct(item), ...lineAt(item, qty, now) });
const SEVEN_TINS = askingFor(TUNA, 7);
const BY_NAME = asking({ ...typedItem('tinfis'), qty: 7, unitPriceVt: null, bundle: null });

/** The request after each answer to its one line has been sent in turn. */
const after = (request, ...answers) =>
  answers.reduce((before, { extras = [], ...answer }) => {
    const lines = [{ id: '1', ...answer }, ...extras];
    const reply = newQuotation.parse({ lines, validUntil: '2099-01-01' });
    const today = { business: {}, products: [TUNA, MACKEREL, TANK], now };
    return { ...before, quotation: buildQuotation(before, reply, today) };
  }, request);

const totalAfter = (...steps) => after(...steps).quotation.totalVt;
const lineAfter = (...steps) => after(...steps).quotation.lines[0];
const refuses = (field, ...steps) =>
  assert.throws(() => after(...steps), { status: 400, message: RegExp(`^lines.0.${field}:`) });

const MACKEREL_INSTEAD = { instead: { productId: MACKEREL.id }, covers: 7 };

describe("a quoted line's saving", () => {
  it('is worked out again for the quantity quoted', () => {
    assert.equal(totalAfter(SEVEN_TINS, {}), 1200);
    assert.equal(totalAfter(SEVEN_TINS, { qty: 2 }), 400);
    assert.equal(totalAfter(askingFor(TUNA, 2), {}, { qty: 3 }), 500);
  });

  it('is nothing once the price or product changes, and returns with them', () => {
    assert.equal(totalAfter(SEVEN_TINS, { unitPriceVt: 190 }), 1330);
    assert.equal(totalAfter(SEVEN_TINS, MACKEREL_INSTEAD), 1400);
    assert.equal(totalAfter(SEVEN_TINS, { unitPriceVt: 190 }, { unitPriceVt: 200 }), 1200);
    assert.equal(totalAfter(SEVEN_TINS, MACKEREL_INSTEAD, { instead: null }), 1200);
  });

  it("may be the shop's own, up to the line's amount, and lasts while the line does", () => {
    assert.equal(totalAfter(SEVEN_TINS, { savingVt: 0 }, { note: 'No deal' }), 1400);
    assert.equal(totalAfter(SEVEN_TINS, { savingVt: 1400 }, { qty: 1 }), 200);
    refuses('savingVt', SEVEN_TINS, { savingVt: 1401 });
    refuses('savingVt', SEVEN_TINS, { savingVt: 1401, available: false });
  });
});

describe('something offered instead', () => {
  it('must say what it covers, and again when it or its quantity changes', () => {
    refuses('covers', SEVEN_TINS, { instead: { productId: MACKEREL.id } });
    refuses('covers', SEVEN_TINS, { ...MACKEREL_INSTEAD, covers: 8 });
    refuses('covers', SEVEN_TINS, MACKEREL_INSTEAD, { qty: 3 });
    refuses('covers', SEVEN_TINS, MACKEREL_INSTEAD, { instead: { name: 'Eel' }, unitPriceVt: 9 });
    assert.equal(lineAfter(SEVEN_TINS, MACKEREL_INSTEAD, { unitPriceVt: 150 }).covers, 7);
  });

  it('never takes the price of what it replaces', () => {
    refuses('unitPriceVt', SEVEN_TINS, { instead: { name: 'Sardines' }, covers: 7 });
    refuses('unitPriceVt', SEVEN_TINS, { instead: { productId: TANK.id }, covers: 7 });
  });

  it('is the only way to answer with another product than the one requested', () => {
    refuses('productId', SEVEN_TINS, { productId: MACKEREL.id });
    const same = lineAfter(SEVEN_TINS, { instead: { productId: TUNA.id }, qty: 1, covers: 7 });
    assert.deepEqual([same.instead, same.covers], [null, 1]);
  });
});

describe('a line with no price', () => {
  it("takes the shop's match for a name as the item itself", () => {
    const { name, unitPriceVt, instead, covers } = lineAfter(BY_NAME, { productId: '2' }, {});
    assert.deepEqual([name, unitPriceVt, instead, covers], ['Mackerel', 200, null, 7]);
  });

  it('needs one to be offered, also after it was unavailable', () => {
    refuses('unitPriceVt', askingFor(TANK, 1), {});
    refuses('unitPriceVt', BY_NAME, { available: false }, { available: true });
    assert.equal(totalAfter(BY_NAME, { unitPriceVt: 0 }, { qty: 2 }), 0);
  });
});

describe('a corrected line', () => {
  it('stays unavailable until it is offered again, at its last quoted price', () => {
    const withdrawn = after(BY_NAME, { unitPriceVt: 100 }, { available: false });
    assert.equal(lineAfter(withdrawn, {}).available, false);
    assert.equal(totalAfter(withdrawn, { available: true }), 700);
    assert.equal(totalAfter(withdrawn, { qty: 5 }), 500);
  });

  it('shows as changed where only its item is another, or an extra has gone', () => {
    const first = after(SEVEN_TINS, { savingVt: 0, extras: [{ name: 'Bag', unitPriceVt: 0 }] });
    const changes = quotationChanges(first.quotation, after(first, MACKEREL_INSTEAD).quotation);
    assert.deepEqual(
      changes.map(({ field }) => field),
      ['item', 'available'],
    );
  });
});

it('a line of a variant keeps the photo that it shares with its group, as the cart does', () => {
  const imageUrl = '/media/tuna/full.webp';
  assert.equal(itemOfProduct({ ...TUNA, group: { imageUrl } }).imageUrl, imageUrl);
});
