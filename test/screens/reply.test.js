import * as quotes from '@lukluk/domain/quotes/endpoints';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { renderApp } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const field = (label) => screen.findByLabelText(label);
const type = async (label, text) => fireEventAsync.changeText(await field(label), text);

const HAMMERS = { productId: '1', qty: 2, unitPriceVt: 1000 };

async function apiAskedFor(...lines) {
  const api = createMemoryApi();
  const body = { businessId: '1', deliveryMethod: 'collection', lines };
  await api.call(quotes.sendRequest, { body });
  return { api, request: api.data.requests[0] };
}

async function openReply(api) {
  const { user } = await renderApp('/business/1/quotes/1/reply', { api, signedIn: true });
  const press = async (name) => user.press(await button(name));
  async function send() {
    await press(/^Send (quotation|correction)/);
    await screen.findByRole('link', { name: 'Correct quotation' });
  }
  return { user, press, send };
}

describe('a reply on a phone', () => {
  it('takes a match, and has a substitute, a wait, an extra and a discount', async () => {
    const { api, request } = await apiAskedFor(
      { name: 'marteau', qty: 1 },
      { name: 'Roof paint 20 L', qty: 2 },
    );
    const { press, send } = await openReply(api);
    await press(/Claw hammer/);

    await press('More: Roof paint 20 L');
    await press('14 days');
    await press('Offer something else');
    await type(/^Name or SKU/, 'Roof paint 10 L');
    await press(/as typed/);
    expect(await field('Quantity: Roof paint 20 L')).toHaveDisplayValue('4');
    await type('Quantity: Roof paint 20 L', '3');
    await type('Unit price: Roof paint 20 L', '7000');

    await press('Add an item');
    await type(/^Name or SKU/, 'ladd');
    await press(/Ladder/);
    await type('Discount', '2,5');
    expect(screen.getByRole('status', { name: /Total to pay/ })).toHaveTextContent(/38\s123/);
    await send();
    expect(request.quotation).toMatchObject({
      totalVt: 38123,
      allowsPart: true,
      lines: [
        { productId: '1', instead: null, unitPriceVt: 1000 },
        { instead: { name: 'Roof paint 10 L' }, qty: 3, covers: 1, readyInDays: 14 },
        { productId: '2', extra: true },
      ],
    });
  });

  it('takes all the sure matches in one press, but not one that is sold out', async () => {
    const { api, request } = await apiAskedFor(
      { name: 'claw hammer', qty: 1 },
      { name: 'ladder', qty: 1 },
      { name: 'Claw hammer', qty: 2 },
    );
    const { press, send } = await openReply(api);
    await press('Take 2 sure matches');
    await press('Send quotation');
    await press('Mark it not available');
    await send();
    expect(request.quotation.lines).toMatchObject([
      { productId: '1' },
      { available: false },
      { productId: '1' },
    ]);
  });

  it('marks what has no price as not available in one press, and goes on to the next', async () => {
    const { api, request } = await apiAskedFor(
      HAMMERS,
      { name: 'Chalk', qty: 1 },
      { name: 'Sand', qty: 1 },
      { name: 'claw hammer', qty: 1 },
    );
    const body = {
      businessId: '1',
      deliveryMethod: 'collection',
      lines: [{ name: 'Anchor', qty: 1 }],
    };
    await api.call(quotes.sendRequest, { body });
    const { press, send } = await openReply(api);
    await press('Send quotation');
    await press('Take the sure match');
    await press('Send quotation');
    expect(await screen.findByText('2 items have no price.')).toBeVisible();
    await press('Mark them not available');
    await send();
    expect(request.quotation.lines.map(({ available }) => available)).toEqual([
      true,
      false,
      false,
      true,
    ]);

    await press('Next request');
    expect(await screen.findByText('Anchor')).toBeVisible();
  });

  it('has the last quoted price on a line that is ticked available again', async () => {
    const { api, request } = await apiAskedFor(HAMMERS);
    for (const change of [{ unitPriceVt: 900 }, { available: false }]) {
      const body = { lines: [{ id: request.lines[0].id, ...change }], validUntil: '2099-01-01' };
      await api.call(quotes.sendQuotation, { params: { requestId: '1' }, body });
    }
    const { user, send } = await openReply(api);
    await user.press(await field('Available: Claw hammer'));
    await send();
    expect(request.quotation.lines).toMatchObject([{ available: true, unitPriceVt: 900 }]);
  });

  it('keeps a multi-buy for another quantity, and drops it for another price', async () => {
    const { api, request } = await apiAskedFor(HAMMERS);
    Object.assign(request.lines[0], { bundle: { qty: 2, priceVt: 1800 }, savingVt: 200 });
    const { send } = await openReply(api);
    await type('Quantity: Claw hammer', '5');
    expect(screen.getByText(/400\sVT saved/)).toBeVisible();
    await type('Unit price: Claw hammer', '950');
    await send();
    expect(request.quotation.lines).toMatchObject([{ qty: 5, savingVt: 0 }]);
  });
});
