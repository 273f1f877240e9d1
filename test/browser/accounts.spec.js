import { addProduct, createShop, createUser } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { fillCode, giveContactDetails, signInByCode } from './signIn.js';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

async function signOutThenOpenSignIn(page) {
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('link', { name: 'Sign in or sign up' }).click();
}

test('a newcomer signs up with a password, then signs in with it', async ({ page, server }) => {
  await page.goto('/account');
  await page.getByRole('link', { name: 'Sign in or sign up' }).click();
  await signInByCode(page, server, 'leisale@example.com');

  await page.getByLabel('Password (optional)').fill('kava at sunset');
  await giveContactDetails(page, { name: 'Leisale Tari', phone: '123' });
  await expect(page.getByText('Enter a phone number, such as')).toBeVisible();
  await expectAccessible(page);
  await giveContactDetails(page, { name: 'Leisale Tari', phone: '22345' });
  await expect(page.getByRole('link', { name: /Leisale Tari/ })).toBeVisible();
  await expectAccessible(page);

  await signOutThenOpenSignIn(page);
  await page.getByLabel('E-mail address').fill('Leisale@Example.com');
  await press(page, 'Use my password');
  await page.getByLabel('Password', { exact: true }).fill('kava at sunrise');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('or the password is wrong');
  await page.getByLabel('Password', { exact: true }).fill('kava at sunset');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /Leisale Tari/ })).toBeVisible();
});

test('a forgotten password is replaced from the profile, by code', async ({ server, pageFor }) => {
  const client = await createUser(server);
  const { email } = await client.put('/me/password', { password: 'long forgotten' });
  const page = await pageFor(client);
  await page.goto('/account/profile');

  await press(page, 'Change password');
  await press(page, 'I forgot my password');
  await fillCode(page, server.mailer, email);
  await page.getByLabel('New password').fill('easy to remember');
  await press(page, 'Save password');

  await expect(page.getByText('Password saved')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('Mere Kalo');
  await server.guest.post('/auth/password', { email, password: 'easy to remember' });
});

test('a number is confirmed, and then signs in by SMS', async ({ server, pageFor }) => {
  const client = await createUser(server);
  const page = await pageFor(client);
  await page.goto('/account/profile');

  await page.getByRole('button', { name: 'Confirm my number' }).click();
  await press(page, 'Send me a code');
  await fillCode(page, server.sms, client.user.phone);
  await press(page, 'Confirm');
  await expect(page.getByText('Number confirmed')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Back');
  await signOutThenOpenSignIn(page);
  await press(page, 'Get a code by SMS');
  await page.getByLabel('Phone number').fill('555 1234');
  await press(page, 'Send me a code');
  await fillCode(page, server.sms, client.user.phone);
  await press(page, 'Sign in');
  await expect(page.getByRole('link', { name: /Mere Kalo/ })).toBeVisible();
});

test('a last owner deletes the shop first, and then the account', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  async function deleteAccount() {
    await page.goto('/account/profile');
    await press(page, 'Delete my account');
    await press(page, 'Delete for good');
  }

  await deleteAccount();
  await expect(page.getByRole('alert')).toContainText('Banyan Hardware must keep an owner');

  await page.goto(`/business/${shop.id}/settings`);
  await press(page, 'Delete this shop');
  await expect(page.getByRole('button', { name: 'Yes, delete it' })).toBeDisabled();
  await page.getByLabel('Type the shop’s name to confirm').fill('banyan hardware');
  await press(page, 'Yes, delete it');
  await expect(page.getByRole('heading', { name: 'No shop yet' })).toBeVisible();

  await deleteAccount();
  await expect(page.getByRole('link', { name: 'Sign in or sign up' })).toBeVisible();
  await expect(shop.owner.get('/me')).rejects.toMatchObject({ status: 401 });
});

test("a shop's switch sets the whole app's language, and only Account sets that of e-mails", async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server, { bilingual: true });
  await addProduct(shop, { nameEn: 'Hand saw', nameFr: 'Scie' });
  const shopper = await createUser(server);
  const page = await pageFor(shopper);

  await page.goto(`/shops/${shop.slug}`);
  await page.getByRole('radio', { name: 'FR' }).click();
  await expect(page.getByRole('button', { name: 'Ajouter Scie au panier' })).toBeVisible();

  await page.goto('/account');
  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
  await expect(page.getByText('Vous recevez vos e-mails en anglais.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Recevoir mes e-mails en français');
  await expect(page.getByText('Vous recevez vos e-mails en français.')).toBeVisible();
  expect((await shopper.get('/me')).language).toBe('fr');
});
