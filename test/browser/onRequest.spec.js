import { addProduct, createShop } from '../support/factories.js';
import { expect, test } from './fixtures.js';

test('a product with no price or count joins the cart, whose total leaves it out', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const sand = await addProduct(shop, { nameEn: 'Washed sand', priceVt: null, stock: null });
  await addProduct(shop);

  await page.goto(`/shops/${shop.slug}`);
  await page.getByRole('button', { name: 'Add Claw hammer to the cart' }).click();
  await page.getByRole('link', { name: /Washed sand.*Price on request/ }).click();
  await expect(page.getByRole('main').getByText('Ask about stock')).toBeVisible();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByText('The shop lists')).toHaveCount(0);

  await page.getByRole('link', { name: '1 in your cart' }).click();
  const cart = page.getByRole('region', { name: shop.name });
  await expect(cart).toContainText(/Total1\s150\sVTOne item has no price yet/);
  await expect(cart).not.toContainText(/null|in stock/);

  await shop.owner.patch(`${shop.path}/products/${sand.id}`, { priceVt: 2000 });
  await page.reload();
  await expect(cart).toContainText(/The shop has given it a price: 2\s300\sVT/);
});
