import { addMember, createShop, createUser } from '../support/factories.js';
import { requestQuote } from '../support/quotes.js';
import { expect, expectAccessible, test } from './fixtures.js';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

test('an owner blocks a sender, is asked before inviting an owner, and leaves', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const request = await requestQuote(await createUser(server), shop, [{ name: 'Kava', qty: 1 }]);
  const page = await pageFor(await addMember(server, shop, 'owner'));
  const countMembers = async () => (await shop.owner.get(`${shop.path}/members`)).items.length;

  await page.goto(`/business/${shop.id}/quotes/${request.id}`);
  await press(page, 'Block this sender');
  await press(page, 'Block');
  await expect(page.getByText(/^Blocked on/)).toBeVisible();

  await page.goto(`/business/${shop.id}/staff`);
  await press(page, 'Invite');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('tom@example.com');
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await press(page, 'Send invitation');
  await expect(page.getByText('Make tom@example.com an owner?')).toBeVisible();
  await press(page, 'Cancel');
  expect(await countMembers()).toBe(2);
  await press(page, 'Send invitation');
  await press(page, 'Confirm');
  await expect(page.getByText(/^The invitation ends on/)).toBeVisible();

  await page.goto(`/business/${shop.id}/more`);
  await press(page, 'Unblock');
  await expect(page.getByText('Blocked senders')).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Leave this shop');
  await press(page, 'Leave');
  await expect(page.getByText('No shop yet')).toBeVisible();
  expect(await countMembers()).toBe(1);
});
