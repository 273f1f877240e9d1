import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { openingStatus, weekOfHours } from '../src/time/openingHours.js';

const [SUNDAY, MONDAY, TUESDAY, FRIDAY, SATURDAY] = [0, 1, 2, 5, 6];
const DATES = { Fri: '08', Sat: '09', Sun: '10', Mon: '11', Tue: '12' };

const period = (weekday, opens, closes, closed = false) => ({ weekday, opens, closes, closed });
const everyDay = (opens, closes) => [0, 1, 2, 3, 4, 5, 6].map((day) => period(day, opens, closes));

/** The status at a Vanuatu time in January 2027, such as "Mon 08:00". */
function statusAt(hours, dayAndTime) {
  const [day, time] = dayAndTime.split(' ');
  const now = new Date(`2027-01-${DATES[day]}T${time}+11:00`);
  return openingStatus({ hours, timezone: 'Pacific/Efate' }, now);
}

function summaryAt(hours, dayAndTime) {
  const { state, changesAt } = statusAt(hours, dayAndTime);
  return changesAt
    ? `${state} until ${changesAt.toFormat('ccc d HH:mm', { locale: 'en' })}`
    : state;
}

describe('opening status', () => {
  it('is open from the opening minute, and closed from the closing minute', () => {
    const hours = everyDay('08:00', '17:00');
    assert.equal(summaryAt(hours, 'Mon 07:59:59'), 'closed until Mon 11 08:00');
    assert.equal(summaryAt(hours, 'Mon 08:00'), 'open until Mon 11 17:00');
    assert.equal(summaryAt(hours, 'Mon 16:59:59'), 'open until Mon 11 17:00');
    assert.equal(summaryAt(hours, 'Mon 17:00'), 'closed until Tue 12 08:00');
    assert.equal(summaryAt(hours, 'Mon 17:30'), 'closed until Tue 12 08:00');
  });

  it('counts Sunday as weekday 0', () => {
    assert.equal(statusAt([period(SUNDAY, '08:00', '12:00')], 'Sun 09:00').state, 'open');
  });

  it('closes for a lunch break, whatever the order of the periods', () => {
    const [morning, afternoon] = [
      period(MONDAY, '07:30', '11:30'),
      period(MONDAY, '13:30', '17:00'),
    ];
    const hours = [afternoon, morning];
    assert.equal(summaryAt(hours, 'Mon 09:00'), 'open until Mon 11 11:30');
    assert.equal(summaryAt(hours, 'Mon 12:00'), 'closed until Mon 11 13:30');
    assert.deepEqual(statusAt(hours, 'Mon 12:00').todayPeriods, [morning, afternoon]);
  });

  it('gives overnight hours to the day they start, even if the next is closed', () => {
    const hours = [period(FRIDAY, '18:00', '02:00'), period(SATURDAY, '08:00', '17:00', true)];
    assert.equal(summaryAt(hours, 'Fri 01:00'), 'closed until Fri 8 18:00');
    assert.equal(summaryAt(hours, 'Sat 01:00'), 'open until Sat 9 02:00');
    assert.equal(summaryAt(hours, 'Sat 02:00'), 'closed until Fri 15 18:00');
  });

  it('reads equal times as 24 hours, and joins periods that touch', () => {
    const hours = [period(MONDAY, '06:00', '06:00'), period(TUESDAY, '06:00', '10:00')];
    assert.equal(summaryAt(hours, 'Mon 23:00'), 'open until Tue 12 10:00');
    assert.equal(summaryAt(everyDay('00:00', '00:00'), 'Mon 03:00'), 'open');
  });

  it('tells no hours from a week of closed days', () => {
    assert.equal(summaryAt([], 'Mon 09:00'), 'unset');
    assert.equal(summaryAt([period(MONDAY, '08:00', '17:00', true)], 'Mon 09:00'), 'closed');
  });

  it('counts the dates until the next change', () => {
    const hours = [period(MONDAY, '08:00', '17:00')];
    const times = ['Mon 07:00', 'Sun 23:59', 'Mon 18:00'];
    assert.deepEqual(
      times.map((time) => statusAt(hours, time).daysAhead),
      [0, 1, 7],
    );
  });

  it("uses the shop's zone", () => {
    const hours = everyDay('08:00', '17:00');
    const now = new Date('2027-01-11T09:00:00Z');
    assert.equal(openingStatus({ hours, timezone: 'Europe/Paris' }, now).state, 'open');
    assert.equal(openingStatus({ hours, timezone: 'Pacific/Efate' }, now).state, 'closed');
  });

  it('flips at the announced instant and no sooner', () => {
    const time = fc.constantFrom('00:00', '02:00', '08:00', '11:30', '13:30', '17:00', '23:59');
    const hours = fc.array(
      fc.record({ weekday: fc.nat(6), opens: time, closes: time, closed: fc.boolean() }),
    );
    const property = fc.property(hours, fc.nat(7 * 24 * 60), (week, minutes) => {
      const at = (instant) => openingStatus({ hours: week, timezone: 'Pacific/Efate' }, instant);
      const { state, changesAt } = at(Date.UTC(2027, 0, 4, 0, minutes));
      fc.pre(changesAt !== null);
      assert.equal(at(changesAt.toMillis() - 1).state, state);
      assert.notEqual(at(changesAt.toMillis()).state, state);
    });
    fc.assert(property, { seed: 678 });
  });
});

it('lists the week from Monday, with no periods on closed days', () => {
  const week = weekOfHours([
    period(SUNDAY, '08:00', '12:00'),
    period(MONDAY, '08:00', '17:00', true),
  ]);
  assert.deepEqual(week[0], { weekday: MONDAY, periods: [] });
  assert.deepEqual(week[6], { weekday: SUNDAY, periods: [period(SUNDAY, '08:00', '12:00')] });
});
