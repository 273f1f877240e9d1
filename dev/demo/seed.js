import sql from 'sql-template-tag';
import { createAccount } from '../apiClient.js';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './people.js';
import { seedRoofAndSlab } from './roofAndSlab.js';
import { seedRoofRepair, sendRequest } from './roofRepair.js';
import { seedShop } from './seedShop.js';
import { DEMO_SHOPS } from './shops/index.js';

export const isEmpty = async (db) => !(await db.row(sql`select id from users limit 1`));

async function seedPeople(server) {
  const people = {};
  for (const [key, { email, name, phone }] of Object.entries(DEMO_PEOPLE)) {
    people[key] = await createAccount(server, { email, name, phone });
    await people[key].put('/me/password', { password: DEMO_PASSWORD });
  }
  return people;
}

/**
 * Fills an empty server through its API, so that the demo obeys every rule. Returns
 * `{ people, shops, comparison }`: signed-in clients by role, and shops by slug.
 */
export async function seedDemo(server) {
  const now = server.services.clock.now();
  const people = await seedPeople(server);

  const shops = {};
  for (const demo of DEMO_SHOPS) {
    const shop = await seedShop(people[demo.owner], demo, now);
    shops[shop.slug] = shop;
  }

  const banyan = shops['banyan-hardware'];
  for (const role of ['manager', 'staff']) {
    const inviteEmail = DEMO_PEOPLE[role].email;
    const invitation = await banyan.owner.post(`${banyan.path}/members`, { inviteEmail, role });
    await people[role].post(`/invitations/${invitation.id}/accept`);
  }

  await sendRequest(
    people.shopper,
    banyan,
    [
      ['Claw hammer 20 oz', 2],
      ['LED torch', 4],
      ['Rubber work gloves', 10],
    ],
    { deliveryMethod: 'collection', note: 'For the school working bee on Saturday.' },
  );
  const comparison = await seedRoofRepair(people.shopper, shops, now);
  await seedRoofAndSlab(people.shopper, shops, now);
  return { people, shops, comparison };
}
