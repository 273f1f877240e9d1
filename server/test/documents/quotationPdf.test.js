import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import times from 'lodash/times.js';
import { askBanyan } from '../../../test/support/banyan.js';
import { addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { mailsAbout } from '../../../test/support/mail.js';
import { assertInOrder, pagesOf, squeezed } from '../../../test/support/pdfs.js';
import {
  decideOn,
  lineFor,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe("a quotation's PDF", async () => {
  const server = await startTestServer();
  after(server.stop);

  const pdfOf = (reader, request, language = 'en') =>
    pagesOf(reader, `${pathOfRequest(request)}/pdf?language=${language}`);

  it('sets what is offered against what was asked, with both sides and their terms', async () => {
    const { shop, shopper, request, quote } = await askBanyan(server);
    await shop.owner.patch(shop.path, {
      taxNumber: '301245',
      paymentDetails: 'NBV 0012 345',
      terms: 'No returns on cut timber.',
    });
    await shopper.patch(pathOfRequest(request), {
      organisation: 'Erakor School',
      orderNumber: 'PO-17',
    });
    await quote({
      extras: [
        { name: 'Roofing screws', qty: 6, unitPriceVt: 200, savingVt: 200, note: 'Bags of 50' },
      ],
    });
    await shop.owner.patch(shop.path, { terms: 'Set afterwards' });

    const [page] = await pdfOf(shopper, request);
    assertInOrder(page, [
      'Tax (CT) number: 301245',
      `Quotation ${request.reference}`,
      'Erakor School Mere Kalo',
      'Order number: PO-17',
      'Valid until 1 January 2099',
      'Cement 40 kg · BAN-1016 40 40 1 150 VT 46 000 VT',
      'Roofing sheet 3 m · BAN-1010 24 at 3 000 VT 24 2 800 VT 67 200 VT',
      'Roof paint 10 L',
      'Instead of Roof paint 20 L: covers 2 of 2 2 4 7 500 VT 30 000 VT',
      'Ready in 14 days 30 30 2 300 VT 69 000 VT',
      'Roofing screws Added by the shop · 200 VT saved · Bags of 50 – 6 200 VT 1 000 VT',
      'Discount (5%) −10 660 VT',
      'Total 236 371 VT',
      'Prices are before VAT. Items may be taken separately',
      'No returns on cut timber.',
      'How to pay NBV 0012 345',
    ]);
  });

  it('says in French what was accepted, beside the whole', async () => {
    const { shop, shopper, request, quote } = await askBanyan(server);
    const lineIds = request.lines.slice(1, 3).map(({ id }) => id);
    await decideOn(shopper, await quote(), 'accept', { lineIds });
    const [page] = await pdfOf(shop.owner, request, 'fr');
    assertInOrder(page, [
      'Accepté en partie',
      'BAN-1016 Non retenu',
      'BAN-1010 Accepté',
      'Peinture 10 L',
      'Total 235 279 VT Ce qui a été accepté',
      'Total 109 641 VT',
    ]);
  });

  it("gives the shopper's note, and their own words for what the shop matched", async () => {
    const [shop, shopper] = [await createShop(server), await createUser(server)];
    const product = await addProduct(shop, { nameEn: 'Bush knife 18 in' });
    const asked = [
      { name: 'busnaef', qty: 3 },
      { name: 'Anchor', qty: 1 },
    ];
    const request = await requestQuote(shopper, shop, asked, { note: 'For Friday’s ship' });
    await sendQuotation(shop, request, {
      lines: [{ productId: product.id, qty: 2 }, { available: false }],
    });
    assertInOrder((await pdfOf(shopper, request))[0], [
      'Note from the buyer For Friday’s ship',
      'Bush knife 18 in',
      'Asked for as “busnaef” Only 2 of 3 3 2',
      'Anchor Not available 1 – – –',
    ]);
  });

  it('has no total, validity or payment details when it is a refusal', async () => {
    const { shop, shopper, request } = await askBanyan(server);
    await shop.owner.patch(shop.path, { paymentDetails: 'NBV 0012 345' });
    await shop.owner.post(`${pathOfRequest(request)}/refusal`, {
      reason: 'out_of_stock',
      message: 'Try in May',
    });
    const [page] = await pdfOf(shopper, request);
    assertInOrder(page, ['Cannot supply It is out of stock.', 'Try in May']);
    assert.doesNotMatch(page, /\d VT|Total|Valid|NBV/);
  });

  it('keeps the selling units of the day, as the mail does', async () => {
    const shop = await createShop(server);
    const shopper = await createUser(server);
    const rope = await addProduct(shop, { nameEn: 'Rope', unit: 'MTR' });
    const large = await addProduct(shop, { nameEn: 'Screws', unit: 'box of 100' });
    const small = await addProduct(shop, { nameEn: 'Screws', unit: 'box of 25' });
    const request = await requestQuote(shopper, shop, [lineFor(rope, 150), lineFor(large, 2)]);
    await shop.owner.patch(`${shop.path}/products/${rope.id}`, { unit: 'roll' });
    const lines = [{ qty: 90 }, { instead: { productId: small.id }, qty: 8, covers: 2 }];
    await sendQuotation(shop, request, { lines });

    const [page] = await pdfOf(shopper, request);
    const [mail] = await mailsAbout(server, shopper, request);
    for (const text of [page, mail.text]) {
      assertInOrder(text, [
        'Rope (per metre)',
        'Only 90 of 150',
        'Screws (box of 25)',
        'Instead of Screws (box of 100)',
      ]);
    }
  });

  it('loses no text: Chinese, Korean, Thai, emoji, unbroken words, and 500 lines', async () => {
    const long = (letter, length) => letter.repeat(length);
    const shop = await createShop(server, {
      name: `华记五金店 ${long('W', 114)}`,
      address: 'Road\n'.repeat(60),
    });
    await shop.owner.patch(shop.path, { terms: long('Ж', 4000) });
    const shopper = await createUser(server, { name: '陳美麗 Nguyễn' });
    const names = [
      '水泥 김치 ข้าวหอมมะลิ 40 kg 🔨',
      long('M', 300),
      `${long('A', 30)}钉${long('B', 100)}`,
      ...times(497, (index) => `<b>Œillet</b> (\\) n° ${index}.`),
    ];
    const request = await requestQuote(
      shopper,
      shop,
      names.map((name) => ({ name, qty: 2 })),
    );
    const lines = names.map(() => ({ unitPriceVt: 100 }));
    // Taller than a page.
    lines[3].note = 'Ω\n'.repeat(150);
    await sendQuotation(shop, request, { lines });

    const pages = await pdfOf(shopper, request);
    const text = squeezed(pages.join(''));
    assertInOrder(text, [
      shop.name,
      'Road, '.repeat(59),
      '陳美麗 Nguyễn',
      ...names,
      'Total 115 000 VT',
    ]);
    assert.deepEqual([text.match(/Ж/g).length, text.match(/Ω/g).length], [4000, 150]);
    for (const [index, page] of pages.entries()) {
      assert.ok(page.endsWith(`${index + 1} / ${pages.length}`));
      if (page.includes('Œillet')) assert.match(page, /Item Asked for Offered Unit price Amount/);
    }
  });
});
