import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALL_DAYS, dayPlan, planOf, usualWeek, withPlan } from '../src/businesses/dayPlan.js';
import { businessFields } from '../src/businesses/schemas.js';
import { knownSpelling, suggestedTowns } from '../src/businesses/towns.js';
import { weeklyHours } from '../src/businesses/weeklyHours.js';
import { weekOfHours } from '../src/time/openingHours.js';

const monday = (opens, closes) => ({ weekday: 1, opens, closes });

test('a VAT rate is read as people type it', () => {
  const read = (typed) => businessFields.vatRate.safeParse(typed).data;
  assert.deepEqual(
    ['12,5', '15%', ' 7.25 % ', '0', 100, 0.07].map(read),
    [12.5, 15, 7.25, 0, 100, 0.07],
  );
  for (const typed of ['', 'x', '-1', '100.01', '12.345', 12.345, 1e21, null]) {
    assert.equal(read(typed), undefined, String(typed));
  }
});

test('hours may be closed without times, overnight, all day or in two periods', () => {
  const week = weeklyHours.parse([
    { weekday: 0, closed: true },
    monday('7:30', '11:30'),
    monday('18:00', '02:00'),
    { weekday: 2, opens: '00:00', closes: '24:00' },
  ]);
  assert.deepEqual(
    week.map(({ opens, closes, closed }) => (closed ? 'closed' : `${opens}-${closes}`)),
    ['closed', '07:30-11:30', '18:00-02:00', '00:00-00:00'],
  );
});

test('hours that cannot be true are refused', () => {
  const faulty = [
    [{ weekday: 7, opens: '08:00', closes: '17:00' }],
    [monday('08:00')],
    [monday('08:60', '17:00')],
    [monday('08:00', '13:00'), monday('12:00', '17:00')],
    [monday('08:00', '02:00'), monday('12:00', '17:00')],
    [monday('08:00', '17:00'), { weekday: 1, closed: true }],
    [monday('08:00', '09:00'), monday('10:00', '11:00'), monday('12:00', '13:00')],
    [null],
  ];
  for (const hours of faulty) assert.ok(weeklyHours.safeParse(hours).error, JSON.stringify(hours));
});

test('a plan changes the days that it is copied to, and no others', () => {
  const halfDay = { ...planOf([]), isOpen: true, closes: '11:30' };
  const week = weekOfHours(withPlan(usualWeek(), [5, 6], halfDay));
  assert.deepEqual(
    week.map(({ periods }) => periods[0]?.closes),
    ['17:00', '17:00', '17:00', '17:00', '11:30', '11:30', undefined],
  );
});

test('every plan that the editor accepts, the server accepts, and it reads back the same', () => {
  const time = fc.constantFrom('', '00:00', '02:00', '08:00', '11:30', '13:30', '17:00');
  const times = { opens: time, closes: time, breakStarts: time, breakEnds: time };
  const plans = fc.record({ isOpen: fc.boolean(), hasBreak: fc.boolean(), ...times });
  const roundTrips = (plan) => {
    fc.pre(dayPlan.safeParse(plan).success);
    const week = weekOfHours(weeklyHours.parse(withPlan([], ALL_DAYS, plan)));
    assert.deepEqual(weekOfHours(withPlan([], ALL_DAYS, planOf(week[0].periods))), week);
  };
  fc.assert(fc.property(plans, roundTrips), { seed: 678, numRuns: 1000 });
});

test('towns are matched and suggested without regard to case, accents or spacing', () => {
  assert.equal(knownSpelling('LÉNAKEL'), 'Lenakel');
  assert.equal(knownSpelling('北京', ['上海']), '北京');
  assert.deepEqual(suggestedTowns('port'), ['Port Vila', 'Port Olry']);
  assert.deepEqual(suggestedTowns('Port Vila'), []);
});
