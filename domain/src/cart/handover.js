// What becomes of a cart when the person at the device changes.
import { NO_PRIVATE_DETAILS, withLine } from './groups.js';

const withoutLines = (groups, isRemoved) =>
  groups.map((group) => ({ ...group, lines: group.lines.filter((line) => !isRemoved(line)) }));

const hasLines = ({ lines }) => lines.length > 0;

/**
 * The guest's cart after a session has ended by itself: a copy of the user's goods, without the
 * address, note or attempt. `leftBy` tells them from what a guest adds.
 */
export function goodsLeftBy({ groups }, userId) {
  const quantities = groups.flatMap(({ lines }) => lines.map((line) => [line.productId, line.qty]));
  return {
    groups: groups.map((group) => ({ ...group, ...NO_PRIVATE_DETAILS })),
    leftBy: { userId, quantities: Object.fromEntries(quantities) },
  };
}

/** The guest's group is the newer, and the one on screen, so its quantities and details hold. */
const joinGroups = (own, guests) => ({
  ...guests.lines.reduce(withLine, own),
  shop: { ...own.shop, ...guests.shop },
  deliveryMethod: guests.deliveryMethod ?? own.deliveryMethod,
  feesSnapshot: guests.feesSnapshot ?? own.feesSnapshot,
  wasHeldUp: guests.wasHeldUp,
  deliveryAddress: guests.deliveryAddress || own.deliveryAddress,
  note: guests.note || own.note,
  organisation: guests.organisation || own.organisation,
  orderNumber: guests.orderNumber || own.orderNumber,
});

function joinCarts(ownGroups, guestGroups) {
  const byShop = new Map(ownGroups.map((group) => [group.shop.id, group]));
  for (const group of guestGroups.filter(hasLines)) {
    const own = byShop.get(group.shop.id);
    byShop.set(group.shop.id, own ? joinGroups(own, group) : group);
  }
  return { groups: [...byShop.values()].filter(hasLines) };
}

/**
 * The cart of a user who signs in. Goods that they left stand as the guest's cart has them. Goods
 * that someone else left stay behind, unless the guest changed their quantity.
 */
export function withGuestCart(own, { groups, leftBy }, userId) {
  const leftQty = ({ productId }) => leftBy?.quantities[productId];
  return leftBy?.userId === userId
    ? joinCarts(withoutLines(own.groups, leftQty), groups)
    : joinCarts(
        own.groups,
        withoutLines(groups, (line) => line.qty === leftQty(line)),
      );
}
