import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createLogger } from '@lukluk/server/plumbing/logger';
import { eventually } from '../../../test/support/eventually.js';
import { createUser } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

it('logs request ids, and no token, code or contact, even of a failure', async (test) => {
  let log = '';
  let code;
  const server = await startTestServer({
    logger: createLogger('info', { write: (line) => (log += line) }),
    mailer: {
      async send({ to, text }) {
        [code] = text.match(/\d{6}/);
        throw new Error(`550 <${to}> refused "${code}"`);
      },
    },
  });
  test.after(server.stop);

  const { user, token, send } = await createUser(server);
  await send('POST', '/auth/code', { email: user.email });
  await send('PATCH', '/me', { phone: user.phone });
  const { headers } = await send('GET', `/search?q=${user.email}`);
  await eventually(() => log.includes(headers.get('x-request-id')));

  assert.match(log, /550 .* refused/);
  for (const secret of [token, `"${code}`, user.email, user.phone])
    assert.ok(!log.includes(secret), secret);
});
