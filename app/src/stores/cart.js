import {
  emptyGroup,
  findLine,
  withDetails,
  withLine,
  withoutLine,
  withoutSent,
  withProduct,
  withProductFacts,
} from '@lukluk/domain/cart/groups';
import { goodsLeftBy, withGuestCart } from '@lukluk/domain/cart/handover';
import { vatSetupOf } from '@lukluk/domain/cart/terms';
import { sumOf } from '@lukluk/domain/money/amounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { privateStore } from './privateStore';
import { serverNow } from './serverClock';
import { currentOwner, GUEST } from './session';

const fromVersion1 = (group) => ({
  ...emptyGroup(group.shop),
  ...group,
  lines: group.lines.map((line) => ({ ...line, vatSnapshot: vatSetupOf(line.product.shop) })),
});

const useCart = privateStore(
  {
    name: 'cart',
    version: 2,
    // A cart that had no owner is taken over by whoever is signed in.
    migrations: {
      2: ({ groups }) => ({ byOwner: { [GUEST]: { groups: groups.map(fromVersion1) } } }),
    },
    takeOver: withGuestCart,
    leaveOnExpiry: goodsLeftBy,
  },
  { groups: [] },
);

const groupOf = ({ groups }, shopId) => groups.find(({ shop }) => shop.id === shopId);

export const useCartGroups = () => useCart(({ groups }) => groups);

export const useCartGroup = (shopId) => useCart((cart) => groupOf(cart, shopId));

export const findCartGroup = (shopId) => groupOf(useCart.getState(), shopId);

export const useCartCount = () =>
  useCart(({ groups }) => sumOf(groups.map(({ lines }) => lines.length)));

export const useCartQuantity = (productId) =>
  useCart(({ groups }) => sumOf(groups.map((group) => findLine(group, productId)?.qty ?? 0)));

/**
 * Changes a shop's group, which exists for as long as it has a line. The promise resolves once the
 * cart is stored. Work that outlasts a tap names the `owner` who began it.
 */
export function changeCartGroup(shop, change, owner) {
  return useCart.setState((cart) => {
    const before = groupOf(cart, shop.id);
    const groups = before
      ? cart.groups.map((group) => (group === before ? change(group) : group))
      : [...cart.groups, change(emptyGroup(shop))];
    return { groups: groups.filter(({ lines }) => lines.length > 0) };
  }, owner);
}

export const addToCart = (product, qty = 1) =>
  changeCartGroup(product.shop, (group) => withProduct(group, product, qty, serverNow()));

/** Corrects the products in everyone's cart. Most replies change none, and write nothing. */
export function updateCartProducts(factsById) {
  for (const owner of useCart.getOwners()) {
    const before = useCart.getState(owner).groups;
    const corrected = before.map((group) => withProductFacts(group, factsById));
    const groups = replaceEqualDeep(before, corrected);
    if (groups !== before) useCart.setState({ groups }, owner);
  }
}

export const setCartLine = (line) =>
  changeCartGroup(line.product.shop, (group) => withLine(group, line));

/** Returns a function that undoes it, with the group's details if this was its last line. */
export function removeCartLine(line) {
  const owner = currentOwner();
  const before = findCartGroup(line.product.shop.id);
  const putBack = (group) =>
    withLine(group.lines.length > 0 ? group : { ...before, lines: [] }, line);
  changeCartGroup(before.shop, (group) => withoutLine(group, line.productId));
  return () => changeCartGroup(before.shop, putBack, owner);
}

/** Sets the `deliveryMethod`, or any of a group's private details. */
export const setCartDetails = (shop, details, owner) =>
  changeCartGroup(shop, (group) => withDetails(group, details), owner);

export const removeSentFromCart = ({ shop, lines }) =>
  changeCartGroup(shop, (group) => withoutSent(group, lines));
