import assert from 'node:assert/strict';
import { it } from 'node:test';
import { dealTagText, hoursLines, initialsOf, nextChangeText } from '../src/catalog/wording.js';
import { priceAt } from '../src/deals/prices.js';
import { openingStatus } from '../src/time/openingHours.js';

const monday = (opens, closes) => ({ weekday: 1, opens, closes, closed: false });
const WITH_LUNCH = [monday('07:30', '11:30'), monday('13:30', '17:00')];

/** 11 January 2027 is a Monday. */
const statusAt = (dayAndTime, hours = WITH_LUNCH) =>
  openingStatus({ hours, timezone: 'Pacific/Efate' }, `2027-01-${dayAndTime}+11:00`);

it('says when a shop next closes or opens', () => {
  assert.equal(nextChangeText('en', statusAt('11T09:00')), 'Until 11:30');
  assert.equal(nextChangeText('en', statusAt('11T12:00')), 'Opens 13:30');
  assert.equal(nextChangeText('en', statusAt('10T12:00')), 'Opens tomorrow 07:30');
  assert.equal(nextChangeText('en', statusAt('09T12:00')), 'Opens Monday 07:30');
  assert.equal(nextChangeText('fr', statusAt('09T12:00')), 'Ouvre lundi à 07:30');
});

it("gives a header today's hours, after the next opening of a closed shop", () => {
  const lineAt = (...when) => hoursLines('en', statusAt(...when)).join(' / ');
  assert.equal(lineAt('11T09:00'), 'Today 07:30–11:30, 13:30–17:00');
  assert.equal(lineAt('11T12:00'), 'Opens 13:30 / Today 07:30–11:30, 13:30–17:00');
  assert.equal(lineAt('11T17:30'), 'Opens Monday 07:30 / Today 07:30–11:30, 13:30–17:00');
  assert.equal(lineAt('10T12:00'), 'Opens tomorrow 07:30');
  assert.equal(lineAt('11T12:00', [monday('00:00', '00:00')]), 'Today 24 hours');
  assert.equal(lineAt('12T01:00', [monday('18:00', '02:00')]), 'Until 02:00');
  assert.equal(lineAt('11T12:00', []), 'About this shop');
});

it("tags a deal with its percentage, and never overstates a set price's", () => {
  const tagOf = (deal) => {
    const product = { priceVt: 999, deals: [{ endsAt: '2099-01-01', ...deal }] };
    return dealTagText('en', priceAt(product, { vatRegistered: false }, new Date(0)));
  };
  assert.equal(tagOf({ percentOff: 20 }), '−20%');
  assert.equal(tagOf({ setPriceVt: 800 }), '−19%');
  assert.equal(tagOf({ setPriceVt: 998 }), 'Deal');
  assert.equal(tagOf({}), 'Deal');
});

it('takes initials from the words that tell most', () => {
  const names = ['Papeterie du Port', 'échelle 2.4 m', '3M', '★'];
  assert.deepEqual(names.map(initialsOf), ['PP', 'É', '3', '']);
});
