import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { codeSentTo, signInAt } from '../../../test/support/codes.js';
import { addMember, createShop, createUser } from '../../../test/support/factories.js';
import { noticesTo } from '../../../test/support/mail.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

async function moveTo(client, email) {
  await client.post('/me/email/code', { email });
  return client.post('/me/email/confirm', { email, code: codeSentTo(server.mailer, email) });
}

test('an address that is added by code signs in, and allows a shop', async () => {
  const client = await signInAt(server, { phone: '+6787730001' });
  await moveTo(client, 'added@example.com');
  assert.equal((await signInAt(server, { email: 'added@example.com' })).user.id, client.user.id);
  assert.ok(await createShop(server, { owner: client }));
});

test('the old address is told of a change, and opens neither the account nor its shops', async () => {
  const shop = await createShop(server);
  const member = await addMember(server, shop, 'manager');
  const { email } = member.user;
  await shop.owner.post(`${shop.path}/members`, { inviteEmail: 'moved@example.com' });
  await moveTo(member, 'moved@example.com');

  assert.match(JSON.stringify(await noticesTo(server, email)), /e-mails at moved@example.com/);
  const [, ...others] = (await member.get(`${shop.path}/members`)).items;
  assert.deepEqual(
    others.map(({ inviteEmail, role }) => [inviteEmail, role]),
    [['moved@example.com', 'manager']],
  );
  const heir = await signInAt(server, { email });
  assert.notEqual(heir.user.id, member.user.id);
  await assert.rejects(heir.post(`/invitations/${member.membership.id}/accept`), { status: 404 });
});

test('another account’s address is refused', async () => {
  const [client, other] = [await createUser(server), await createUser(server)];
  await assert.rejects(moveTo(client, other.user.email), { status: 409, code: 'email_in_use' });
});

test('a code that confirms an address does nothing else', async () => {
  const [client, other] = [await createUser(server), await createUser(server)];
  const email = 'one@example.com';
  await client.post('/me/email/code', { email });
  const code = codeSentTo(server.mailer, email);
  const refusal = { status: 400 };
  await assert.rejects(
    client.post('/me/email/confirm', { email: 'two@example.com', code }),
    refusal,
  );
  await assert.rejects(other.post('/me/email/confirm', { email, code }), refusal);
  await assert.rejects(server.guest.post('/auth/verify', { email, code }), refusal);
});
