import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { i18n } from '@lukluk/domain/text/i18n';
import times from 'lodash/times.js';
import { extractText } from 'unpdf';
import { createShop, createUser } from '../../../test/support/factories.js';
import { requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { compareRoofRepair, createRoofShops } from '../../../test/support/roofRepair.js';
import { startTestServer } from '../../../test/support/testServer.js';

// PDFs use the screens' keys, so one that a screen gives up must not end up printed raw.
i18n.options.parseMissingKeyHandler = (key) => assert.fail(`There is no string for ${key}.`);

async function pagesOf(client, path) {
  const response = await client.send('GET', path);
  assert.equal(response.headers.get('content-type'), 'application/pdf');
  const { text } = await extractText(new Uint8Array(await response.arrayBuffer()));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

describe('PDFs', async () => {
  const server = await startTestServer();
  after(server.stop);
  const { shopper, comparison } = await compareRoofRepair(server, await createRoofShops(server));
  const requestTo = (name) => comparison.requests.find(({ shop }) => shop.name.startsWith(name));

  it('number a quotation and add VAT to it', async () => {
    const { id, reference } = requestTo('Banyan');
    const [page] = await pagesOf(shopper, `/quote-requests/${id}/pdf`);
    assert.ok(page.includes(`Quotation ${reference}`));
    assert.match(page, /Requested: 20 Not available/);
    assert.match(page, /Subtotal 133 800 VT VAT \(15%\) 20 070 VT Total to pay 153 870 VT/);
  });

  it('write a quotation in French, with the VAT that it includes', async () => {
    const [page] = await pagesOf(
      shopper,
      `/quote-requests/${requestTo('Coral').id}/pdf?language=fr`,
    );
    assert.match(page, /30 \(Demandé : 40\)/);
    assert.match(page, /Total à payer 170 200 VT Dont TVA \(15 %\) 22 200 VT/);
  });

  it('ask for nothing where the shop can supply nothing', async () => {
    const shop = await createShop(server);
    const request = await requestQuote(shopper, shop, [{ name: 'Anchor', qty: 1 }]);
    await sendQuotation(shop, request, { lines: [{ available: false }], deliveryFeeVt: 500 });
    const [page] = await pagesOf(shopper, `/quote-requests/${request.id}/pdf`);
    assert.match(page, /Cannot supply/);
    assert.doesNotMatch(page, /\d VT/);
  });

  it("give a comparison's verdict, totals and same goods", async () => {
    const [page] = await pagesOf(shopper, `/comparisons/${comparison.id}/pdf`);
    assert.match(
      page,
      /Tamtam Traders supplies everything for 196 900 VT delivered, 4 810 VT less/,
    );
    assert.match(page, /3 400 VT Only 30/);
    assert.match(page, /Total to pay 196 900 VT 201 710 VT 153 870 VT 170 200 VT/);
    assert.match(page, /Same goods at each shop 111 900 VT 114 885 VT 115 920 VT 115 200 VT/);
  });

  it("say it in the screens' own words", async () => {
    const keys = [
      'comparisons:title',
      'comparisons:cell.lowest',
      'comparisons:rows.withVat',
      'comparisons:sameGoods.title',
      'storefront:delivery.business_delivery',
    ];
    for (const lng of ['en', 'fr']) {
      const [page] = await pagesOf(shopper, `/comparisons/${comparison.id}/pdf?language=${lng}`);
      for (const key of keys) assert.ok(page.includes(i18n.t(key, { lng })), `${key} in ${lng}`);
    }
  });

  it("head each page of 8 offers and 100 items, and keep users' text as text", async () => {
    const buyer = await createUser(server);
    const lines = times(100, (index) => ({ name: `<b>Œillet</b> (\\) n° ${index + 1}`, qty: 2 }));
    const requestIds = [];
    for (let number = 1; number <= 8; number++) {
      const shop = await createShop(server, { name: `Shop ${number}` });
      const request = await requestQuote(buyer, shop, lines);
      const prices = lines.map(() => ({ unitPriceVt: 1000 * number }));
      if (number < 8) await sendQuotation(shop, request, { lines: prices });
      requestIds.push(request.id);
    }
    const { id } = await buyer.post('/comparisons', { requestIds });
    const pages = await pagesOf(buyer, `/comparisons/${id}/pdf`);

    assert.equal(pages.join().match(/<b>Œillet<\/b> \(\\\) n° \d+ × 2/g).length, 100);
    assert.equal(pages.join().match(/1 150 VT Lowest/g).length, 100);
    for (const page of pages.slice(0, -1)) assert.match(page, /Shop 1 Shop 2 .* Shop 8/);
    await assert.rejects(buyer.get(`/quote-requests/${requestIds[7]}/pdf`), { status: 404 });
  });
});
