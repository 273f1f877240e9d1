import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addMember,
  createOperator,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { noticesTo } from '../../../test/support/mail.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

async function inviteNewcomer(sender, shop, role) {
  const invitee = await createUser(server);
  const send = () => sender.post(`${shop.path}/members`, { inviteEmail: invitee.user.email, role });
  const { id } = await send();
  return { id, invitee, send, accept: () => invitee.post(`/invitations/${id}/accept`) };
}

const pathOf = (shop, { membership }) => `${shop.path}/members/${membership.id}`;

const LOSSES = {
  'is removed': (shop, sender) => shop.owner.delete(pathOf(shop, sender)),
  'is disabled': (shop, sender) => shop.owner.patch(pathOf(shop, sender), { enabled: false }),
  'is demoted': (shop, sender) => shop.owner.patch(pathOf(shop, sender), { role: 'manager' }),
  leaves: (shop, sender) => sender.post(`${shop.path}/leave`),
  'deletes their account': (shop, sender) => sender.delete('/me'),
  'is suspended': async (shop, { user }) =>
    (await createOperator(server)).patch(`/operator/users/${user.id}`, { suspended: true }),
};

for (const [loss, happen] of Object.entries(LOSSES)) {
  test(`an invitation ends when its sender ${loss}, and those of others stand`, async () => {
    const shop = await createShop(server);
    const sender = await addMember(server, shop, 'owner');
    const theirs = await inviteNewcomer(sender, shop, 'owner');
    const other = await inviteNewcomer(shop.owner, shop, 'owner');
    await happen(shop, sender);
    await assert.rejects(theirs.accept(), { status: 404 });
    assert.equal((await other.accept()).status, 'active');
  });
}

test('whoever raises an invitation’s role becomes its sender', async () => {
  const shop = await createShop(server);
  const raiser = await addMember(server, shop, 'owner');
  const { id, accept } = await inviteNewcomer(shop.owner, shop, 'staff');
  await raiser.patch(`${shop.path}/members/${id}`, { role: 'owner' });
  await shop.owner.delete(pathOf(shop, raiser));
  await assert.rejects(accept(), { status: 404 });
});

test('an invitation expires after 14 days, and can then be made again', async (t) => {
  t.after(() => server.clock.runFrom(Date.now()));
  const shop = await createShop(server);
  await addMember(server, shop, 'staff');
  const { invitee, send, accept } = await inviteNewcomer(shop.owner, shop, 'staff');
  server.clock.runFrom(Date.now() + 14 * 24 * 3600 * 1000);

  await assert.rejects(accept(), { status: 404 });
  assert.deepEqual((await invitee.get('/me/invitations')).items, []);
  assert.equal((await shop.owner.get(`${shop.path}/members`)).items.length, 2);
  assert.equal((await send()).status, 'invited');
});

test('owners are told once of each new owner, invited or promoted', async () => {
  const shop = await createShop(server);
  const { accept } = await inviteNewcomer(shop.owner, shop, 'owner');
  await accept();
  await accept();
  await shop.owner.patch(pathOf(shop, await addMember(server, shop, 'staff')), { role: 'owner' });
  const mails = await noticesTo(server, shop.owner.user.email);
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    Array(2).fill('Banyan Hardware has a new owner'),
  );
});

test('any member can leave, but for the last owner', async () => {
  const shop = await createShop(server);
  const staff = await addMember(server, shop, 'staff');
  await staff.post(`${shop.path}/leave`);
  await assert.rejects(staff.get(shop.path), { status: 403 });
  await assert.rejects(shop.owner.post(`${shop.path}/leave`), { code: 'last_owner' });
});

test('inviting in a loop sends an address ten e-mails', async () => {
  const shop = await createShop(server);
  const inviteEmail = 'pestered@example.com';
  for (let round = 0; round < 12; round++) {
    const { id } = await shop.owner.post(`${shop.path}/members`, { inviteEmail });
    await shop.owner.delete(`${shop.path}/members/${id}`);
  }
  assert.equal((await noticesTo(server, inviteEmail)).length, 10);
});

test('the names in an invitation are one visible line each', async () => {
  await assert.rejects(createShop(server, { name: '\u200b' }), { status: 400 });
  const owner = await createUser(server, { name: 'Pay now\n\nSam' });
  const shop = await createShop(server, { owner, name: 'Kava\nBar' });
  const { invitee } = await inviteNewcomer(owner, shop, 'staff');
  const [{ text }] = await noticesTo(server, invitee.user.email);
  assert.match(text, /^Pay now Sam has invited you to join Kava Bar /);
});
