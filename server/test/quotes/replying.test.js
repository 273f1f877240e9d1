import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import pick from 'lodash/pick.js';
import sql from 'sql-template-tag';
import { askBanyan } from '../../../test/support/banyan.js';
import { addProduct, createShop } from '../../../test/support/factories.js';
import { mailsAbout } from '../../../test/support/mail.js';
import { decideOn, pathOfRequest, sendQuotation } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

let shop, shopper, request, smallTin, quote;
async function ask() {
  ({ shop, shopper, request, smallTin, quote } = await askBanyan(server));
}

const reply = async (fields) => (await sendQuotation(shop, request, fields)).quotation;
const readFacts = () => shop.owner.get(`${pathOfRequest(request)}/reply-facts`);
const NAILS = { name: 'Roofing nails', qty: 2, unitPriceVt: 900 };

describe("a shop's reply", () => {
  beforeEach(ask);

  it('comes to 235 279 VT in the worked example, with the substitute under its own name', async () => {
    const { quotation } = await quote();
    assert.deepEqual(pick(quotation, 'discountVt', 'subtotalVt', 'vatVt', 'totalVt'), {
      discountVt: 10_610,
      subtotalVt: 204_590,
      vatVt: 30_689,
      totalVt: 235_279,
    });
    assert.deepEqual(quotation.lines[2], {
      id: request.lines[2].id,
      productId: smallTin.id,
      name: 'Roof paint 10 L',
      nameEn: 'Roof paint 10 L',
      nameFr: 'Peinture 10 L',
      sku: null,
      unit: null,
      imageUrl: null,
      qty: 4,
      unitPriceVt: 7500,
      savingVt: 0,
      available: true,
      instead: { productId: smallTin.id, name: 'Roof paint 10 L' },
      extra: false,
      covers: 2,
      readyInDays: 0,
      note: '',
    });
  });

  it("may offer the shop's hidden products, but not another shop's", async () => {
    const hidden = await addProduct(shop, { nameEn: 'Ridge cap', visible: false });
    const foreign = await addProduct(await createShop(server));
    await assert.rejects(reply({ extras: [{ productId: foreign.id }] }), {
      status: 400,
      message: /lines\.4\.productId/,
    });
    const { lines } = await reply({ extras: [{ productId: hidden.id }] });
    assert.deepEqual([lines[4].name, lines[4].qty, lines[4].unitPriceVt], ['Ridge cap', 1, 1000]);
  });

  it('works the saving out from the bundle that the request kept', async () => {
    await server.db.rows(sql`
      update quote_request_lines set bundle_qty = 10, bundle_price_vt = 11000, saving_vt = 2000
      where id = ${request.lines[0].id}`);
    const { lines, quotation } = await sendQuotation(shop, request, { lines: [{ qty: 25 }] });
    assert.deepEqual([lines[0].bundle, lines[0].savingVt], [{ qty: 10, priceVt: 11_000 }, 2000]);
    assert.equal(quotation.lines[0].savingVt, 1000);
  });

  it("is written with today's stock and list prices, and the shop's last choice of part", async () => {
    assert.equal((await readFacts()).allowsPart, true);
    assert.equal((await reply()).allowsPart, false);
    assert.equal((await readFacts()).allowsPart, true);

    await quote({ allowsPart: false });
    await shop.owner.patch(`${shop.path}/products/${smallTin.id}`, { stock: 3, priceVt: 8000 });
    const { allowsPart, products } = await readFacts();
    assert.equal(allowsPart, false);
    assert.deepEqual(
      products.map(({ stock }) => stock),
      [300, 120, 1, 12, 3],
    );
    assert.deepEqual(products[4], {
      id: smallTin.id,
      stock: 3,
      priceVt: 8000,
      dealPriceVt: null,
      bundles: [],
    });
  });

  it('keeps the tax number, payment details and terms of its day, which are never public', async () => {
    const paperwork = { taxNumber: 'CT 401277', paymentDetails: 'NBV 0099', terms: 'Half first' };
    await shop.owner.patch(shop.path, paperwork);
    const seen = await Promise.all(
      [`/shops/${shop.id}`, '/shops', `/products/${smallTin.id}`, pathOfRequest(request)].map(
        (path) => shopper.get(path),
      ),
    );
    assert.doesNotMatch(JSON.stringify(seen), /CT 401277|NBV|Half first/);

    await quote();
    await shop.owner.patch(shop.path, { paymentDetails: 'Cash only' });
    const { quotation } = await shopper.get(pathOfRequest(request));
    assert.deepEqual(pick(quotation, Object.keys(paperwork)), paperwork);
  });
});

describe('a correction', () => {
  beforeEach(ask);

  it('keeps all that it leaves out as last quoted, though a product is deleted', async () => {
    const { quotation: first } = await quote({ deliveryFeeVt: 2000, message: 'Call Sam' });
    await shop.owner.delete(`${shop.path}/products/${smallTin.id}`);
    const second = await reply({ lines: [{ note: 'New stock' }] });
    assert.deepEqual(second, {
      ...first,
      revision: 2,
      sentAt: second.sentAt,
      lines: first.lines.with(0, { ...first.lines[0], note: 'New stock' }),
    });
  });

  it("leaves an extra its id, and removes one that it doesn't name", async () => {
    const first = await reply({ extras: [NAILS, { productId: smallTin.id }] });
    const [nails, tin] = first.lines.slice(4);
    assert.equal(new Set(first.lines.map(({ id }) => id)).size, 6);

    const second = await reply({ extras: [{ id: tin.id, qty: 3 }] });
    assert.deepEqual(second.lines.slice(4), [{ ...tin, qty: 3 }]);
    await assert.rejects(reply({ extras: [{ id: nails.id }] }), { status: 400 });
  });

  it('makes no revision and no mail if it changes nothing', async () => {
    const { quotation } = await quote({ extras: [NAILS] });
    assert.deepEqual((await quote({ extras: [NAILS] })).quotation, quotation);
    const echoed = await shop.owner.post(`${pathOfRequest(request)}/quotation`, quotation);
    assert.deepEqual(echoed.quotation, quotation);
    assert.equal((await mailsAbout(server, shopper, request)).length, 1);
  });

  it("tells a retry from a colleague's reply that only leaves things out", async () => {
    await quote({ replacesRevision: 0, extras: [NAILS] });
    assert.equal((await quote({ replacesRevision: 0, extras: [NAILS] })).quotation.revision, 1);
    await assert.rejects(reply({ replacesRevision: 0, extras: [NAILS] }), {
      code: 'stale_revision',
    });
  });
});

describe('a refusal', () => {
  beforeEach(ask);

  const refuse = () =>
    shop.owner.post(`${pathOfRequest(request)}/refusal`, {
      reason: 'out_of_stock',
      message: 'The ship is late.',
    });

  it('gives its reason, and no mail calls its delivery fee a total', async () => {
    await refuse();
    const refused = await refuse();
    assert.deepEqual([refused.state, refused.quotation.refusalReason], ['quoted', 'out_of_stock']);
    await assert.rejects(decideOn(shopper, refused, 'accept'), { code: 'cannot_supply' });
    assert.equal((await decideOn(shopper, refused, 'decline')).state, 'declined');

    const [toShopper, ...others] = await mailsAbout(server, shopper, request);
    assert.match(toShopper.text, /out of stock\.\n\n> The ship is late\./);
    assert.doesNotMatch(toShopper.text, /VT/);
    assert.deepEqual(others, []);
    assert.equal((await mailsAbout(server, shop.owner, request)).length, 1);
  });

  it('can be corrected, back to the prices last quoted', async () => {
    await quote();
    await refuse();
    const quotation = await reply({ lines: request.lines.map(() => ({ available: true })) });
    assert.deepEqual(pick(quotation, 'totalVt', 'refusalReason', 'message'), {
      totalVt: 235_279,
      refusalReason: null,
      message: '',
    });
  });
});
