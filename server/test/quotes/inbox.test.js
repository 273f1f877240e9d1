import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addProduct, createShop, createUser } from '../../../test/support/factories.js';
import {
  decideOn,
  lineFor,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

async function assertLists(shop, query, requests) {
  const path = `${shop.path}/quote-requests?${new URLSearchParams(query)}`;
  const references = (list) => list.map(({ reference }) => reference);
  assert.deepEqual(references((await shop.owner.get(path)).items), references(requests), path);
}

describe("the inbox's search", async () => {
  const shop = await createShop(server);
  const spanner = await addProduct(shop, { nameEn: 'Spanner', nameFr: 'Clé', sku: 'BAN-77' });
  const anne = await createUser(server, { name: 'Anne-Hélène Bule', phone: '+6785550142' });
  const tom = await createUser(server, { name: 'Tom 王伟', phone: '+687781234' });

  const cement = [{ name: 'Cement 2,5kg', qty: 1 }];
  const annes = await requestQuote(anne, shop, cement, { organisation: 'Seaside School' });
  const toms = await requestQuote(tom, shop, [lineFor(spanner)]);
  await sendQuotation(shop, toms, { extras: [{ name: 'Grease', unitPriceVt: 400 }] });
  await tom.patch('/me', { phone: '777 9000', name: 'Tom Iata' });
  await anne.patch(pathOfRequest(annes), { orderNumber: 'PO-31' });
  await requestQuote(anne, await createShop(server), cement);

  const finds = (requests, typings) => async () => {
    for (const q of typings) await assertLists(shop, { q }, requests);
  };

  it('finds a name or organisation', finds([annes], ['anne', 'BULE helene', 'Hél', 'seaside']));
  it("finds today's name", finds([toms], ['iata', 'iata spanner']));
  it('finds an order number that was given later', finds([annes], ['po-31']));
  it('finds a name in Chinese', finds([toms], ['王伟', '伟']));
  it(
    'finds a phone as people type it',
    finds([annes], ['5550142', '555-0142', '(+678) 555 0142', '00678 5550142', '0142']),
  );
  it("finds the day's phone, and today's", finds([toms], ['78.12.34', '777 9000']));
  it(
    'finds an item asked for or offered',
    finds([toms], ['spanner', 'cle', 'ban-77', 'tom grease']),
  );
  it('finds a size however it is written', finds([annes], ['cement 2.5 kg', '2,5KG']));
  it(
    'finds a reference',
    finds(
      [toms],
      ['Q-', 'q', 'Q ', '#', ''].map((start) => toms.reference.replace('Q-', start)),
    ),
  );
  it('finds nothing for other words, or signs', finds([], ['anne spanner', '%', '.*', '(', '\\']));
  it('leaves out nothing when blank', finds([toms, annes], ['', ' ']));
});

describe("the inbox's counts", () => {
  it('agree with its lists of new requests, quotations and orders', async () => {
    const shop = await createShop(server);
    const shopper = await createUser(server);
    const lines = [lineFor(await addProduct(shop))];
    const ask = () => requestQuote(shopper, shop, lines);
    const quote = async () => sendQuotation(shop, await ask());
    const order = async () => decideOn(shopper, await quote(), 'accept');
    const marked = async (mark) => shop.owner.post(`${pathOfRequest(await order())}/${mark}`);

    const [asked, quoted] = await Promise.all([ask(), quote(), ask(), ask()]);
    for (const request of [asked, quoted, quoted])
      await shopper.post(`${pathOfRequest(request)}/messages`, { text: 'Any news?' });
    const toPrepare = [await order(), await order()];
    const [ready, handedOver] = [await marked('ready'), await marked('handed-over')];

    await assertLists(shop, { stage: 'to_prepare' }, toPrepare.toReversed());
    await assertLists(shop, { stage: 'ready' }, [ready]);
    await assertLists(shop, { stage: 'handed_over' }, [handedOver]);
    assert.deepEqual(await shop.owner.get(`${shop.path}/quote-counts`), {
      submitted: 3,
      quoted: 1,
      toPrepare: 2,
      ready: 1,
      unreadMessages: 3,
      toAnswer: 4,
    });
  });
});
