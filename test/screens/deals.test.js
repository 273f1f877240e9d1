import { createDeal } from '@lukluk/domain/deals/planner/endpoints';
import { screen } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { renderApp } from './support/renderApp';

const LIVE = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };

/** Renders the app with one deal, of 20% off the claw hammer. */
async function renderWithDeal(path, dates = LIVE, role = 'owner') {
  const api = createMemoryApi();
  const body = { title: 'Cyclone season', percentOff: 20, productIds: ['1'], ...dates };
  await api.call(createDeal, { params: { businessId: '1' }, body });
  api.data.role = role;
  return renderApp(path, { signedIn: true, api });
}

const find = (role, name) => screen.findByRole(role, { name });

test('a deal on the Deals tab opens in its shop', async () => {
  const { user } = await renderWithDeal('/deals');
  await user.press(await find('link', /Cyclone season/));
  expect(await find('link', 'Banyan Hardware')).toBeOnTheScreen();
  expect(await find('button', 'Share deal')).toBeOnTheScreen();
});

test('the address of an ended deal leads to its shop', async () => {
  const { user } = await renderWithDeal('/deals/1', { ...LIVE, endsAt: '2020-02-01T00:00:00Z' });
  await user.press(await find('link', 'Visit Banyan Hardware'));
  expect(await screen.findByText('Ladder')).toBeOnTheScreen();
});

test('the editor schedules a deal with a set price, and warns of a sold-out product', async () => {
  const { user, api } = await renderApp('/business/1/deals/new', { signedIn: true });
  await user.paste(await screen.findByLabelText('Title'), 'Ladder week');
  await user.press(await find('button', 'Next week'));
  await user.press(await find('radio', 'Set prices'));
  await user.press(await find('button', 'Choose products'));
  await user.press(await find('checkbox', 'Ladder'));
  await user.paste(await screen.findByLabelText('Deal price of Ladder'), '9 500');
  await user.press(await find('button', 'Done · 1 chosen'));
  expect(await screen.findByText('1 of its products is out of stock')).toBeOnTheScreen();

  await user.press(await find('button', 'Schedule deal'));
  expect(await find('heading', 'Scheduled')).toBeOnTheScreen();
  expect(api.data.deals).toMatchObject([{ title: 'Ladder week', prices: { 2: 9500 } }]);
});

test('the editor takes a pasted multi-buy, asks about a steep cut, and repeats the deal', async () => {
  const { user, api } = await renderApp('/business/1/deals/new', { signedIn: true });
  await user.paste(await screen.findByLabelText('Title'), 'Specials');
  await user.press(await find('button', 'Paste or upload specials'));
  const list = 'Claw hammer 3 for 2500 while stocks last\nLadder 95\nAnchor 500';
  await user.paste(await screen.findByLabelText('Your specials'), list);
  await user.press(await find('button', 'Add these specials'));
  expect(await screen.findByText('Row 3: Anchor 500')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Multi-buy quantity of Claw hammer')).toHaveDisplayValue('3');

  await user.press(await find('radio', 'Weekly'));
  await user.press(await find('button', 'Start deal now'));
  await user.press(await find('button', 'Save anyway'));
  await user.press(await find('button', 'Yes, that is right'));
  expect(await find('heading', 'Scheduled')).toBeOnTheScreen();
  const terms = {
    bundles: { 1: { qty: 3, priceVt: 2500 } },
    prices: { 2: 95 },
    whileStocksLast: ['1'],
  };
  expect(api.data.deals).toMatchObject(Array(4).fill(terms));
});

test('the planner duplicates a live deal into the future', async () => {
  const { user } = await renderWithDeal('/business/1/deals');
  await user.press(await find('button', 'Duplicate'));
  expect(await find('heading', 'Scheduled')).toBeOnTheScreen();
  expect(screen.getAllByText('20% off 1 product')).toHaveLength(2);
});

test('staff read the planner, and can change nothing in it', async () => {
  await renderWithDeal('/business/1/deals', LIVE, 'staff');
  expect(await screen.findByText('Cyclone season')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Flyer/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Duplicate|End now/ })).toBeNull();
  expect(screen.queryByRole('link', { name: /New|Cyclone season/ })).toBeNull();
});

test('the catalog of another day shows a deal from its start, and has no cart', async () => {
  const dates = { ...LIVE, startsAt: '2098-01-02T00:00:00+11:00' };
  const { user } = await renderWithDeal('/business/1/preview?at=2098-01-01T09:00', dates);
  expect(await screen.findByText('No deal runs at this time.')).toBeOnTheScreen();
  await user.press(await find('button', 'Day after'));
  expect(await find('button', /Cyclone season/)).toBeOnTheScreen();
  expect(await screen.findByText('Claw hammer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Claw hammer/, disabled: false })).toBeNull();
});
