import { updateMe } from '@lukluk/domain/accounts/endpoints';
import { unavailable } from '@lukluk/domain/api/problem';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { usePreferences } from '../../app/src/stores/preferences';
import { createMemoryApi } from '../memoryApi';
import { renderApp } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const radio = (name) => screen.findByRole('radio', { name });

function apiOfFrenchReader() {
  const api = createMemoryApi();
  api.data.user.language = 'fr';
  return api;
}

test("a shop's switch changes the labels with the names, and leaves e-mails alone", async () => {
  const { user, api } = await renderApp('/shops/banyan-hardware', { signedIn: true });
  await user.press(await radio('FR'));

  expect(await button('Ajouter Marteau au panier')).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Chercher un produit')).toBeOnTheScreen();
  expect(api.data.user.language).toBe('en');
});

test('a device in another language says so, and changes e-mails only when asked', async () => {
  const { user, api } = await renderApp('/account', { api: apiOfFrenchReader(), signedIn: true });
  await screen.findByText('Your e-mails come in French.');
  expect(api.data.user.language).toBe('fr');

  await user.press(await button('Get my e-mails in English'));
  await screen.findByText('Your e-mails come in English.');
  expect(api.data.user.language).toBe('en');
  expect(screen.queryByText('Get my e-mails in English')).toBeNull();
});

test('a choice that the account did not take can be sent again', async () => {
  const { user, api } = await renderApp('/account', { signedIn: true });
  await screen.findByText('Your e-mails come in English.');
  api.handle(updateMe, () => Promise.reject(unavailable()));
  await user.press(await radio('Français'));
  await screen.findByText(/Lukluk est .*indisponible/);

  api.handle(updateMe, ({ body }) => Object.assign(api.data.user, body));
  await user.press(await button('Recevoir mes e-mails en français'));
  await screen.findByText('Vous recevez vos e-mails en français.');
});

test.each([
  ['fr', 'fr'],
  [null, 'en'],
])("version 1's catalog language %s leaves the app in %s", async (catalogLanguage, language) => {
  const state = { language: 'en', catalogLanguage, colorScheme: 'dark' };
  await AsyncStorage.setItem('lukluk.preferences', JSON.stringify({ state, version: 1 }));
  await usePreferences.persist.rehydrate();
  expect(usePreferences.getState()).toEqual({ language, colorScheme: 'dark' });
});
