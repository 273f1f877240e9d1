import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pathOf } from '@lukluk/domain/api/endpoint';
import { apiRoutes } from '@lukluk/server/features/index';
import { wordListTranslator } from '../../../dev/standIns/wordList.js';
import { createScene } from '../../../test/support/permissions/scene.js';
import { PERMISSION_TABLE } from '../../../test/support/permissions/table.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer({ translator: wordListTranslator });
after(() => server.stop());

const NAMES_SHOP_AND_ITEM = /:businessId\/.*:\w+Id/;

async function statusOf(client, signature, { query, body, ...params }) {
  const [method, path] = signature.split(' ');
  const response = await client.send(
    method,
    `${pathOf({ path }, params)}?${new URLSearchParams(query)}`,
    method === 'GET' ? undefined : body,
  );
  await response.arrayBuffer();
  return String(response.status);
}

test('every route that is not public has a row in PERMISSION_TABLE', () => {
  const guarded = apiRoutes(server.services)
    .filter(({ endpoint }) => endpoint.access !== 'public')
    .map(({ endpoint }) => endpoint.signature);
  const withoutRow = guarded.filter((signature) => !(signature in PERMISSION_TABLE));
  assert.deepEqual(withoutRow, []);
});

for (const [signature, [allowed, prepare]] of Object.entries(PERMISSION_TABLE)) {
  test(`${signature} is for: ${allowed.join(', ')}`, async () => {
    const scene = await createScene(server);
    const { callers, shop, otherShop } = scene;
    const inputFor = async (name) => ({
      businessId: shop.id,
      ...(await prepare?.(scene, callers[name])),
    });
    const expectStatus = async (name, input, expected) => {
      const status = await statusOf(callers[name], signature, input);
      assert.match(status, expected, `${name} got ${status}`);
    };

    // The very call that the others were refused then succeeds, so only their identity was at fault.
    const [first, ...rest] = allowed;
    const input = await inputFor(first);
    for (const name of Object.keys(callers).filter((caller) => !allowed.includes(caller))) {
      await expectStatus(name, input, name === 'guest' ? /401/ : /403|404/);
    }
    if (NAMES_SHOP_AND_ITEM.test(signature)) {
      await expectStatus('otherOwner', { ...input, businessId: otherShop.id }, /404/);
    }
    await expectStatus(first, input, /^2/);
    for (const name of rest) await expectStatus(name, await inputFor(name), /^2/);
  });
}
