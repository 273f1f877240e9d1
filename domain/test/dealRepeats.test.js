import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { nextFreeDates, nextRunOf, REPEAT_UNITS, repeatsOf } from '../src/deals/planner/repeats.js';
import { datesOf } from '../src/deals/planner/schedule.js';
import { fromShopTime } from '../src/time/shopTime.js';

const VANUATU = 'Pacific/Efate';
const PARIS = 'Europe/Paris';
const FRIDAY = new Date('2027-01-08T09:00+11:00');

const days = (first, last, zone = VANUATU) =>
  datesOf({ firstDay: `2027-${first}`, lastDay: `2027-${last}` }, zone);
const copyOf = (deal, { taken = [], timezone = VANUATU } = {}) =>
  nextFreeDates(deal, { taken, timezone, now: FRIDAY });

it('a past deal runs again in the week that is under way, unless its days there are over', () => {
  const calendar = { timezone: VANUATU, now: new Date('2027-01-20T09:00+11:00') };
  assert.deepEqual(nextRunOf(days('01-04', '01-10'), calendar), days('01-18', '01-24'));
  assert.deepEqual(nextRunOf(days('01-04', '01-05'), calendar), days('01-25', '01-26'));
});

describe('a duplicate', () => {
  it('runs a week later, or in the first week after that with no copy', () => {
    const deal = days('01-04', '01-10');
    assert.deepEqual(copyOf(deal), days('01-11', '01-17'));
    const taken = [days('01-11', '01-17'), days('01-20', '01-21'), days('02-01', '02-07')];
    assert.deepEqual(copyOf(deal, { taken }), days('01-25', '01-31'));
  });

  it('of an old deal runs in the first week in which it can still start', () => {
    const old = datesOf({ firstDay: '2026-11-02', lastDay: '2026-11-08' }, VANUATU);
    assert.deepEqual(copyOf(old), days('01-11', '01-17'));
  });

  it('of a month is the next month, and of a fortnight the next fortnight', () => {
    assert.deepEqual(copyOf(days('01-01', '01-31')), days('02-01', '02-28'));
    assert.deepEqual(copyOf(days('02-01', '02-28')), days('03-01', '03-31'));
    assert.deepEqual(copyOf(days('01-04', '01-17')), days('01-18', '01-31'));
  });

  it('keeps to midnight where the clocks change', () => {
    assert.deepEqual(
      copyOf(days('03-22', '03-26', PARIS), { timezone: PARIS }),
      days('03-29', '04-02', PARIS),
    );
  });
});

describe('repeats', () => {
  const monthly = (deal) => repeatsOf(deal, { every: 'month', times: 3 }, VANUATU);

  it('keep to the end of the month, and otherwise to their length', () => {
    assert.deepEqual(monthly(days('01-25', '01-31')), [
      days('02-25', '02-28'),
      days('03-25', '03-31'),
    ]);
    assert.deepEqual(monthly(days('01-28', '01-30')), [
      days('02-28', '03-02'),
      days('03-28', '03-30'),
    ]);
  });

  it('each last a while, and never overlap', () => {
    const holds = (first, length, every, zone) => {
      const day = (offset) => fromShopTime('2027-01-01', zone).plus({ days: offset }).toISODate();
      const deal = datesOf({ firstDay: day(first), lastDay: day(first + length) }, zone);
      return [deal, ...repeatsOf(deal, { every, times: 13 }, zone)].every(
        ({ startsAt, endsAt }, at, all) => startsAt < endsAt && !(startsAt < all[at - 1]?.endsAt),
      );
    };
    const inputs = [
      fc.nat(430),
      fc.nat(62),
      fc.constantFrom(...REPEAT_UNITS),
      fc.constantFrom(VANUATU, PARIS),
    ];
    fc.assert(fc.property(...inputs, holds), {
      seed: 19,
      examples: [
        [30, 28, 'month', VANUATU],
        [29, 26, 'month', VANUATU],
      ],
    });
  });
});
