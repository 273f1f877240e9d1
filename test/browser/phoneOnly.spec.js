import { passDays } from '../support/chores.js';
import { signInAt } from '../support/codes.js';
import { addProduct, createOperator, createShop } from '../support/factories.js';
import { noticesTo } from '../support/mail.js';
import { sendQuotation } from '../support/quotes.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { fillCode } from './signIn.js';

const PHONE = '+6787712345';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name });

test('a phone number alone leads from a product’s link to an accepted quotation', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await page.goto(`/products/${(await addProduct(shop)).id}`);
  await press(page, /^Add to cart/);
  await page.goto('/cart');
  await press(page, 'Request quote');

  await press(page, 'Get a code by SMS');
  await field(page, 'Phone number').fill('771 2345');
  await press(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();
  // As a cheap phone does while its owner reads the text.
  await page.reload();
  await fillCode(page, server.sms, PHONE);
  await press(page, 'Sign in');
  await field(page, 'Your name').fill('Leisale Tari');
  await expect(page.getByLabel('Password (optional)')).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Continue');
  await press(page, 'Request quote');
  await expect(page.getByRole('link', { name: /Q-1001/ })).toBeVisible();

  const inbox = async () => (await shop.owner.get(`${shop.path}/quote-requests`)).items;
  await sendQuotation(shop, (await inbox())[0]);
  const { text } = (await noticesTo(server, PHONE)).at(-1);
  await page.goto(new URL(text.split(' ').at(-1)).pathname);
  await press(page, 'Accept');
  await press(page, 'Accept quotation');
  await expect(page.getByRole('main')).toContainText('You accepted this quotation');
  expect(await inbox()).toMatchObject([
    { state: 'accepted', shopper: { email: null, phone: PHONE } },
  ]);
});

test('someone with only a number changes it, then adds an address to open a shop', async ({
  server,
  pageFor,
}) => {
  const page = await pageFor(await signInAt(server, { phone: PHONE }));
  await page.goto('/account/profile');
  await field(page, 'Your name').fill('Leisale Tari');
  await field(page, 'Phone number').fill('555 9876');
  await press(page, 'Save');
  await press(page, 'Send me a code');
  await fillCode(page, server.sms, '+6785559876');
  await press(page, 'Confirm');
  await expect(page.getByText('You can sign in by SMS with +678 555 9876')).toBeVisible();

  await page.goto('/business');
  await page.getByRole('link', { name: 'Create shop' }).click();
  await field(page, 'E-mail address').fill('leisale@example.com');
  await press(page, 'Send me a code');
  await fillCode(page, server.mailer, 'leisale@example.com');
  await press(page, 'Confirm');
  await expect(field(page, 'Shop name')).toBeVisible();
});

test('the operator gives back an account whose number has lapsed', async ({ server, pageFor }) => {
  const old = await signInAt(server, { phone: PHONE });
  await old.patch('/me', { name: 'Leisale Tari' });
  passDays(server, 181);
  await signInAt(server, { phone: PHONE });

  const page = await pageFor(await createOperator(server));
  await page.goto('/operator?list=users');
  await expect(page.getByText('Its number no longer opens it')).toBeVisible();
  await page.getByRole('button', { name: 'Give the account back' }).last().click();
  await field(page, 'Reason').fill('She named her last order');
  await press(page.getByRole('dialog'), 'Give the account back');
  await expect(page.getByText('Account given back')).toBeVisible();
  expect((await signInAt(server, { phone: PHONE })).user.id).toBe(old.user.id);
});
