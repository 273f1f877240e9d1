import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createMemoryApi } from '../memoryApi';
import { addComparison } from '../memoryApi/comparisons';
import { addQuotation, addRequest } from '../memoryApi/quotes';
import { renderApp, setOnline } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });

const request = (data, businessId, names) =>
  addRequest(data, {
    businessId,
    deliveryMethod: 'collection',
    note: '',
    lines: names.map((name) => ({ name, qty: 2 })),
  });

function quoted(data, businessId, prices, terms) {
  const sent = request(data, businessId, Object.keys(prices));
  const lines = sent.lines.map(({ id, name }) => ({
    id,
    unitPriceVt: prices[name],
    available: true,
  }));
  addQuotation(sent, { lines, validUntil: '2099-01-01', message: '', ...terms });
  return sent;
}

/** Banyan adds VAT and Reef includes it, so only their nails differ in price. */
async function renderComparison(reefNails = 'Galvanised nails') {
  const api = createMemoryApi();
  addComparison(api.data, [
    quoted(api.data, '1', { 'Galvanised nails': 1000, Cement: 2000 }),
    quoted(api.data, '2', { [reefNails]: 1100, Cement: 2300 }),
  ]);
  return renderApp('/comparisons/1', { api, signedIn: true });
}

/** Banyan's paint is a cheaper substitute that takes a month, and Reef's cement is cheaper. */
function renderSplit(fields) {
  const api = createMemoryApi();
  const banyan = quoted(api.data, '1', { Paint: 1000, Cement: 3000 }, { allowsPart: true });
  const reef = quoted(api.data, '2', { Paint: 2000, Cement: 2000 }, { allowsPart: true });
  const [paint, cement] = banyan.lines.map(({ id }) => ({ id }));
  const lines = [
    { ...paint, instead: { name: 'Whitewash' }, covers: 2, unitPriceVt: 1000, readyInDays: 30 },
    cement,
  ];
  addQuotation(banyan, { lines, validUntil: '2099-01-01' });
  addComparison(api.data, [banyan, reef], fields);
  return renderApp('/comparisons/1', { api, signedIn: true });
}

describe('A split', () => {
  it('makes an order at each shop', async () => {
    const { api, user } = await renderSplit();
    await user.press(await button('Review 2 orders'));
    await user.press(await button('Accept for 6 300 VT'));
    expect(await screen.findByText('Your orders come to 6 300 VT.')).toBeVisible();
    expect(api.data.requests.map(({ order }) => order.totalVt)).toEqual([4000, 2300]);
  });

  it('gives way to the best offer once its substitute is refused', async () => {
    const { user } = await renderSplit();
    await user.press(await button(/Whitewash/));
    await user.press(await button('Refuse this substitute'));
    expect(await screen.findByText('the only complete offer')).toBeVisible();
  });

  it('does without what would come too late', async () => {
    await renderSplit({ neededBy: new Date().toISOString().slice(0, 10) });
    expect(await screen.findByText('Too late: 30 days')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
  });
});

describe('Comparison', () => {
  const phone = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: phone })));

  it('accepts the best offer, declines the other and says what happens next', async () => {
    const { api, user } = await renderComparison();
    await user.press(await button('Accept this offer: Reef Supplies'));
    await user.press(await button('Accept for 6 800 VT'));
    expect(await screen.findByText('Your reference')).toBeVisible();
    expect(api.data.requests.map(({ state }) => state)).toEqual(['accepted', 'declined']);
  });

  it('has no best offer until a near match is paired', async () => {
    const { user } = await renderComparison('Nails, galv.');
    expect(await screen.findByText('No offer has everything,')).toBeVisible();
    await user.press(await button('Yes, the same'));
    expect(await screen.findByText('Best offer')).toBeVisible();
  });

  it('asks how many are needed before pairing sizes that cannot be compared', async () => {
    const api = createMemoryApi();
    addComparison(api.data, [
      quoted(api.data, '1', { 'Roofing sheet 3 m': 3000 }),
      quoted(api.data, '2', { 'Roofing sheet 2.4 m': 2000 }),
    ]);
    const { user } = await renderApp('/comparisons/1', { api, signedIn: true });
    await user.press(await button(/^2\s× Roofing sheet 3/));
    await user.press(await button('Pair with another item'));
    await user.press(await button('Roofing sheet 2.4 m'));
    await user.type(await screen.findByLabelText('Quantity needed'), '3');
    await user.press(await button('Save'));
    expect(await screen.findByText('Only 2')).toBeVisible();
  });

  it('shows only the differences on request, in a tablet’s matrix', async () => {
    Dimensions.set({ window: { ...phone, width: 1280 } });
    await renderComparison();
    expect(await screen.findByText('Total to pay')).toBeVisible();
    expect(await button(/^2\s× Cement/)).toBeVisible();
    fireEvent(screen.getByLabelText('Differences only'), 'valueChange', true);
    expect(screen.queryByRole('button', { name: /^2\s× Cement/ })).toBeNull();
    expect(await button(/^2\s× Galvanised nails/)).toBeVisible();
  });

  it('stays readable offline, and accepts nothing', async () => {
    await renderComparison();
    await screen.findByText('Best offer');
    await setOnline(false);
    expect(await button(/Accept this offer/)).toBeDisabled();
  });
});
