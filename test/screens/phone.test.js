// What a phone does to an app: it restarts it, puts it to sleep, and runs out of space.
import { getDealSchedule } from '@lukluk/domain/deals/endpoints';
import { createDeal } from '@lukluk/domain/deals/planner/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AppState, Platform } from 'react-native';
import PagerView from 'react-native-pager-view';
import { createMemoryApi } from '../memoryApi';
import { UPLOADED_URL } from '../memoryApi/inventory';
import { renderApp } from './support/renderApp';

jest.mock('expo-image-picker');
jest.mock('../../app/src/platform/shrinkPicture', () => ({ shrinkPicture: async (file) => file }));

const HOUR_MS = 3_600_000;
const SHOT = { assets: [{ uri: 'file:///shot.jpg' }] };

const button = (name) => screen.findByRole('button', { name });

test('the photo picker opens without asking for the library', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(SHOT);
  const { user } = await renderApp('/business/1/products/1', { signedIn: true });
  await user.press(await button('Add photos'));
  await button('Main photo');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  async function restartUnderCamera({ api, user }) {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    ImagePicker.getPendingResultAsync.mockResolvedValue(SHOT);
    await user.press(await button('Take a photo'));
    await screen.unmountAsync();
    return renderApp('/', { api, signedIn: true });
  }

  test('after a restart under the camera, the photo goes to the product that it is of', async () => {
    const app = await renderApp('/business/1/photos/camera', { signedIn: true });
    await app.user.press(await button('Skip'));
    await restartUnderCamera(app);
    await screen.findByRole('link', { name: 'Open the product: Ladder' });
    expect(app.api.data.products[1].imageUrls).toEqual([UPLOADED_URL]);
  });

  test('after a restart under the camera, the editor opens again with the photo', async () => {
    const app = await renderApp('/business/1/products/1', { signedIn: true });
    const { user } = await restartUnderCamera(app);
    await screen.findByText(/Your phone restarted Lukluk/);
    await user.press(await button('Try again'));
    expect(await button('Main photo')).toBeOnTheScreen();
  });
}

test('a deal that started while the phone slept shows on waking', async () => {
  const api = createMemoryApi();
  const nextChangeAt = new Date(Date.now() + HOUR_MS);
  api.handle(getDealSchedule, () => ({ nextChangeAt, fingerprint: 'before' }));
  const add = (title) => {
    const dates = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
    return api.call(createDeal, { params: { businessId: '1' }, body: { title, ...dates } });
  };
  await add('Cyclone season');
  AppState.addEventListener.mockClear();
  await renderApp('/deals', { api });
  await screen.findAllByText('Cyclone season');
  const become = (state) =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state)));

  await become('background');
  await add('Market day');
  api.handle(getDealSchedule, () => ({ nextChangeAt: null, fingerprint: 'after' }));
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + 2 * HOUR_MS);
  await become('active');
  expect(await screen.findAllByText('Market day').finally(clock.mockRestore)).not.toEqual([]);
});

test('a cart that the device cannot store is not lost in silence', async () => {
  const { user } = await renderApp('/products/1');
  const add = await button(/^Add to/);
  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('The disk is full.')),
    async () => {
      await user.press(add);
      expect(await screen.findByText(/cannot save your cart/)).toBeOnTheScreen();
    },
  );
});

test('the photos behind the full screen stand still until it closes', async () => {
  const setPage = jest.fn();
  const api = createMemoryApi();
  api.data.products[0].imageUrls = ['/media/a/full.webp', '/media/b/full.webp'];
  const { user } = await renderApp('/products/1', { api });
  await user.press(await button(/1 of 2.*view full screen/));
  screen.UNSAFE_getAllByType(PagerView)[0].instance.setPage = setPage;
  await user.press(screen.getAllByRole('button', { name: 'Next photo' }).at(-1));
  expect(setPage).not.toHaveBeenCalled();
  await user.press(await button('Close'));
  expect(setPage).toHaveBeenCalledWith(1);
});
