import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { documentTotals, lineAmount } from '@lukluk/domain/money/pricing';
import fc from 'fast-check';
import { eventually } from '../../../test/support/eventually.js';
import { addMember, addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { mailsAbout, queuedMail } from '../../../test/support/mail.js';
import { decideOn, lineFor, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { startSmtpSink } from '../../../test/support/smtpSink.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createSmtpMailer } from '../../src/plumbing/mail/smtpMailer.js';

describe('quote e-mails, over SMTP', async () => {
  const sink = await startSmtpSink();
  const mailer = createSmtpMailer({ smtpUrl: sink.url, mailFrom: 'Lukluk <hello@lukluk.test>' });
  const server = await startTestServer({ mailer });
  after(() => server.stop().then(sink.stop));

  let shop, lines, shopper;
  beforeEach(async () => {
    shop = await createShop(server);
    lines = [lineFor(await addProduct(shop, { nameFr: 'Marteau' }), 2)];
    shopper = await createUser(server, { language: 'fr' });
  });

  const mailsTo = (reader, request) => mailsAbout(server, reader, request, sink);

  it('tell those who can reply of a request, once, each in their language', async () => {
    const staff = await addMember(server, shop, 'staff');
    const manager = await addMember(server, shop, 'manager');
    await manager.patch('/me', { language: 'fr' });
    await requestQuote(shopper, shop, lines, { idempotencyKey: 'one' });
    const request = await requestQuote(shopper, shop, lines, { idempotencyKey: 'one' });

    const [english, ...repeats] = await mailsTo(shop.owner, request);
    assert.equal(english.from, 'hello@lukluk.test');
    assert.equal(english.subject, `New quote request ${request.reference} from Mere Kalo`);
    assert.ok(english.text.includes(`http://lukluk.test/business/${shop.id}/quotes/${request.id}`));
    assert.deepEqual(repeats, []);
    assert.match((await mailsTo(manager, request))[0].text, /2 × Marteau/);
    assert.deepEqual(await mailsTo(staff, request), []);
  });

  it('tell the shopper of a quotation and its correction, and the shop of the decision', async () => {
    const request = await requestQuote(shopper, shop, lines);
    await sendQuotation(shop, request, { validUntil: '2099-02-14' });
    const [quoted] = await mailsTo(shopper, request);
    assert.match(quoted.text, /2\s300\sVT, valable jusqu’au 14 février 2099/);
    assert.ok(quoted.text.includes(`http://lukluk.test/quotes/${request.id}`));

    const corrected = await sendQuotation(shop, request, { deliveryFeeVt: 500 });
    assert.match((await mailsTo(shopper, request))[1].subject, /a corrigé le devis/);
    await decideOn(shopper, corrected, 'accept');
    assert.match((await mailsTo(shop.owner, request))[1].text, /accepted the quotation of 2\s875/);
  });

  it('keep a name with line breaks on one line, and out of the headers', async () => {
    shopper = await createUser(server, { name: 'Mere\r\nBcc: other@example.com\r\n\r\nKalo' });
    const [mail] = await mailsTo(shop.owner, await requestQuote(shopper, shop, lines));
    assert.deepEqual(mail.to, [shop.owner.user.email]);
    assert.equal(mail.headers.has('bcc'), false);
    assert.match(mail.text, /^Mere Bcc: other@example.com Kalo /);
  });

  it('print a name that looks like a placeholder as it is', async () => {
    const name = 'Mere {{link}} $t(common:saved)';
    shopper = await createUser(server, { name });
    const [mail] = await mailsTo(shop.owner, await requestQuote(shopper, shop, lines));
    assert.ok(mail.subject.endsWith(`from ${name}`));
    assert.ok(mail.text.startsWith(`${name} (`));
  });

  it('are delayed by an outage, which fails no request', async () => {
    await sink.stop();
    const request = await requestQuote(shopper, shop, lines);
    await eventually(async () => (await queuedMail(server)).some(({ lastError }) => lastError));
    await sink.start();
    assert.equal((await mailsTo(shop.owner, request)).length, 1);
  });
});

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

  it('are the same in the API, the mails and the pricing function, whole or in part', async () => {
    const shop = await createShop(server);
    const shopper = await createUser(server);

    async function agree({ language, vatSetup, reply, takenCount }) {
      await shop.owner.patch(shop.path, vatSetup);
      await Promise.all([shopper, shop.owner].map((user) => user.patch('/me', { language })));
      const asked = reply.lines.map(() => ({ name: 'Nails', qty: 1 }));
      const request = await requestQuote(shopper, shop, asked);
      const quoted = await sendQuotation(shop, request, { ...reply, allowsPart: true });
      const lineIds = request.lines.slice(0, takenCount).map(({ id }) => id);
      const { order } = await decideOn(shopper, quoted, 'accept', { lineIds });

      const whole = amountsOf(reply, vatSetup);
      const part = amountsOf({ ...reply, lines: reply.lines.slice(0, takenCount) }, vatSetup);
      const [toShopper] = await mailsAbout(server, shopper, request);
      const toShop = await mailsAbout(server, shop.owner, request);
      assert.deepEqual([quoted.quotation.totalVt, order.totalVt], [whole[0], part[0]]);
      assert.deepEqual(amountsIn(toShopper), whole);
      assert.deepEqual(amountsIn(toShop.find(({ subject }) => /accept/.test(subject))), part);
    }
    await fc.assert(fc.asyncProperty(anyCase, agree), { seed: 15, numRuns: 20 });
  });
});
