import { addCategory, addDeal, addProduct, createShop } from '../support/factories.js';
import { productTable } from '../support/priceLists.js';
import { lineFor, requestQuote, sendQuotation } from '../support/quotes.js';
import { fileForm, plainPicture } from '../support/uploads.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tealPicture = () => plainPicture('teal').png().toBuffer();
const storedPicture = async (shop) =>
  (await shop.owner.post('/media', fileForm(await tealPicture()))).url;

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

async function expectQuestion(page, mine, theirs) {
  await expect(page.getByRole('group', { name: 'Yours' })).toContainText(mine);
  await expect(page.getByRole('group', { name: 'Theirs' })).toContainText(theirs);
}

test('a save sends only what was edited, and keeps a logo that was added meanwhile', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/settings`);
  await field(page, 'Shop name').fill('Banyan Timber');
  const { logoUrl } = await shop.owner.patch(shop.path, { logoUrl: await storedPicture(shop) });

  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await save(page);
  expect((await sent).postDataJSON()).toEqual({ name: 'Banyan Timber', version: shop.version });
  expect(await shop.owner.get(shop.path)).toMatchObject({ name: 'Banyan Timber', logoUrl });
});

test('a new title does not restart a deal that was ended meanwhile', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const { id } = await addDeal(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/deals/${id}`);
  await field(page, 'Title').fill('Wet season');
  const { endsAt } = await shop.owner.post(`${shop.path}/deals/${id}/end`);
  await save(page);
  expect(await shop.owner.get(`${shop.path}/deals/${id}`)).toMatchObject({
    title: 'Wet season',
    endsAt,
  });
});

test('delivery options that are saved whole keep a colleague’s fee', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/delivery`);
  await page.getByRole('textbox', { name: 'Note' }).fill('At the side door');
  const items = [
    { method: 'collection' },
    { method: 'business_delivery', feeVt: 500 },
    { method: 'subcontractor', feeVt: 900, enabled: false },
  ];
  await shop.owner.put(`${shop.path}/delivery-options`, { items });
  await save(page);
  expect((await shop.owner.get(shop.path)).deliveryOptions).toMatchObject(
    items.with(0, { note: 'At the side door' }),
  );
});

test('only the fields that both changed are asked about, with both values', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addCategory(shop);
  const { id } = await addProduct(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products/${id}`);
  await field(page, 'Name in French').fill('Marteau');
  await field(page, 'Price').fill('1200');
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: 'Tools' }).click();
  const { id: categoryId } = await addCategory(shop, { nameEn: 'Hammers' });
  await shop.owner.patch(`${shop.path}/products/${id}`, { priceVt: 1500, stock: 7, categoryId });

  await button(page, 'Save').click();
  await expectQuestion(page, '1 200 VT', '1 500 VT');
  await expectAccessible(page);
  await button(page, 'Keep my version').click();
  await expectQuestion(page, 'Tools', 'Hammers');
  await button(page, 'Load their version').click();
  await save(page);
  expect(await productTable(shop, 'nameFr', 'priceVt', 'stock', 'categoryId')).toEqual([
    ['Marteau', 1200, 7, categoryId],
  ]);
});

test('a restored draft undoes no later edit, though it was kept by 1.0.0', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const [hammer, saw] = [await addProduct(shop), await addProduct(shop, { nameEn: 'Saw' })];
  const reprice = ({ id }) => shop.owner.patch(`${shop.path}/products/${id}`, { priceVt: 1500 });
  const page = await pageFor(shop.owner);
  const draft = {
    authorId: shop.owner.user.id,
    key: `product/${shop.id}/${saw.id}`,
    values: { nameEn: 'Saw', priceVt: 1000, stock: '8' },
    version: saw.version,
  };
  await page.addInitScript(
    (row) => (localStorage['lukluk.drafts'] ??= row),
    JSON.stringify({ version: 1, state: { drafts: [draft] } }),
  );

  await reprice(saw);
  await page.goto(`/business/${shop.id}/products/${saw.id}`);
  await button(page, 'Restore draft').click();
  await button(page, 'Save').click();
  await expectQuestion(page, '1 000 VT', '1 500 VT');
  await button(page, 'Load their version').click();
  await expectQuestion(page, '8', '50');
  await button(page, 'Save my version').click();

  await page.getByRole('link', { name: 'Claw hammer' }).click();
  await field(page, 'Stock').fill('8');
  await reprice(hammer);
  await page.reload();
  await expect(field(page, 'Price')).toHaveValue('1500');
  await button(page, 'Restore draft').click();
  await save(page);
  expect(await productTable(shop, 'priceVt', 'stock')).toEqual([
    [1500, 8],
    [1500, 8],
  ]);
});

test('a quotation that takes in a colleague’s reply is shown before it is sent', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server, { vatRegistered: false });
  const lines = [await addProduct(shop), await addProduct(shop, { nameEn: 'Saw' })].map((product) =>
    lineFor(product),
  );
  const request = await requestQuote(shop.owner, shop, lines);
  const quotation = async () => (await shop.owner.get(`/quote-requests/${request.id}`)).quotation;
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/quotes/${request.id}/reply`);
  await field(page, 'Unit price: Saw').fill('900');
  await sendQuotation(shop, request, { lines: [{ unitPriceVt: 700 }] });

  await button(page, 'Send quotation').click();
  await expect(field(page, 'Unit price: Claw hammer')).toHaveValue('700');
  await expect(page.getByText('Yours are not saved yet.')).toBeVisible();
  expect(await quotation()).toMatchObject({ revision: 1 });
  await button(page, 'Send correction').click();
  await expect.poll(quotation).toMatchObject({ revision: 2, totalVt: 1600 });
});

for (const [choice, photoCount] of [
  ['Upload again', 1],
  ['Remove it', 0],
]) {
  test(`a photo that failed stops the save: ${choice}`, async ({ server, pageFor }) => {
    const shop = await createShop(server);
    const { id, version } = await addProduct(shop);
    const page = await pageFor(shop.owner);
    await page.goto(`/business/${shop.id}/products/${id}`);
    await page.route(/\/api\/media\b/, (route) => route.fulfill({ status: 503 }), { times: 1 });
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photos').click();
    await (
      await chooser
    ).setFiles({ name: 'teal.png', mimeType: 'image/png', buffer: await tealPicture() });
    await expect(button(page, 'Try again')).toBeVisible();

    await button(page, 'Save').click();
    await expect(page.getByText('Not saved: a photo did not upload.')).toBeVisible();
    expect(await productTable(shop, 'version')).toEqual([[version]]);
    await button(page, choice).click();
    await expect(button(page, 'Main photo')).toHaveCount(photoCount);
    await save(page);
    expect((await productTable(shop, 'imageUrls')).flat(2)).toHaveLength(photoCount);
  });
}

test('a quantity that is not a whole number is explained, and not added', async ({
  server,
  page,
}) => {
  const { id } = await addProduct(await createShop(server));
  await page.goto(`/products/${id}`);
  await field(page, 'Quantity').clear();
  await field(page, 'Quantity').pressSequentially('12.5');
  await expect(field(page, 'Quantity')).toHaveValue('12.5');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number, with no decimals.');
  await expect(button(page, 'Add to cart')).toBeDisabled();

  await button(page, 'One more: Quantity').click();
  await button(page, 'Add to cart').click();
  await expect(page.getByRole('link', { name: /^13 in/ })).toBeVisible();
  await expect(field(page, 'Quantity')).toHaveValue('1');
});
