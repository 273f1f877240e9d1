import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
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
