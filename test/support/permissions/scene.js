import { addMember, createOperator, createShop, createUser } from '../factories.js';

/** A shop, and a client for each kind of person who might call about it. */
export async function createScene(server) {
  const shop = await createShop(server);
  // An owner, so that nothing but being disabled stands in their way.
  const disabled = await addMember(server, shop, 'owner');
  await shop.owner.patch(`${shop.path}/members/${disabled.membership.id}`, { enabled: false });
  const otherShop = await createShop(server, { name: 'Reef Supplies' });
  const shopper = await createUser(server);
  const callers = {
    guest: server.guest,
    stranger: await createUser(server),
    otherOwner: otherShop.owner,
    disabled,
    staff: await addMember(server, shop, 'staff'),
    manager: await addMember(server, shop, 'manager'),
    owner: shop.owner,
    shopper,
    operator: await createOperator(server),
  };
  return { server, shop, otherShop, shopper, callers };
}
