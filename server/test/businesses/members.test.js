import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { addMember, createShop, createUser } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const invite = (shop, inviteEmail, role) =>
  shop.owner.post(`${shop.path}/members`, { inviteEmail, role });
const pathOf = ({ businessId, id }) => `/businesses/${businessId}/members/${id}`;
const founderOf = async (shop) => (await shop.owner.get(`${shop.path}/members`)).items[0];

test('an invitation reaches the holder of the address, in their language, whatever its case', async () => {
  const shop = await createShop(server);
  const holder = await createUser(server, { email: 'first.last@example.com', language: 'fr' });
  const { id } = await invite(shop, 'First.Last@Example.com', 'manager');

  const mail = await eventually(() =>
    server.mailer.messages.find(({ to }) => to === holder.user.email),
  );
  assert.equal(mail.subject, 'Rejoignez Banyan Hardware sur Lukluk');
  assert.match(mail.text, /http:\/\/lukluk\.test\/business/);
  assert.equal((await holder.get('/me/invitations')).items[0].id, id);
  await assert.rejects(holder.get(shop.path), { status: 403 });

  const membership = await holder.post(`/invitations/${id}/accept`);
  assert.equal(membership.status, 'active');
  assert.deepEqual(await holder.post(`/invitations/${id}/accept`), membership);
  assert.equal((await holder.get(shop.path)).role, 'manager');
  assert.deepEqual((await holder.get('/me/invitations')).items, []);
});

test('an address is invited once, and again after it declines', async () => {
  const shop = await createShop(server);
  const holder = await createUser(server);
  const { id } = await invite(shop, holder.user.email);
  await assert.rejects(invite(shop, holder.user.email), { code: 'already_member' });
  await assert.rejects(invite(shop, shop.owner.user.email), { code: 'already_member' });

  await holder.post(`/invitations/${id}/decline`);
  await assert.rejects(holder.post(`/invitations/${id}/accept`), { status: 404 });
  assert.equal((await invite(shop, holder.user.email)).status, 'invited');
});

test('an invitation that was switched off cannot be seen or accepted', async () => {
  const shop = await createShop(server);
  const holder = await createUser(server);
  const invitation = await invite(shop, holder.user.email);
  await shop.owner.patch(pathOf(invitation), { enabled: false });

  assert.deepEqual((await holder.get('/me/invitations')).items, []);
  await assert.rejects(holder.post(`/invitations/${invitation.id}/accept`), { status: 404 });
});

test('an edit cannot readdress an invitation or accept it', async () => {
  const shop = await createShop(server);
  const invitation = await invite(shop, 'meant@example.com');
  const forged = { inviteEmail: 'other@example.com', status: 'active', userId: '1' };
  assert.deepEqual(await shop.owner.patch(pathOf(invitation), forged), {
    ...invitation,
    version: 2,
  });
});

test('a disabled member loses the shop at their next request, until enabled again', async () => {
  const shop = await createShop(server);
  const manager = await addMember(server, shop, 'manager');

  await shop.owner.patch(pathOf(manager.membership), { enabled: false });
  await assert.rejects(manager.get(shop.path), { status: 403 });
  await assert.rejects(manager.post(`/invitations/${manager.membership.id}/accept`), {
    status: 404,
  });
  assert.deepEqual((await manager.get('/me/businesses')).items, []);

  await shop.owner.patch(pathOf(manager.membership), { enabled: true });
  assert.ok(await manager.get(shop.path));
});

test('managers manage, and grant, only Staff', async () => {
  const shop = await createShop(server);
  const manager = await addMember(server, shop, 'manager');
  const colleague = await addMember(server, shop, 'manager');
  const grant = (role) =>
    manager.post(`${shop.path}/members`, { inviteEmail: 'new@example.com', role });

  const staff = await grant('staff');
  for (const role of ['manager', 'owner']) {
    await assert.rejects(grant(role), { status: 403 });
    await assert.rejects(manager.patch(pathOf(staff), { role }), { status: 403 });
  }
  for (const above of [manager.membership, colleague.membership, await founderOf(shop)]) {
    await assert.rejects(manager.patch(pathOf(above), { role: 'staff' }), { status: 403 });
    await assert.rejects(manager.delete(pathOf(above)), { status: 403 });
  }
  assert.equal((await manager.patch(pathOf(staff), { enabled: false })).enabled, false);
  await manager.delete(pathOf(staff));
});

test('a member of another shop cannot be reached through one’s own', async () => {
  const [mine, theirs] = [await createShop(server), await createShop(server)];
  const { id } = (await addMember(server, theirs, 'staff')).membership;
  const path = pathOf({ businessId: mine.id, id });
  await assert.rejects(mine.owner.patch(path, { enabled: false }), { status: 404 });
  await assert.rejects(mine.owner.delete(path), { status: 404 });
});

test('the last owner cannot be disabled, demoted or removed; an invited one is no stand-in', async () => {
  const shop = await createShop(server);
  await invite(shop, 'heir@example.com', 'owner');
  const path = pathOf(await founderOf(shop));
  const lastOwner = { status: 409, code: 'last_owner' };

  await assert.rejects(shop.owner.patch(path, { enabled: false }), lastOwner);
  await assert.rejects(shop.owner.patch(path, { role: 'manager' }), lastOwner);
  await assert.rejects(shop.owner.delete(path), lastOwner);
  assert.equal((await shop.owner.get(shop.path)).role, 'owner');
});

test('an owner who leaves passes the shop to the other', async () => {
  const shop = await createShop(server);
  const heir = await addMember(server, shop, 'owner');
  await shop.owner.delete(pathOf(await founderOf(shop)));
  assert.equal((await heir.get(shop.path)).ownerId, heir.user.id);
});

const RACES = {
  'disable each other': (self, other) => self.patch(pathOf(other.membership), { enabled: false }),
  'step down': (self) => self.patch(pathOf(self.membership), { role: 'staff' }),
  leave: (self) => self.delete(pathOf(self.membership)),
  'delete their accounts': (self) => self.delete('/me'),
};

for (const [name, act] of Object.entries(RACES)) {
  test(`when two owners ${name} at once, one owner is left`, async () => {
    for (let round = 0; round < 5; round++) {
      const shop = await createShop(server);
      const first = { ...shop.owner, membership: await founderOf(shop) };
      const second = await addMember(server, shop, 'owner');

      const outcomes = await Promise.allSettled([act(first, second), act(second, first)]);
      const refusals = outcomes.filter(({ reason }) => reason).map(({ reason }) => reason.code);
      assert.match(refusals.join(), /^(last_owner|access_denied)$/);
      assert.ok(await server.guest.get(`/shops/${shop.id}`));
    }
  });
}
