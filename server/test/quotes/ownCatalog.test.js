import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addDeal, addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { lineFor, pathOfRequest, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const shop = await createShop(server);
const hammer = await addProduct(shop);
const cement = await addProduct(shop, { nameEn: 'Cement 40 kg', sku: 'BAN-1016' });
await addProduct(shop, { nameEn: 'Cement 25 kg', stock: 0 });
await addProduct(shop, { nameEn: 'Wheelbarrow', visible: false, priceVt: null, stock: null });
await addProduct(shop, { nameEn: 'Cement mixer' });
await addDeal(shop, { percentOff: 10, productIds: [cement.id] });
await addProduct(await createShop(server), { nameEn: 'Anchor rope' });

const namesOf = (products) => products.map(({ nameEn }) => nameEn);

describe("a shop's own matches", async () => {
  const named = ['ciment 40kg', 'brouette', 'anchor rope'].map((name) => ({ name, qty: 1 }));
  const request = await requestQuote(await createUser(server), shop, [lineFor(hammer), ...named]);
  const { items } = await shop.owner.get(`${pathOfRequest(request)}/matches`);
  const [forCement, forBarrow, forRope] = items.map(({ matches }) => matches);

  it('are for the lines that were asked for by name', () => {
    assert.deepEqual(
      items.map(({ lineId }) => lineId),
      request.lines.slice(1).map(({ id }) => id),
    );
  });

  it("come best first, with today's price and what differs", () => {
    assert.deepEqual(namesOf(forCement), ['Cement 40 kg', 'Cement 25 kg']);
    const [same, smaller] = forCement;
    assert.deepEqual([same.id, same.fit, same.dealPriceVt], [cement.id, 'sure', 900]);
    assert.deepEqual([smaller.stock, smaller.differences[0].kind], [0, 'pack']);
  });

  it("include hidden products, and no other shop's", () => {
    assert.deepEqual(namesOf(forBarrow), ['Wheelbarrow']);
    assert.deepEqual(forRope, []);
  });
});

describe('the search for a product to offer', () => {
  const search = async (q) =>
    (await shop.owner.get(`${shop.path}/products-to-offer?${new URLSearchParams({ q })}`)).items;

  it('gives other sizes after the one that was typed', async () => {
    const found = (await search('cement 40 kg')).map(({ nameEn, match }) => [nameEn, match]);
    assert.deepEqual(found, [
      ['Cement 40 kg', 'full'],
      ['Cement 25 kg', 'near'],
      ['Cement mixer', 'near'],
    ]);
  });

  it('finds a SKU at its deal price, and a hidden product by the start of its name', async () => {
    assert.equal((await search('ban-1016'))[0].dealPriceVt, 900);
    assert.deepEqual(namesOf(await search('wheelb')), ['Wheelbarrow']);
  });

  it("finds nothing of another shop's, or for no text", async () => {
    assert.deepEqual([await search('anchor'), await search(' ')], [[], []]);
  });
});
