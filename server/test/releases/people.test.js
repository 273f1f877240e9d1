import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { FIRST_RELEASE } from '../../../test/releases/index.js';
import { passDays, runChore } from '../../../test/support/chores.js';
import { signInAt } from '../../../test/support/codes.js';
import { queuedMail } from '../../../test/support/mail.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe('after an upgrade from 1.0.0', async () => {
  const server = await startTestServer({ release: FIRST_RELEASE });
  after(server.stop);

  it('an open invitation can be accepted', async () => {
    const noel = await signInAt(server, { email: 'noel@example.com' });
    const [{ id }] = (await noel.get('/me/invitations')).items;
    assert.equal((await noel.post(`/invitations/${id}/accept`)).role, 'manager');
  });

  it('the requests that were waiting send no burst of reminders', async () => {
    const sent = server.mailer.messages.length;
    passDays(server, 6);
    await runChore(server, 'followUpRequests');
    assert.deepEqual(await queuedMail(server), []);
    assert.equal(server.mailer.messages.length, sent);
  });
});
