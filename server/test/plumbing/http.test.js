import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startTestServer } from '../../../test/support/testServer.js';
import { readSettings } from '../../src/settings.js';

describe('the HTTP layer', async () => {
  const server = await startTestServer({ env: { MIN_APP_VERSION: '0.10.0' } });
  after(server.stop);

  it("answers /health with the server's time and a request id", async () => {
    server.clock.stopAt('2027-01-10T13:00:00Z');
    const response = await server.guest.send('GET', '/health');
    assert.equal(response.status, 200);
    assert.equal(response.headers.get('x-server-time'), '2027-01-10T13:00:00.000Z');
    assert.match(response.headers.get('x-request-id'), /^[0-9a-f-]{36}$/);
  });

  it('sends a public reply again only if it has changed', async () => {
    const etag = (await server.guest.send('GET', '/towns')).headers.get('etag');
    // By itself, fetch would add a cache-control that forbids a 304.
    const headers = { 'if-none-match': etag, 'cache-control': 'max-age=0' };
    const statusOf = async (path) =>
      (await server.guest.send('GET', path, undefined, headers)).status;
    assert.deepEqual([await statusOf('/towns'), await statusOf('/health')], [304, 200]);
  });

  it('answers an unknown API address with a coded error', async () => {
    await assert.rejects(server.guest.get('/nowhere'), { status: 404, code: 'not_found' });
  });

  it('tells an app that is too old to update, and no other caller', async () => {
    const callAs = (version) => server.guest.get('/shops', undefined, { 'x-app-version': version });
    await assert.rejects(callAs('0.9.12'), {
      status: 426,
      code: 'update_required',
      details: { minVersion: '0.10.0' },
    });
    for (const version of ['0.10.0', '1.0.0', 'till 0.1', '']) {
      assert.deepEqual((await callAs(version)).items, []);
    }
  });

  it('cannot be set to turn its own web app away', () => {
    for (const MIN_APP_VERSION of ['99.0.0', '1']) {
      assert.throws(() => readSettings({ MIN_APP_VERSION }, ['minAppVersion']), /MIN_APP_VERSION/);
    }
  });

  it('allows scripts from its own origin only', async () => {
    const response = await server.guest.send('GET', '/health');
    assert.match(response.headers.get('content-security-policy'), /script-src 'self';/);
  });
});
