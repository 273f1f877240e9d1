import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/apiClient.js';

/** A signed-in API client, with its `user` and `token`. */
export const createUser = (server, fields) =>
  createAccount(server, {
    email: `${randomUUID()}@example.com`,
    name: 'Mere Kalo',
    phone: '+6785551234',
    ...fields,
  });

/** A new user, whom the server's settings then name as an operator. */
export async function createOperator(server) {
  const operator = await createUser(server, { name: 'Anna Vira' });
  server.settings.operatorEmails.push(operator.user.email);
  return operator;
}

/** A shop with 15% VAT on top of its prices. `owner` is its owner's client; `path` its API path. */
export async function createShop(server, { owner: given, deliveryOptions, ...fields } = {}) {
  const owner = given ?? (await createUser(server, { name: 'Sam Tari' }));
  const shop = await owner.post('/businesses', {
    name: 'Banyan Hardware',
    vatRegistered: true,
    pricesIncludeVat: false,
    ...fields,
  });
  const path = `/businesses/${shop.id}`;
  if (deliveryOptions) await owner.put(`${path}/delivery-options`, { items: deliveryOptions });
  return { ...shop, owner, path };
}

export const addCategory = (shop, fields) =>
  shop.owner.post(`${shop.path}/categories`, { nameEn: 'Tools', ...fields });

export const addProduct = (shop, fields) =>
  shop.owner.post(`${shop.path}/products`, {
    nameEn: 'Claw hammer',
    priceVt: 1000,
    stock: 50,
    ...fields,
  });

export const addGroup = (shop, fields) =>
  shop.owner.post(`${shop.path}/product-groups`, {
    nameEn: 'Gloves',
    optionNames: ['Size'],
    variants: ['M', 'L'].map((size) => ({ optionValues: [size], priceVt: 500, stock: 10 })),
    ...fields,
  });

/** Edits a group as it stands now. */
export async function editGroup(shop, { id }, changes) {
  const path = `${shop.path}/product-groups/${id}`;
  const { version } = await shop.owner.get(path);
  return shop.owner.patch(path, { version, ...changes });
}

/** A deal that is live unless its dates are given. */
export const addDeal = (shop, fields) =>
  shop.owner.post(`${shop.path}/deals`, {
    title: 'Cyclone season',
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2099-01-01T00:00:00Z',
    ...fields,
  });

/** A client of a new user who has joined the shop, with its `membership`. */
export async function addMember(server, shop, role) {
  const member = await createUser(server);
  const invitation = await shop.owner.post(`${shop.path}/members`, {
    inviteEmail: member.user.email,
    role,
  });
  return { ...member, membership: await member.post(`/invitations/${invitation.id}/accept`) };
}
