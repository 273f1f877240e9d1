import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { passesFor } from '@lukluk/server/features/businesses/lookAlikes';
import { createOperator, createShop } from '../../../test/support/factories.js';
import { runChore } from '../../../test/support/chores.js';
import { mailTo } from '../../../test/support/mail.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const operator = await createOperator(server);

const decide = (shop, decision) => operator.patch(`/operator/shops/${shop.id}`, decision);
const rename = (shop, name) => shop.owner.patch(shop.path, { name });

async function verifiedShop(name) {
  const shop = await createShop(server, { name });
  await decide(shop, { verified: true });
  return shop;
}

test('a name passes for another by case, spacing, accents, look-alike letters and trimmings', () => {
  const isAlike = passesFor('Vila Timber & Tools');
  const alike = [
    'VILA TIMBER AND TOOLS',
    'vilatimber-tools',
    'V i l a  Timber Tools',
    'Vïla Timbér & Tôols',
    'ViIa Tirnber & T00ls',
    'V\u0456l\u0430 \u0422imb\u0435r & T\u03bf\u03bfls',
    'Vi\u200bla Ｔｉｍｂｅｒ & 𝐓𝐨𝐨𝐥𝐬™',
    'The Vila Timber & Tools Co. Ltd (Official) ✔',
  ];
  assert.deepEqual(
    alike.filter((name) => !isAlike(name)),
    [],
  );
  assert.deepEqual(
    ['Vila Timber', 'Santo Timber & Tools', 'Vila Timber & Toys', '🥥'].filter(isAlike),
    [],
  );
  assert.equal(passesFor('The Company')('Vanuatu Ltd'), false);
});

test('a new shop with a verified name waits, and its owner and the operator are told', async () => {
  const real = await verifiedShop('Coral Builders');
  assert.equal((await server.guest.get(`/shops/${real.slug}`)).verified, true);
  const copy = await createShop(server, { name: 'C0ral BuiIders' });

  assert.equal(copy.resembles, 'Coral Builders');
  assert.match(await mailTo(server, copy.owner), /verified shop, Coral Builders/);
  await runChore(server, 'remindOperators');
  assert.match(await mailTo(server, operator), /Shop names to check: 1/);
  const { namesakes } = await operator.get(`/operator/shops/${real.id}`);
  assert.deepEqual(
    namesakes.map(({ id, resembles }) => [id, resembles]),
    [[copy.id, real.name]],
  );

  assert.equal((await rename(copy, 'Coral  builders')).resembles, 'Coral Builders');
  assert.equal((await rename(copy, 'Tanna Builders')).resembles, null);
});

test('a name that was allowed, or is the owner’s own, does not wait', async () => {
  const real = await verifiedShop('Lagoon Grocer');
  assert.equal((await createShop(server, { owner: real.owner, name: real.name })).resembles, null);
  const namesake = await createShop(server, { name: real.name });
  await decide(namesake, { nameAllowed: true });
  assert.equal((await rename(namesake, 'LAGOON GROCER')).resembles, null);
});

test('a verified mark survives a respelling, but not a new name', async () => {
  const shop = await verifiedShop('Yasur Outfitters');
  assert.equal((await rename(shop, 'Yasur Outfitters Ltd')).verified, true);
  assert.equal((await rename(shop, 'National Bank')).verified, false);
  assert.match(await mailTo(server, shop.owner), /needs to be verified again/);
});
