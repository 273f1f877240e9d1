import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { headlineTotal, shortLines } from '../src/quotes/lines.js';
import { quotationChanges } from '../src/quotes/revisions.js';
import { allows, REQUEST_STATES, stateAt, TRANSITIONS } from '../src/quotes/states.js';

const LAST_SECOND = new Date('2027-01-10T12:59:59Z');
const MIDNIGHT = new Date('2027-01-10T13:00:00Z');

const line = (id, fields) => ({
  id,
  productId: id,
  name: `Item ${id}`,
  qty: 2,
  unitPriceVt: 1000,
  ...fields,
});
const offer = (id, fields) => line(id, { available: true, covers: fields?.qty ?? 2, ...fields });

const quotedWith = (...lines) => ({
  state: 'quoted',
  expiresAt: MIDNIGHT.toISOString(),
  lines: lines.map(({ id }) => line(id)),
  quotation: { lines, totalVt: 2300 },
});

const actionsOn = (request, now) =>
  Object.keys(TRANSITIONS).filter((action) => allows(request, action, now));

describe('the states of a request', () => {
  const request = quotedWith(offer('1'));

  it('allow only the listed steps', () => {
    const allowed = REQUEST_STATES.map((state) => [
      state,
      actionsOn({ ...request, state }, LAST_SECOND),
    ]);
    assert.deepEqual(Object.fromEntries(allowed), {
      submitted: ['quote', 'cancel'],
      quoted: ['quote', 'accept', 'decline'],
      accepted: [],
      declined: [],
      expired: [],
      cancelled: [],
    });
  });

  it('expire a quotation at the end of its last day, and nothing else', () => {
    assert.equal(stateAt(request, LAST_SECOND), 'quoted');
    assert.equal(stateAt(request, MIDNIGHT), 'expired');
    assert.deepEqual(actionsOn(request, MIDNIGHT), []);
    assert.equal(stateAt({ ...request, state: 'accepted' }, MIDNIGHT), 'accepted');
  });

  it('leave nothing to accept or to pay where nothing is available', () => {
    const empty = quotedWith(offer('1', { available: false }));
    assert.deepEqual(actionsOn(empty, LAST_SECOND), ['quote', 'decline']);
    assert.equal(headlineTotal(empty), null);
  });
});

describe('a quotation', () => {
  it('falls short where a line is missing or has fewer', () => {
    const request = quotedWith(
      offer('1', { qty: 3 }),
      offer('2', { qty: 1 }),
      offer('3', { available: false }),
    );
    assert.deepEqual(
      shortLines(request).map(({ id }) => id),
      ['2', '3'],
    );
  });

  it('differs from its last revision in lines and terms, but not in what is unavailable', () => {
    const before = {
      lines: [offer('1'), offer('2'), offer('3', { available: false })],
      deliveryFeeVt: 0,
    };
    const after = {
      lines: [
        offer('1', { unitPriceVt: 900 }),
        offer('2', { available: false, qty: 0 }),
        offer('3', { available: false, qty: 9 }),
      ],
      deliveryFeeVt: 500,
    };
    assert.deepEqual(quotationChanges(before, before), []);
    assert.deepEqual(quotationChanges(before, after), [
      { lineId: '1', field: 'unitPriceVt', before: 1000, after: 900 },
      { lineId: '2', field: 'available', before: true, after: false },
      { field: 'deliveryFeeVt', before: 0, after: 500 },
    ]);
  });
});
