import { createDeal } from '@lukluk/domain/deals/planner/endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { renderApp } from './support/renderApp';

const find = (role, name) => screen.findByRole(role, { name });

async function apiWithDeal() {
  const api = createMemoryApi();
  const dates = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
  const body = { title: 'Cyclone season', percentOff: 20, productIds: ['1'], ...dates };
  await api.call(createDeal, { params: { businessId: '1' }, body });
  return api;
}

test("a call from a deal's page counts for the shop and the deal", async () => {
  const { user, api } = await renderApp('/deals/1', { api: await apiWithDeal() });
  await user.press(await find('link', 'Call'));
  const kinds = () => api.data.acts.map(({ kind }) => kind);
  await waitFor(() => expect(kinds()).toEqual(['visit', 'deal_visit', 'deal_call', 'call']));
});

test("the planner gives a deal's figures and its papers", async () => {
  const api = await apiWithDeal();
  Object.assign(api.data.figures, {
    acceptedVt: 12_500,
    days: [
      { date: '2027-01-11', visits: 30 },
      { date: '2027-01-12', visits: 12 },
    ],
  });
  const { user } = await renderApp('/business/1/deals', { signedIn: true, api });
  await user.press(await find('button', /What worked/));
  expect(await screen.findByText('12 500 VT')).toBeOnTheScreen();
  expect(screen.getByText('Best: 30 on Mon 11 Jan')).toBeOnTheScreen();
  await user.press(await find('button', 'Close'));
  await user.press(await find('button', 'Flyer and tickets'));
  expect(await find('button', 'Save the flyer as a PDF')).toBeEnabled();
});
