import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { nextTickOf } from '../src/deals/calendar.js';
import { phaseAt } from '../src/deals/phases.js';
import { datesOf, quickPicks, scheduleOf, wholeDays } from '../src/deals/planner/schedule.js';
import { layOutTimeline, mondaysOf } from '../src/deals/planner/timeline.js';
import { endsText, periodText } from '../src/deals/wording.js';

const timezone = 'Pacific/Efate';
const inShop = (wallClock) => new Date(`${wallClock}+11:00`);
const days = (firstDay, lastDay, zone = timezone) => datesOf({ firstDay, lastDay }, zone);

const FRIDAY = inShop('2027-01-08T09:00');
const NEXT_WEEK = { startsAt: '2027-01-10T13:00:00.000Z', endsAt: '2027-01-17T13:00:00.000Z' };

describe('a deal from Monday through Sunday', () => {
  const schedule = wholeDays({ firstDay: '2027-01-11', lastDay: '2027-01-17' });
  const endsAsOf = (wallClock, language = 'en') =>
    endsText(NEXT_WEEK, { language, timezone, now: inShop(wallClock) });

  it('is stored as ending on Monday at 00:00 shop time, and read back as Sunday', () => {
    assert.deepEqual(datesOf(schedule, timezone), NEXT_WEEK);
    assert.deepEqual(scheduleOf(NEXT_WEEK, timezone), schedule);
    assert.equal(
      periodText(NEXT_WEEK, { language: 'en', timezone, now: FRIDAY }),
      'Mon 11 Jan to Sun 17 Jan',
    );
  });

  it('is live from its first second to its last', () => {
    const instants = ['10T12:59:59', '10T13:00:00', '17T12:59:59', '17T13:00:00'];
    assert.deepEqual(
      instants.map((instant) => phaseAt(NEXT_WEEK, new Date(`2027-01-${instant}Z`))),
      ['scheduled', 'live', 'live', 'ended'],
    );
  });

  it('names its end ever more closely, and counts down on the last day', () => {
    assert.equal(endsAsOf('2026-01-10T09:00'), 'Ends 17 January 2027');
    assert.equal(endsAsOf('2027-01-10T23:59'), 'Ends 17 Jan');
    assert.equal(endsAsOf('2027-01-11T00:00'), 'Ends Sunday');
    assert.equal(endsAsOf('2027-01-11T00:00', 'fr'), 'Jusqu’à dimanche');
    assert.equal(endsAsOf('2027-01-16T23:59'), 'Ends tomorrow');
    assert.equal(endsAsOf('2027-01-17T20:52:51'), 'Ends in 03:07:09');
    assert.equal(endsAsOf('2027-01-17T23:59:59.500'), 'Ends in 00:00:01');
  });

  it('is redrawn at midnight, then each second, then never', () => {
    const tickAfter = (wallClock) => nextTickOf(NEXT_WEEK, timezone, inShop(wallClock));
    assert.deepEqual(tickAfter('2027-01-16T09:00'), inShop('2027-01-17T00:00'));
    assert.deepEqual(tickAfter('2027-01-17T00:00'), inShop('2027-01-17T00:00:01'));
    assert.deepEqual(tickAfter('2027-01-17T09:00:00.400'), inShop('2027-01-17T09:00:01'));
    assert.equal(tickAfter('2027-01-18T00:00'), null);
  });
});

describe('a deal with set times', () => {
  const morning = {
    firstDay: '2027-01-09',
    lastDay: '2027-01-09',
    hasTimes: true,
    startTime: '07:30',
    endTime: '12:00',
  };

  it('ends on its last day, at that time', () => {
    const dates = datesOf(morning, timezone);
    assert.equal(dates.endsAt, '2027-01-09T01:00:00.000Z');
    assert.deepEqual(scheduleOf(dates, timezone), morning);
  });

  it('has no instant where a day is blank', () => {
    assert.equal(datesOf({ ...morning, lastDay: '' }, timezone).endsAt, null);
  });
});

describe('quick picks', () => {
  it('go by the calendar of the shop, where it is Monday while UTC has Sunday', () => {
    const { thisWeekend, nextWeek } = quickPicks(new Date('2027-01-10T14:00Z'), timezone);
    assert.deepEqual(thisWeekend, { firstDay: '2027-01-16', lastDay: '2027-01-17' });
    assert.deepEqual(nextWeek, { firstDay: '2027-01-18', lastDay: '2027-01-24' });
  });

  it('start no earlier than today', () => {
    const { thisWeekend, thisMonth } = quickPicks(inShop('2027-01-10T09:00'), timezone);
    assert.deepEqual(thisWeekend, { firstDay: '2027-01-10', lastDay: '2027-01-10' });
    assert.deepEqual(thisMonth, { firstDay: '2027-01-10', lastDay: '2027-01-31' });
  });
});

describe('the timeline', () => {
  const deals = [NEXT_WEEK, days('2026-12-01', '2027-01-10'), days('2027-02-01', '2027-02-14')];
  const now = inShop('2027-01-07T12:00');
  const layOut = (weeksAhead) =>
    layOutTimeline(deals, mondaysOf({ now, timezone, weeks: 4, weeksAhead }), now);
  const spansOf = ({ bars }) => bars.map(({ from, to }) => `${from} to ${to}`);

  it('cuts bars to the weeks in view, in the order of their starts', () => {
    assert.deepEqual(spansOf(layOut(0)), ['0 to 0.25', '0.25 to 0.5']);
    assert.equal(layOut(0).nowAt, 0.125);
  });

  it('moves on to later weeks, without the present', () => {
    assert.deepEqual(spansOf(layOut(4)), ['0 to 0.5']);
    assert.equal(layOut(4).nowAt, null);
  });
});
