import * as quotes from '@lukluk/domain/quotes/endpoints';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { addToCart } from '../../app/src/stores/cart';
import { createMemoryApi } from '../memoryApi';
import { loseNextReply } from './support/lostReply';
import { renderApp, setOnline } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const link = (name) => screen.findByRole('link', { name });
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Opens the cart with two hammers in it, for collection. */
async function renderCart() {
  const { api, user } = await renderApp('/cart', { signedIn: true });
  await screen.findByText('Your cart is empty');
  await act(() => addToCart(api.data.products[0], 2));
  await user.press(await screen.findByRole('radio', { name: /In-store collection/ }));
  return { api, user };
}

async function apiWithRequest() {
  const api = createMemoryApi();
  const lines = [{ productId: '1', qty: 2, unitPriceVt: 1000 }];
  await api.call(quotes.sendRequest, {
    body: { businessId: '1', deliveryMethod: 'collection', lines },
  });
  const [request] = api.data.requests;
  const quote = (line) =>
    api.call(quotes.sendQuotation, {
      params: { requestId: request.id },
      body: { lines: [{ id: request.lines[0].id, ...line }], validUntil: '2099-01-01' },
    });
  return { api, request, quote };
}

describe('Cart', () => {
  it('asks for an address before it sends a delivery', async () => {
    const { api, user } = await renderCart();
    await user.press(screen.getByRole('radio', { name: /Delivery by the shop/ }));
    await user.press(await button('Request quote'));
    expect(screen.getByText('Say where the shop should deliver.')).toBeVisible();

    await type('Delivery address', 'Freswota 4');
    await user.press(await button('Request quote'));
    expect(await screen.findByText('Request sent')).toBeVisible();
    expect(api.data.requests).toMatchObject([{ requestedTotalVt: 2875 }]);
  });

  it('sends the same request again after a lost reply', async () => {
    const { api, user } = await renderCart();
    loseNextReply(api, quotes.sendRequest);
    await user.press(await button('Request quote'));
    await user.press(await button('Send again'));
    expect(await screen.findByText('Request sent')).toBeVisible();
    expect(api.data.requests).toHaveLength(1);
  });

  it.each([
    ['12.5', 'Enter a whole number, with no decimals.'],
    ['0', 'Enter 1 or more.'],
    ['', 'Enter 1 or more.'],
    ['2000000', /or less/],
  ])('says what is wrong with a quantity of "%s", and sends nothing', async (typed, message) => {
    const { api, user } = await renderCart();
    await type('Quantity of Claw hammer', typed);
    await user.press(await button('Request quote'));
    expect(screen.getByLabelText('Quantity of Claw hammer')).toHaveDisplayValue(typed);
    expect(screen.getByText(message)).toBeVisible();
    expect(api.data.requests).toEqual([]);

    await type('Quantity of Claw hammer', '1 200');
    await user.press(await button('Request quote'));
    await screen.findByText('Request sent');
    expect(api.data.requests[0].lines[0].qty).toBe(1200);
  });

  it('stays readable offline, and says why it cannot send', async () => {
    await renderCart();
    await setOnline(false);
    await type('Quantity of Claw hammer', '3');
    expect(screen.getByText('3 450 VT')).toBeVisible();
    expect(await button('Request quote')).toBeDisabled();
    expect(screen.getByText('You need a connection to do this.')).toBeVisible();
  });

  it('undoes a removal with its note', async () => {
    const { user } = await renderCart();
    await user.press(await button('Add a note'));
    await type('Note to the shop (optional)', 'By Friday');
    await user.press(await button('Remove Claw hammer'));
    await user.press(await button('Undo'));
    expect(await screen.findByDisplayValue('By Friday')).toBeVisible();
  });
});

describe("the shop's side", () => {
  it('takes a new request from the inbox to a quotation', async () => {
    const { api, request } = await apiWithRequest();
    const { user } = await renderApp('/business/1/quotes', { api, signedIn: true });
    await user.press(await link(/Mere Kalo/));
    await user.press(await link('Write quotation'));
    await type('Unit price: Claw hammer', '900');
    expect(await screen.findByRole('status', { name: /Total to pay/ })).toHaveTextContent(/2\s070/);

    await user.press(await button('Send quotation'));
    expect(await link('Correct quotation')).toBeVisible();
    expect(request.quotation.totalVt).toBe(2070);
  });

  it('keeps what was typed when a colleague replied first', async () => {
    const { api, request, quote } = await apiWithRequest();
    const { user } = await renderApp('/business/1/quotes/1/reply', { api, signedIn: true });
    await type('Unit price: Claw hammer', '900');
    await quote({ unitPriceVt: 950 });
    await user.press(await button('Send quotation'));
    await user.press(await button('Save my version'));
    await screen.findByText('Revision 2');
    expect(request.quotation.lines[0].unitPriceVt).toBe(900);
  });
});

describe("the shopper's side", () => {
  it('reads a quotation, and accepts only the revision on the screen', async () => {
    const { api, request, quote } = await apiWithRequest();
    await quote();
    const { user } = await renderApp('/quotes', { api, signedIn: true });
    await user.press(await link(/Banyan Hardware/));
    await user.press(await button('Accept'));
    expect(request.unread).toBe(false);

    await quote({ qty: 1 });
    await user.press(await button('Accept quotation'));
    await screen.findAllByLabelText('from 2 to 1');
    expect(screen.getByText('The total was 2 300 VT. It is now 1 150 VT.')).toBeVisible();
    expect(await button('Accept for 1 150 VT')).toBeDisabled();

    await user.press(screen.getByRole('checkbox', { name: /agree to 1\s150/ }));
    await quote({ qty: 3 });
    await user.press(await button('Accept for 1 150 VT'));
    expect(await button('Accept for 3 450 VT')).toBeDisabled();

    await user.press(screen.getByRole('checkbox', { name: /agree to 3\s450/ }));
    await user.press(await button('Accept for 3 450 VT'));
    expect(await screen.findByText('Accepted for 3 450 VT')).toBeVisible();
    expect(request.order.totalVt).toBe(3450);
  });

  it('keeps a message whose reply was lost, and sends it once', async () => {
    const { api } = await apiWithRequest();
    const { user } = await renderApp('/quotes/1', { api, signedIn: true });
    await type('Write to Banyan Hardware', 'Is it steel?');
    loseNextReply(api, quotes.sendMessage);
    await user.press(await button('Send message'));
    await screen.findByText(/Check your connection/);
    await user.press(await button('Send message'));
    expect(await screen.findByText('Is it steel?')).toBeVisible();
    expect(screen.getByLabelText('Write to Banyan Hardware')).toHaveDisplayValue('');
  });

  it('cancels a request that is still waiting', async () => {
    const { api } = await apiWithRequest();
    const { user } = await renderApp('/quotes/1', { api, signedIn: true });
    await user.press(await button('Cancel request'));
    await user.press(await button('Yes, cancel it'));
    expect(await screen.findByText('Cancelled')).toBeVisible();
  });

  it('shows no total, validity or Decline for a refusal', async () => {
    const { api } = await apiWithRequest();
    const params = { requestId: '1' };
    await api.call(quotes.refuseRequest, { params, body: { reason: 'out_of_stock' } });
    await renderApp('/quotes/1', { api, signedIn: true });
    expect(await screen.findByText('It is out of stock.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Accept|Decline/ })).toBeNull();
    expect(screen.queryByText(/total|until/i)).toBeNull();
  });
});
