// Takes a call that succeeds on each route, spoils one part of it, and expects anything but a 5xx.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { pathOf } from '@lukluk/domain/api/endpoint';
import { apiRoutes } from '@lukluk/server/features/index';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import mapValues from 'lodash/mapValues.js';
import set from 'lodash/set.js';
import { zodToJsonSchema } from 'zod-to-json-schema';
import { wordListTranslator } from '../../../dev/standIns/wordList.js';
import { publicRow } from '../../../test/support/permissions/publicCalls.js';
import { createScene } from '../../../test/support/permissions/scene.js';
import { PERMISSION_TABLE } from '../../../test/support/permissions/table.js';
import { startTestServer } from '../../../test/support/testServer.js';

const RUNS_PER_PART = 6;

// One caller cannot succeed twice with the same call to these.
const ENDS_ITS_SCENE = [
  'POST /auth/sign-out',
  'DELETE /me',
  'PUT /me/password',
  'POST /auth/password',
  'POST /invitations/:membershipId/accept',
  'DELETE /businesses/:businessId',
  'POST /businesses/:businessId/leave',
];

const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const oddScalar = fc.oneof(
  fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, '9'.repeat(18), '9'.repeat(30)),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud83e',
    "'; --",
    '\\',
    '%_',
    'a:* & !(',
    '<b>',
    '椰🥥',
    'é'.repeat(2000),
  ),
  fc.constantFrom(
    '1',
    '-1',
    '1e9',
    'NaN',
    '__proto__',
    'constructor',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '2027-01-01T00:00:00+23:59',
    '24:60',
  ),
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  { weight: 5, arbitrary: oddScalar },
  fc.array(oddScalar, { maxLength: 3 }),
  fc.oneof(oddScalar, fc.array(oddScalar, { maxLength: 4 })).map(asCursor),
  fc.jsonValue({ maxDepth: 2 }),
);

const fieldsOf = (schema) =>
  schema ? Object.keys(zodToJsonSchema(schema, { $refStrategy: 'none' }).properties ?? {}) : [];

const pathsIn = (value, path) => [
  path,
  ...Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner, [...path, key]),
  ),
];

const partsOf = (endpoint, { body }) => [
  ...Array.from(endpoint.path.matchAll(/:(\w+)/g), ([, name]) => ['params', name]),
  ...fieldsOf(endpoint.query).map((name) => ['query', name]),
  ...fieldsOf(endpoint.body).map((name) => ['body', name]),
  ...(endpoint.method === 'GET' ? [['query', 'unknown']] : pathsIn(body, ['body'])),
];

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

async function send(client, endpoint, { params, query, body }) {
  const path = pathOf(endpoint, mapValues(params, asText));
  const response = await client.send(
    endpoint.method,
    `${path}?${new URLSearchParams(mapValues(query, asText))}`,
    body,
  );
  await response.arrayBuffer();
  return response.status;
}

describe('bad input', async () => {
  // Without limits, so that a 429 hides nothing.
  const server = await startTestServer({ translator: wordListTranslator });
  Object.assign(server.rateLimits, { async spend() {}, async spendAsSender() {} });
  after(server.stop);

  for (const { endpoint } of apiRoutes(server.services)) {
    it(`causes no 5xx on ${endpoint.signature}`, async () => {
      const [[name], prepare] =
        PERMISSION_TABLE[endpoint.signature] ?? publicRow(endpoint.signature);
      let scene, client;
      async function validCall() {
        if (!scene || ENDS_ITS_SCENE.includes(endpoint.signature))
          scene = await createScene(server);
        client = scene.callers[name];
        const { query, body, ...params } = (await prepare?.(scene, client)) ?? {};
        return {
          params: { businessId: scene.shop.id, ...params },
          query,
          body: endpoint.method === 'GET' ? undefined : body,
        };
      }

      let call = await validCall();
      const parts = partsOf(endpoint, call);
      const property = fc.asyncProperty(
        fc.constantFrom(...parts),
        oddValue,
        async (part, value) => {
          const status = await send(client, endpoint, set(cloneDeep(call), part, value));
          assert.ok(status < 500, `got ${status}`);
          // A success may have used up its subject, as accepting a quotation does.
          if (status < 300 && endpoint.method !== 'GET') call = await validCall();
        },
      );
      await fc.assert(property, {
        seed: 8,
        numRuns: RUNS_PER_PART * parts.length,
        endOnFailure: true,
      });

      // Were the unspoiled call refused too, the others would not have got as far as the handler.
      const status = await send(client, endpoint, call);
      assert.ok(status < 300, `the unspoiled call got ${status}`);
    });
  }

  it('is refused when it is not JSON, or is over 1 MB', async () => {
    const post = (body) => fetch(`${server.url}/api/auth/code`, { method: 'POST', body });
    assert.equal((await post('{"email":')).status, 400);
    assert.equal((await post(JSON.stringify({ email: 'a'.repeat(2 ** 20) }))).status, 413);
  });
});
