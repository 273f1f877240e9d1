import { addProduct, createOperator, createShop, createUser } from '../support/factories.js';
import { compareRoofAndSlab, createSlabShops } from '../support/roofAndSlab.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const main = (page) => page.getByRole('main');

async function act(page, label, reason) {
  await button(main(page), label).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await button(sheet, label).click();
  await expect(sheet).toHaveCount(0);
}

test('a shopper reports a product, and the operator hides it and suspends its shop', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const product = await addProduct(shop);
  await addProduct(shop, { nameEn: 'Saw' });
  const shopper = await pageFor(await createUser(server));
  await shopper.goto(`/products/${product.id}`);
  await link(shopper, 'Report this product').click();
  await shopper.getByRole('radio', { name: 'A scam or a fake' }).click();
  await shopper.getByRole('textbox', { name: /Tell us more/ }).fill('The head is plastic');
  await button(shopper, 'Send report').click();
  await expect(shopper).toHaveURL(`/products/${product.id}`);

  const page = await pageFor(await createOperator(server));
  await page.goto('/account');
  await link(page, /Moderation.*1 waiting/).click();
  await expect(main(page)).toContainText('The head is plastic');
  await expectAccessible(page);
  await act(page, 'Hide product', 'Counterfeit');
  await link(page, 'Banyan Hardware').click();
  await expect(link(main(page), 'View')).toHaveCount(2);
  await act(page, 'Suspend', 'Sells fakes');
  await expect(button(page, 'Lift the suspension')).toBeVisible();
  await expect(link(main(page), 'View')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(main(page)).toContainText('No report is waiting');
  await button(page, 'Log').click();
  await expect(main(page)).toContainText(
    /Shop suspended.*Sells fakes.*Product hidden.*Counterfeit/,
  );

  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}`);
  await expect(main(owner)).toContainText(/suspended this shop.*Sells fakes/);
  await expect(link(main(owner), /View my catalog|Share my shop/)).toHaveCount(0);
});

test('a suspended shop’s shoppers are warned, and neither side is offered a way on', async ({
  server,
  pageFor,
}) => {
  const shops = await createSlabShops(server);
  const { shopper, requests, path } = await compareRoofAndSlab(server, shops);
  const [fake, unasked] = [shops[1], await createShop(server, { name: 'Quick Cash' })];
  const operator = await createOperator(server);
  for (const { id } of [fake, unasked])
    await operator.patch(`/operator/shops/${id}`, { suspended: true });

  const page = await pageFor(shopper);
  await page.goto(path);
  await expect(main(page)).toContainText(/Tamtam Traders.*Shop suspended/);
  await page.goto(`/quotes/${requests[1].id}`);
  await expect(main(page)).toContainText('Lukluk has suspended Tamtam Traders. Do not pay');
  await expect(button(page, /^Accept|^Call/).or(page.getByRole('textbox'))).toHaveCount(0);
  await expectAccessible(page);

  const desk = await pageFor(fake.owner);
  await desk.goto(`/business/${fake.id}/quotes/${requests[1].id}`);
  await expect(main(desk)).toContainText('Your shop is suspended');
  await expect(link(desk, 'Correct quotation').or(desk.getByRole('textbox'))).toHaveCount(0);

  const owner = await pageFor(unasked.owner);
  await owner.goto(`/business/${unasked.id}/quotes`);
  await expect(main(owner)).toContainText('suspended this shop');
  await expect(link(owner, /Share/)).toHaveCount(0);
  await owner.goto(`/business/${unasked.id}/appearance`);
  await owner.getByRole('textbox', { name: /Tagline/ }).fill('Cheapest in town');
  await button(owner, 'Save').click();
  await expect(owner.getByText('Saved')).toBeVisible();
  expect(await owner.getByText('View my catalog').count()).toBe(0);
});

test('a verified shop has its mark, and the owner of a look-alike learns why it waits', async ({
  server,
  pageFor,
}) => {
  const real = await createShop(server);
  await addProduct(real);
  await (await createOperator(server)).patch(`/operator/shops/${real.id}`, { verified: true });
  const copy = await createShop(server, { name: 'BANYAN Hardware Ltd' });

  const page = await pageFor(copy.owner);
  for (const path of ['/', `/shops/${real.slug}`]) {
    await page.goto(path);
    await expect(page.getByRole('img', { name: 'Verified shop' })).toBeVisible();
  }
  await page.goto(`/business/${copy.id}`);
  await expect(main(page)).toContainText('It looks like Banyan Hardware, a verified shop.');
});

test('the privacy page is open to guests, and says whom to write to', async ({ page }) => {
  await page.goto('/account');
  await link(page, 'Privacy').click();
  await expect(main(page)).toContainText(/erased after 30 days.*hello@lukluk\.test/);
  await expectAccessible(page);
});
