import { tooManyRequests } from '@lukluk/domain/api/problem';
import { addProductPhoto } from '@lukluk/domain/catalog/photos/endpoints';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { changeBatch, findBatch } from '../../app/src/stores/photoBatches';
import { signOut } from '../../app/src/stores/session';
import { UPLOADED_URL } from '../memoryApi/inventory';
import { renderApp } from './support/renderApp';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: true })) }));
jest.mock('expo-image-picker');
jest.mock('../../app/src/platform/shrinkPicture', () => ({ shrinkPicture: async (file) => file }));

const button = (name) => screen.findByRole('button', { name });
const heading = (name) => screen.findByRole('heading', { name });
const photosOf = (api) => api.data.products.slice(0, 2).map(({ imageUrls }) => imageUrls);

async function choose(...names) {
  const assets = names.map((name) => ({ uri: `file:///${name}`, name, size: 9 }));
  getDocumentAsync.mockResolvedValue({ assets });
  const app = await renderApp('/business/1/photos', { signedIn: true });
  await app.user.press(await button('Choose photos'));
  return app;
}

test('files are matched by name or placed by hand, and then added', async () => {
  const { user, api } = await choose('marteau.jpg', 'IMG_0412.jpg');
  expect(screen.getByText('Banyan Hardware')).toBeOnTheScreen();
  await user.press(await button('1 to place'));
  await user.press(await button('Find its product: IMG_0412.jpg'));
  await user.press(await button(/Ladder/));
  await user.press(await button('Add 2 photos'));
  await screen.findByText('All 2 photos are in your catalog.');
  expect(photosOf(api)).toEqual([[UPLOADED_URL], [UPLOADED_URL]]);
});

test('files that a restart cut off come back by themselves', async () => {
  const { user } = await choose('marteau.jpg', 'ladder.jpg');
  await user.press(await button('Leave out ladder.jpg'));
  await act(async () => changeBatch('1/files', { photos: [] }));
  await user.press(await button('Add 1 photo'));
  expect(await screen.findByText('1 photo is in your catalog.')).toBeOnTheScreen();
});

test('at the rate limit the photos wait, but not for the next user', async () => {
  const { user, api } = await choose('marteau.jpg', 'ladder.jpg');
  api.handle(addProductPhoto, () => {
    throw tooManyRequests(60);
  });
  await user.press(await button('Add 2 photos'));
  await screen.findByText('Too many tries. Wait a while, then try again.');
  expect(await button('Add 2 photos')).toBeEnabled();

  await act(signOut);
  expect(findBatch('1/files').photos).toEqual([]);
});

test('the camera goes through the products that have no photo', async () => {
  ImagePicker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///shot.jpg' }] });
  const { user, api } = await renderApp('/business/1/photos/camera', { signedIn: true });
  await heading('Claw hammer');
  await user.press(await button('Take a photo'));
  await screen.findByText('Lukluk may not use the camera');
  await user.press(await button('Skip'));

  await heading('Ladder');
  await user.press(await button('Take a photo'));
  await screen.findByRole('link', { name: 'Open the product: Ladder' });
  expect(photosOf(api)).toEqual([[], [UPLOADED_URL]]);
  await user.press(await button('Go through those you skipped'));
  expect(await heading('Claw hammer')).toBeOnTheScreen();
});
