import { readFile } from 'node:fs/promises';
import { askBanyan } from '../support/banyan.js';
import { readPdf } from '../support/pdfs.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function pdfSavedBy(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  const [text] = await readPdf(await readFile(await download.path()));
  return { text, url: download.url() };
}

test("a shop's details reach its PDF, which is saved from an ordinary address", async ({
  server,
  pageFor,
}) => {
  const { shop, request, quote } = await askBanyan(server);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/settings`);
  await page.getByLabel('Tax (CT) number').fill('301245');
  await page.getByLabel('Payment details').fill('NBV\n0012 345');
  await page.getByLabel('Standing terms').fill('No returns on cut timber.');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await quote();

  await page.goto(`/business/${shop.id}/quotes/${request.id}`);
  await button(page, 'Save or share').click();
  await expect(button(page, 'In English')).toBeVisible();
  await expect(button(page, 'Make a link')).toHaveCount(0);
  const { text, url } = await pdfSavedBy(button(page, 'In English'));
  expect(text).toMatch(/301245.*No returns on cut timber.*NBV 0012 345/);
  expect(url).toMatch(RegExp(`^${server.url}/api/downloads/`));
  expect(url).not.toContain(shop.owner.token);
});

test('a guest reads a shared quotation until its link is withdrawn', async ({
  server,
  pageFor,
  page: guest,
}) => {
  const { shopper, request, quote } = await askBanyan(server);
  await quote();
  const page = await pageFor(shopper, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto(`/quotes/${request.id}`);
  for (const name of ['Save or share', 'Make a link', 'Copy link'])
    await button(page, name).click();
  await expect(page.getByText('Link copied')).toBeVisible();

  await guest.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(guest.getByText('235 279 VT')).toBeVisible();
  await expectAccessible(guest);
  await guest.getByRole('link', { name: 'Français' }).click();
  const { text } = await pdfSavedBy(guest.getByRole('link', { name: 'Obtenir le PDF' }));
  expect(text).toContain(`Devis ${request.reference}`);

  for (const name of ['Withdraw the link', 'Withdraw']) await button(page, name).click();
  await expect(button(page, 'Make a link')).toBeVisible();
  await guest.reload();
  await expect(guest.getByRole('heading', { name: 'Ce lien ne fonctionne pas' })).toBeVisible();
});
