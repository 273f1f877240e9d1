import { findStockists } from '@lukluk/domain/matching/endpoints';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { addRequest } from '../memoryApi/quotes';
import { renderApp } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

test('a pasted list is edited, and only its new items are looked up', async () => {
  const { api, user } = await renderApp('/ask');
  const call = jest.spyOn(api, 'call');
  await type('Type an item', 'Hello\nLADDER\n2 claw hammers');
  await button('Continue with 1 shop');
  await user.press(await button('Put back: LADDER'));
  expect(await screen.findByLabelText('Quantity of LADDER')).toHaveDisplayValue('1');
  const lookedUp = call.mock.calls.flatMap(([endpoint, { body }]) =>
    endpoint === findStockists ? body.items : [],
  );
  expect(lookedUp).toMatchObject([{ nameEn: 'claw hammers' }, { nameEn: 'LADDER' }]);

  await type('Quantity of LADDER', '1.5');
  expect(await button('Continue with 1 shop')).toBeDisabled();
  await user.press(await button(/^LADDER/));
  await user.press(await button('Remove'));
  expect(await button('Continue with 1 shop')).toBeEnabled();
});

test('a request goes to another shop with every line, and the two are compared', async () => {
  const api = createMemoryApi();
  const lines = ['Rope for anchors', 'Sail'].map((name) => ({ name, qty: 2 }));
  addRequest(api.data, { businessId: '1', deliveryMethod: 'collection', note: 'By Friday', lines });
  const { user } = await renderApp('/ask?requestId=1', { api, signedIn: true });
  expect(await screen.findByRole('link', { name: /Already asked/ })).toBeVisible();
  await user.press(await button('Continue with 1 shop'));
  await user.press(await button('Request quote'));

  expect(await screen.findByText('2 items · 0 of 2 shops replied')).toBeVisible();
  expect(api.data.requests[0]).toMatchObject({
    note: 'By Friday',
    lines: [
      { productId: '3', qty: 2 },
      { productId: null, name: 'Sail' },
    ],
  });
});
