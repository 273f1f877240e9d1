import assert from 'node:assert/strict';
import { it } from 'node:test';
import { formatShopTime, fromShopTime, inShopTime } from '../src/time/shopTime.js';

it('names days and months on an iPhone, where a name alone is a literal part', (t) => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  t.mock.method(Intl.DateTimeFormat.prototype, 'formatToParts', function (date) {
    const parts = formatToParts.call(this, date);
    return parts.length === 1 ? [{ ...parts[0], type: 'literal' }] : parts;
  });
  const sunday = fromShopTime('2027-01-10T08:30', 'Pacific/Efate');

  assert.equal(formatShopTime(sunday, 'weekday', 'fr'), 'dimanche');
  assert.equal(formatShopTime(sunday, 'weekdayAndDay', 'fr'), 'dim. 10 janv.');
  assert.equal(formatShopTime(sunday, 'date', 'fr'), '10 janvier 2027');
  assert.equal(formatShopTime(sunday, 'dayAndTime', 'en'), '10 Jan, 08:30');
});

it('writes the first of a month as "1er" in French alone', () => {
  const first = fromShopTime('2027-02-01', 'Pacific/Efate');

  assert.equal(formatShopTime(first, 'date', 'fr'), '1er février 2027');
  assert.equal(formatShopTime(first, 'weekdayAndDay', 'fr'), 'lun. 1er févr.');
  assert.equal(formatShopTime(first.set({ day: 21 }), 'day', 'fr'), '21 févr.');
  assert.equal(formatShopTime(first, 'date', 'en'), '1 February 2027');
});

it('asks once for the offset at an instant, and keeps zones and instants apart', (t) => {
  const { mock } = t.mock.method(Intl.DateTimeFormat.prototype, 'formatToParts');
  const sydneyGoesBack = Date.parse('2027-04-03T16:00:00Z');
  const offsets = () =>
    ['Australia/Sydney', 'Pacific/Efate'].flatMap((timezone) =>
      [sydneyGoesBack - 1, sydneyGoesBack].map((instant) => inShopTime(instant, timezone).offset),
    );

  assert.deepEqual(offsets(), [660, 600, 660, 660]);
  mock.resetCalls();
  assert.deepEqual(offsets(), [660, 600, 660, 660]);
  assert.equal(mock.callCount(), 0);
});
