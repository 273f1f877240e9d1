import { wordListTranslator } from '../../dev/standIns/wordList.js';
import { addHammers } from '../support/bulkProducts.js';
import { addProduct, createShop } from '../support/factories.js';
import { translate as runTranslation } from '../support/translation.js';
import { expect, expectAccessible, test } from './fixtures.js';

async function translateHammers({ server, pageFor }, count) {
  const shop = await createShop(server, { bilingual: true });
  await addHammers(server.db, shop, count);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/translate`);
  await page.getByRole('radio', { name: 'English to French' }).check();
  await page.getByRole('radio', { name: 'Missing only' }).check();
  await page.getByRole('button', { name: 'Translate' }).click();
  return { shop, page };
}

test('acceptance check 12: 250 products reach 3/3 batches and show French names', async ({
  server,
  pageFor,
}) => {
  const { shop, page } = await translateHammers({ server, pageFor }, 250);
  await expect(page.getByText('3/3 batches')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/shops/${shop.slug}`);
  await page.getByText('FR', { exact: true }).and(page.locator('#root *')).click();
  await expect(page.getByText('Marteau 1', { exact: true })).toBeVisible();
});

test('a translation is undone, and its products are samples again', async ({ server, pageFor }) => {
  const { page } = await translateHammers({ server, pageFor }, 2);
  await expect(page.getByText('There is nothing to translate')).toBeVisible();
  await page.getByRole('button', { name: 'Undo translation' }).click();
  await page.getByRole('button', { name: 'Undo it' }).click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  await expect(page.getByText('Marteau 2')).toBeVisible();
});

test('the product form marks a machine’s name, which goes with a new English one', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop, { nameEn: 'Flour 5 kg' });
  await runTranslation(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products/${id}`);
  await expect(page.getByText('Translated by machine')).toBeVisible();
  await page.getByLabel('Name in English').fill('Rice bag 5 kg');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect
    .poll(() => shop.owner.get(`${shop.path}/products/${id}`))
    .toMatchObject({ nameEn: 'Rice bag 5 kg', nameFr: null });
});

test.describe('with an engine that fails at first', () => {
  let isBroken = true;
  const translate = (...call) =>
    isBroken ? Promise.reject(new Error('out of order')) : wordListTranslator.translate(...call);
  test.use({ serverOptions: { translator: { ...wordListTranslator, translate } } });

  test('lists the failed products, and retries them', async ({ server, pageFor }) => {
    const { page } = await translateHammers({ server, pageFor }, 2);
    await expect(page.getByText('2 products were not translated')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Hammer 2' })).toBeVisible();
    await expect(page.getByText('Failed', { exact: true })).toBeVisible();

    isBroken = false;
    await page.getByRole('button', { name: 'Retry failed products' }).click();
    await expect(page.getByText('2 products were not translated')).toBeHidden();
    await expect(page.getByText('1/1 batch')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Hammer 2' })).toBeHidden();
  });
});
