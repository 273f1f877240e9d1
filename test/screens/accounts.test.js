import { updateMe } from '@lukluk/domain/accounts/endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { readToken } from '../../app/src/platform/tokenStorage';
import { createMemoryApi } from '../memoryApi';
import { loseNextReply } from './support/lostReply';
import { renderApp, setOnline } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const link = (name) => screen.findByRole('link', { name });
const field = (label) => screen.findByLabelText(label);

test('a newcomer signs up by code, gives their details, and is back where they were', async () => {
  const api = createMemoryApi();
  Object.assign(api.data.user, { name: '', phone: '' });
  const { user } = await renderApp('/account', { api });

  await user.press(await link('Sign in or sign up'));
  await user.paste(await field('E-mail address'), 'mere@example.com');
  expect(screen.queryByText('Get a code by SMS')).toBeNull();
  await user.press(await button('Send me a code'));

  await user.paste(await field('Six-digit code'), '000000');
  await user.press(await button('Sign in'));
  await screen.findByText(/That code is wrong/);
  await user.paste(await field('Six-digit code'), api.data.code);
  await user.press(await button('Sign in'));

  await user.paste(await field('Your name'), 'Leisale Tari');
  await user.paste(await field('Phone number'), '5551234');
  await user.press(await button('Continue'));

  await link(/Leisale Tari/);
  expect(await readToken()).toBe('token');
});

test('a language chosen offline is saved to the account once back online', async () => {
  const { user, api } = await renderApp('/account', { signedIn: true });
  await link(/Mere Kalo/);
  await setOnline(false);
  await user.press(screen.getByRole('radio', { name: 'Français' }));
  await link('Mes devis');
  expect(api.data.user.language).toBe('en');

  await setOnline(true);
  await waitFor(() => expect(api.data.user.language).toBe('fr'));
});

test('signing out forgets the token', async () => {
  const { user } = await renderApp('/account', { signedIn: true });
  await user.press(await button('Sign out'));
  await screen.findByText('Sign out of this device?');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await link('Sign in or sign up');
  expect(await readToken()).toBeNull();
});

test('the profile saves a name and a first password', async () => {
  const { user, api } = await renderApp('/account/profile', { signedIn: true });
  await user.paste(await field('Your name'), 'Mere Tari');
  await user.press(await button('Save'));
  await user.press(await button(/Set a password/));
  await user.paste(await field('New password'), 'kava at sunset');
  await user.press(await button('Save password'));

  await screen.findByText('Password saved');
  expect(api.data.user).toMatchObject({ name: 'Mere Tari', hasPassword: true });
});

test('a name that is typed back after a lost reply is the one that stays', async () => {
  const { user, api } = await renderApp('/account/profile', { signedIn: true });
  const { name } = api.data.user;
  loseNextReply(api, updateMe);
  await user.paste(await field('Your name'), 'Mere Tari');
  await user.press(await button('Save'));
  await screen.findByText(/taking too long/);
  expect(api.data.user.name).toBe('Mere Tari');

  await user.paste(await field('Your name'), name);
  await user.press(await button('Save'));
  await waitFor(() => expect(api.data.user.name).toBe(name));
});

test('a newcomer with only a number gives just a name, and can add an address later', async () => {
  const api = createMemoryApi();
  api.data.hasGateway = true;
  Object.assign(api.data.user, {
    name: '',
    email: null,
    phone: '+6785551234',
    phoneConfirmed: true,
  });
  const { user } = await renderApp('/account', { api });

  await user.press(await link('Sign in or sign up'));
  await user.press(await button('Get a code by SMS'));
  await user.paste(await field('Phone number'), '555 1234');
  await user.press(await button('Send me a code'));
  await user.paste(await field('Six-digit code'), api.data.code);
  await user.press(await button('Sign in'));
  await user.paste(await field('Your name'), 'Leisale Tari');
  await user.press(await button('Continue'));

  await screen.findByText('Your texts come in English.');
  await user.press(await link(/Leisale Tari/));
  await user.press(await button(/Add an e-mail address/));
  await user.paste(await field('E-mail address'), 'leisale@example.com');
  await user.press(await button('Send me a code'));
  await user.paste(await field('Six-digit code'), api.data.code);
  await user.press(await button('Confirm'));
  await button(/Set a password/);
  expect(api.data.user.email).toBe('leisale@example.com');
});
