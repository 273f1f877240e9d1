import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { UPLOADED_URL } from '../memoryApi/inventory';
import { renderApp, setOnline } from './support/renderApp';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const button = (name) => screen.findByRole('button', { name });

async function startNewProduct() {
  const app = await renderApp('/business/1/products/new', { signedIn: true });
  await app.user.paste(await screen.findByLabelText('Name in English'), 'Bush knife');
  await app.user.paste(screen.getByLabelText('Price'), '1 250');
  await app.user.paste(screen.getByLabelText('Stock'), '4');
  return app;
}

test('a product is hidden from the list, and found by the filter', async () => {
  const { user } = await renderApp('/business/1/products', { signedIn: true });
  fireEvent(await screen.findByLabelText('Visible to shoppers: Ladder'), 'valueChange', false);
  await user.press(await button('Hidden'));
  await waitFor(() => expect(screen.queryByText('Claw hammer')).toBeNull());
  expect(await screen.findByText('Ladder')).toBeOnTheScreen();
});

test('a selected price is raised after a preview, and put back from Recent changes', async () => {
  const { user, api } = await renderApp('/business/1/products', { signedIn: true });
  const ladder = api.data.products.find(({ nameEn }) => nameEn === 'Ladder');
  const { priceVt } = ladder;
  await user.press(await button('Select'));
  await user.press(await screen.findByRole('checkbox', { name: /Ladder/ }));
  await user.press(await button('Choose an action'));
  await user.press(await button('Change prices'));
  await user.paste(await screen.findByLabelText('Percentage'), '100');
  await user.press(await button('Change 1 price'));
  await screen.findByText('Raised 1 price by 100%');
  expect(ladder.priceVt).toBe(2 * priceVt);

  await user.press(screen.getByRole('link', { name: 'Recent changes' }));
  await user.press(await button('Undo: Raised 1 price by 100%'));
  await user.press(await button('Undo it'));
  await screen.findByText(/Undone · Mere Kalo/);
  expect(ladder.priceVt).toBe(priceVt);
});

test('a photo from the camera is shrunk to 1600 px and saved with the product', async () => {
  const photo = { uri: 'file:///photo.heic', width: 3000, height: 4000, mimeType: 'image/heic' };
  const image = {
    ...photo,
    saveAsync: jest.fn(async () => ({ uri: 'file:///small' })),
    release() {},
  };
  const edit = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [photo] });
  ImageManipulator.manipulate.mockReturnValue(edit);

  const { user, api } = await startNewProduct();
  await user.press(await button('Take a photo'));
  await button('Main photo');
  await user.press(await button('Save'));
  await screen.findByText('Product added');

  expect(edit.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(api.data.products.at(-1)).toMatchObject({ priceVt: 1250, imageUrls: [UPLOADED_URL] });
});

test('a denied photo permission leads to Settings, and the product still saves', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { user, api } = await startNewProduct();
  await user.press(await button('Take a photo'));
  expect(await screen.findByText('Lukluk may not use the camera')).toBeOnTheScreen();
  await user.press(await button('Open Settings'));
  expect(openSettings).toHaveBeenCalled();

  await user.press(await button('Save'));
  await screen.findByText('Product added');
  expect(api.data.products.at(-1)).toMatchObject({ nameEn: 'Bush knife', imageUrls: [] });
});

test('offline, a product can be neither saved nor given photos', async () => {
  await startNewProduct();
  await setOnline(false);
  expect(await button('Add photos')).toBeDisabled();
  expect(await button('Save')).toBeDisabled();
});

test('a new category goes after its siblings', async () => {
  const { user, api } = await renderApp('/business/1/categories', { signedIn: true });
  await button('Edit Tools');
  await user.press(await button('New category'));
  await user.paste(screen.getByLabelText('Name in French'), 'Jardin');
  await user.press(await button('Save'));
  expect(await button('Edit Jardin')).toBeOnTheScreen();
  expect(api.data.categories.at(-1)).toMatchObject({ parentId: null, sortOrder: 1 });
});
