import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createMemoryApi } from '../memoryApi';
import { addRequest } from '../memoryApi/quotes';
import { followLink, renderApp } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const link = (name) => screen.findByRole('link', { name });
const heading = (name) => screen.findByRole('heading', { name });
const field = (label) => screen.findByLabelText(label);

/** Android gives its Back to the topmost modal, and only failing that to the app. */
function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) modal.props.onRequestClose();
  else DeviceEventEmitter.emit('hardwareBackPress', {});
}

/** iOS takes the top screen away unless that is prevented, and then tells which it did. */
function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const tell = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  tell({ nativeEvent: { dismissCount: 1 } });
}

const goBack = () => act(async () => (Platform.OS === 'ios' ? swipeBack() : pressAndroidBack()));

/** Follows a link from Home, since iOS has no swipe on the first screen. */
async function openOverHome(path, options) {
  const app = await renderApp('/', options);
  await button('Open now');
  await followLink(app.api, path);
  return app;
}

test('Back leaves a category before it leaves the shop', async () => {
  const { user } = await renderApp('/');
  await user.press(await link(/Banyan Hardware/));
  await link(/Ladder/);
  await user.press(await button('Tools'));

  await goBack();
  expect(await link(/Ladder/)).toBeOnTheScreen();
  await goBack();
  expect(await button('Open now')).toBeOnTheScreen();
});

test('Back from a related product shows the first', async () => {
  const { user } = await renderApp('/products/2');
  await user.press(await link(/Claw hammer/));
  await heading('Claw hammer');

  await goBack();
  expect(await heading('Ladder')).toBeOnTheScreen();
});

test('Back leads from the items of asking to the shops, and loses no pick', async () => {
  const api = createMemoryApi();
  const lines = ['Anchor rope', 'Sail', 'Mast'].map((name) => ({ name, qty: 2 }));
  addRequest(api.data, { businessId: '1', deliveryMethod: 'collection', note: '', lines });
  const { user } = await openOverHome('/ask?requestId=1', { api, signedIn: true });
  await user.press(await button('Continue with 1 shop'));
  await user.press(await button(/Reef Supplies/));
  await user.press(await button(/Anchor rope/));
  await user.press(screen.getByRole('radio', { name: /by name/ }));
  await user.press(await button('Done'));

  await goBack();
  await user.press(await button('Continue with 1 shop'));
  expect(await screen.findByText('3 to be priced')).toBeOnTheScreen();
});

test.each(['/sign-in', '/quotes', '/business/1'])(
  'at %s, Back leads from the code to the address, which is kept',
  async (path) => {
    const { user } = await openOverHome(path);
    await user.paste(await field('E-mail address'), 'mere@example.com');
    await user.press(await button('Send me a code'));
    await field('Six-digit code');

    await goBack();
    expect(await field('E-mail address')).toHaveDisplayValue('mere@example.com');
  },
);

test('the Search tab keeps its words after a look at a product', async () => {
  const { user } = await renderApp('/search?q=ladder');
  await user.press(await link(/Ladder/));
  await heading('Ladder');
  await user.press(await link('Search'));
  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('ladder');
});

test.each([
  ['/SHOPS/Banyan-Hardware).', 'Claw hammer'],
  ['/shops/banyan-hardware%', 'Claw hammer'],
  ['/shops/50%off', 'Nothing here'],
])('the link %s shows "%s"', async (path, text) => {
  await renderApp(path);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back closes a photo and leaves no step behind', async () => {
    const api = createMemoryApi();
    api.data.products[0].imageUrls = ['/media/a/full.webp'];
    const { user } = await renderApp('/shops/banyan-hardware', { api });
    await user.press(await link(/Claw hammer/));
    await user.press(await button(/view full screen/));
    await button('Close');

    await goBack();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    await heading('Claw hammer');
    await goBack();
    expect(await button('Tools')).toBeOnTheScreen();
  });
}
