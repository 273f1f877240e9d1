import { screen } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { renderApp, setOnline } from './support/renderApp';

test('an unknown address says so and keeps the tabs', async () => {
  await renderApp('/no/such/page');
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Cart' })).toBeOnTheScreen();
});

test('the Offline banner comes and goes with the connection', async () => {
  await renderApp('/no/such/page');
  await setOnline(false);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await setOnline(true);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a guest who opens a shop’s back office is asked to sign in', async () => {
  await renderApp('/business/1/products');
  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});

test('Staff are denied the address of the deal editor', async () => {
  const api = createMemoryApi();
  api.data.role = 'staff';
  await renderApp('/business/1/deals/new', { api, signedIn: true });
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});
