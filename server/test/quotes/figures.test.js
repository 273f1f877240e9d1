import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { documentTotals, lineAmount } from '@lukluk/domain/money/pricing';
import { currentDocument } from '@lukluk/domain/quotes/orders';
import { priceBreakdown } from '@lukluk/domain/quotes/wording';
import fc from 'fast-check';
import { createShop, createUser } from '../../../test/support/factories.js';
import { mailsAbout } from '../../../test/support/mail.js';
import { assertInOrder, pagesOf } from '../../../test/support/pdfs.js';
import {
  decideOn,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe("a quotation's figures", async () => {
  const server = await startTestServer();
  after(server.stop);

  const amountsIn = ({ text }) =>
    text.match(/\d[\d\u00a0]*(?=VT)/g).map((amount) => Number(amount.replace(/\D/g, '')));

  /** The total, each line with its saving, and then the breakdown. */
  function amountsOf(document, vatSetup) {
    const totals = documentTotals(document, vatSetup);
    const adjustments = [totals.discountVt, totals.deliveryFeeVt].filter(Boolean);
    return [
      totals.totalVt,
      document.lines.map((line) => [lineAmount(line), line.savingVt || []]),
      adjustments.length > 0 ? [totals.goodsVt, adjustments] : [],
      [totals.subtotalVt, totals.vatVt, totals.totalVt],
    ].flat(3);
  }

  /** Its PDF has each line's figures, and its PDF and `mail` have the rows that its screen draws. */
  async function assertOnPaper(shopper, request, mail) {
    const { language } = await shopper.get('/me');
    const onScreen = priceBreakdown(language, currentDocument(request), request.shop);
    const lines = request.quotation.lines.flatMap((line) => [
      line.savingVt ? `${line.savingVt} VT` : '',
      `1 ${line.qty} ${line.unitPriceVt} VT ${lineAmount(line)} VT`,
    ]);
    const pages = await pagesOf(shopper, `${pathOfRequest(request)}/pdf`);
    const rows = onScreen.flatMap(({ label, figure }) => [label, figure]);
    assertInOrder(pages.join(''), [...lines, rows.join('')]);
    assertInOrder(mail.text, rows);
  }

  const oftenZero = (max) => fc.oneof(fc.constant(0), fc.nat(max));
  const percentage = oftenZero(10_000).map((hundredths) => hundredths / 100);
  const anyLine = fc.record({
    qty: fc.integer({ min: 1, max: 5000 }),
    unitPriceVt: fc.integer({ min: 50, max: 1_000_000 }),
    savingVt: oftenZero(50),
  });
  const anyCase = fc.record({
    language: fc.constantFrom('en', 'fr'),
    vatSetup: fc.record({
      vatRegistered: fc.boolean(),
      vatRate: percentage,
      pricesIncludeVat: fc.boolean(),
    }),
    reply: fc.record({
      lines: fc.array(anyLine, { minLength: 1, maxLength: 5 }),
      discountPercent: percentage,
      deliveryFeeVt: oftenZero(9999),
    }),
    takenCount: fc.integer({ min: 1, max: 4 }),
  });

  it('are the same in the API, on screen, in the mails and in the PDF, whole or in part', async () => {
    const shop = await createShop(server);
    const shopper = await createUser(server);

    async function agree({ language, vatSetup, reply, takenCount }) {
      await shop.owner.patch(shop.path, vatSetup);
      await Promise.all([shopper, shop.owner].map((user) => user.patch('/me', { language })));
      const asked = reply.lines.map(() => ({ name: 'Nails', qty: 1 }));
      const request = await requestQuote(shopper, shop, asked);
      const quoted = await sendQuotation(shop, request, { ...reply, allowsPart: true });
      const [toShopper] = await mailsAbout(server, shopper, request);
      await assertOnPaper(shopper, quoted, toShopper);

      const lineIds = request.lines.slice(0, takenCount).map(({ id }) => id);
      const accepted = await decideOn(shopper, quoted, 'accept', { lineIds });
      const shopsMails = await mailsAbout(server, shop.owner, request);
      const toShop = shopsMails.find(({ subject }) => /accept/.test(subject));
      await assertOnPaper(shopper, accepted, toShop);

      const whole = amountsOf(reply, vatSetup);
      const part = amountsOf({ ...reply, lines: reply.lines.slice(0, takenCount) }, vatSetup);
      assert.deepEqual([quoted.quotation.totalVt, accepted.order.totalVt], [whole[0], part[0]]);
      assert.deepEqual(amountsIn(toShopper), whole);
      assert.deepEqual(amountsIn(toShop), part);
    }
    await fc.assert(fc.asyncProperty(anyCase, agree), { seed: 15, numRuns: 20 });
  });
});
