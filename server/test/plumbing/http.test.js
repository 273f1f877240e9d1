import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startTestServer } from '../../../test/support/testServer.js';

describe('the HTTP layer', async () => {
  const server = await startTestServer();
  after(server.stop);

  it("answers /health with the server's time and a request id", async () => {
    server.clock.stopAt('2027-01-10T13:00:00Z');
    const response = await server.guest.send('GET', '/health');
    assert.equal(response.status, 200);
    assert.equal(response.headers.get('x-server-time'), '2027-01-10T13:00:00.000Z');
    assert.match(response.headers.get('x-request-id'), /^[0-9a-f-]{36}$/);
  });

  it('answers an unknown API address with a coded error', async () => {
    await assert.rejects(server.guest.get('/nowhere'), { status: 404, code: 'not_found' });
  });

  it('allows scripts from its own origin only', async () => {
    const response = await server.guest.send('GET', '/health');
    assert.match(response.headers.get('content-security-policy'), /script-src 'self';/);
  });
});
