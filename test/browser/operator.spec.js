import { addProduct, createOperator, createShop, createUser } from '../support/factories.js';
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
  await act(page, 'Suspend', 'Sells fakes');
  await expect(button(page, 'Lift the suspension')).toBeVisible();
  await page.goto('/operator?list=log');
  await expect(main(page)).toContainText(
    /Shop suspended.*Sells fakes.*Product hidden.*Counterfeit/,
  );

  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}`);
  await expect(main(owner)).toContainText(/suspended this shop.*Sells fakes/);
  await expect(link(main(owner), /View my catalog|Share my shop/)).toHaveCount(0);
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
