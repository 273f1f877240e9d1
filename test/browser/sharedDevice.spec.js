import sql from 'sql-template-tag';
import { addProduct, createShop, createUser } from '../support/factories.js';
import { expect, test } from './fixtures.js';
import { signInByCode } from './signIn.js';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });
const main = (page) => page.getByRole('main');
const tab = (page, name) => page.getByRole('navigation').getByRole('link', { name, exact: true });

/** A user who has viewed a hammer and put it in the cart, with an address and a note. */
async function shopAsMere({ server, pageFor }) {
  const deliveryOptions = [{ method: 'business_delivery', enabled: true }];
  const hammer = await addProduct(await createShop(server, { deliveryOptions }));
  const mere = await createUser(server);
  // With the token alone, the app has to ask whose it is.
  const page = await pageFor({ token: mere.token });
  await page.goto(`/products/${hammer.id}`);
  await page.getByRole('button', { name: /^Add to cart/ }).click();
  await page.goto('/cart');
  await field(page, 'Delivery address').fill('Freswota 4');
  await button(page, 'Add a note').click();
  await field(page, 'Note to the shop').fill('Blue gate');
  return { page, mere };
}

async function signIn(page, server, { user }) {
  await page.goto('/sign-in');
  await signInByCode(page, server, user.email);
  await expect(button(page, 'Sign out')).toBeVisible();
}

async function pressSignOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();
}

async function signOut(page) {
  await page.goto('/account');
  await pressSignOut(page);
}

async function expectNothingLeft(page) {
  await page.goto('/cart');
  await expect(main(page)).toContainText('Your cart is empty');
  await page.goto('/recently-viewed');
  await expect(main(page)).toContainText('Nothing viewed yet');
}

async function expectErased(page, { user }) {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Freswota|Blue gate|viewedAt|${user.email}`));
  await expectNothingLeft(page);
}

test('what a user leaves on signing out waits for them, unseen by others', async ({
  server,
  pageFor,
}) => {
  const { page, mere } = await shopAsMere({ server, pageFor });
  await page.goto('/business/new');
  await field(page, 'Shop name').fill('Kava Bar');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/cart');
  await expect(field(otherTab, 'Delivery address')).toHaveValue('Freswota 4');

  await signOut(page);
  await expect(main(otherTab)).toContainText('Your cart is empty');
  await expectNothingLeft(page);
  await signIn(page, server, await createUser(server));
  await expectNothingLeft(page);
  await page.goto('/business/new');
  await expect(field(page, 'Shop name')).toBeEmpty();
  await expect(button(page, 'Restore draft')).toBeHidden();

  await signOut(page);
  await signIn(page, server, mere);
  await expect(field(otherTab, 'Note to the shop')).toHaveValue('Blue gate');
  await page.goto('/recently-viewed');
  await expect(main(page)).toContainText('Claw hammer');
  await page.goto('/business/new');
  await button(page, 'Restore draft').click();
  await expect(field(page, 'Shop name')).toHaveValue('Kava Bar');
});

test('a session that is ended elsewhere leaves the goods in view, and no details', async ({
  server,
  pageFor,
}) => {
  const { page, mere } = await shopAsMere({ server, pageFor });
  await server.db.rows(sql`delete from sessions`);
  await button(page, 'Request quote').click();
  await expect(page).toHaveURL('/sign-in');
  await page.goto('/cart');
  await expect(main(page)).toContainText('Claw hammer');
  await expect(field(page, 'Delivery address')).toBeEmpty();
  await expect(button(page, 'Add a note')).toBeVisible();

  await signIn(page, server, await createUser(server));
  await expectNothingLeft(page);

  await signOut(page);
  await signIn(page, server, mere);
  await page.goto('/cart');
  await button(page, 'Request quote').click();
  await page.getByRole('link', { name: /Q-1001/ }).click();
  await expect(main(page)).toContainText(/Freswota 4.*Blue gate/);
});

test('a cart whose reply was lost is sent once, after signing out and in too', async ({
  server,
  pageFor,
}) => {
  const { page, mere } = await shopAsMere({ server, pageFor });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/quote-requests', loseReply, { times: 1 });
  await button(page, 'Request quote').click();
  await expect(button(page, 'Send again')).toBeEnabled();

  await signOut(page);
  await signIn(page, server, mere);
  await page.goto('/cart');
  await button(page, 'Send again').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  expect(await server.db.rows(sql`select note from quote_requests`)).toEqual([
    { note: 'Blue gate' },
  ]);
});

test('deleting an account erases what the device holds of it', async ({ server, pageFor }) => {
  const { page, mere } = await shopAsMere({ server, pageFor });
  await page.goto('/account/profile');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expectErased(page, mere);
});

test('an account that was deleted from another device is erased on this one', async ({
  server,
  pageFor,
}) => {
  const { page, mere } = await shopAsMere({ server, pageFor });
  await mere.delete('/me');
  await button(page, 'Request quote').click();
  await expect(main(page)).toContainText('Your cart is empty');
  await expectErased(page, mere);
});

test('signing out leaves no search in a tab, and no trail for Back', async ({
  server,
  pageFor,
}) => {
  await addProduct(await createShop(server));
  const page = await pageFor(await createUser(server));
  await page.goto('/search?q=hammer');
  await tab(page, 'Account').click();
  await pressSignOut(page);

  await tab(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await page.goBack();
  await expect(page).toHaveURL('/account');
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
