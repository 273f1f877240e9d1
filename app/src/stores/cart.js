import {
  emptyGroup,
  findLine,
  NO_PRIVATE_DETAILS,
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
import { readToken } from '../platform/tokenStorage';
import { privateStore } from './privateStore';
import { serverNow } from './serverClock';
import { currentOwner, GUEST } from './session';

const fromVersion1 = (group) => ({
  ...emptyGroup(group.shop),
  ...group,
  lines: group.lines.map((line) => ({ ...line, vatSnapshot: vatSetupOf(line.product.shop) })),
});

function withDetailsUnclaimed(group) {
  const given = Object.entries(group).filter(
    ([name, value]) => name in NO_PRIVATE_DETAILS && value,
  );
  if (given.length === 0) return group;
  return { ...group, ...NO_PRIVATE_DETAILS, unclaimed: Object.fromEntries(given) };
}

/**
 * Version 1 had no owners, so whoever is signed in takes the cart over. If nobody is, its details
 * may be a guest's, or those of a user whose session ended.
 */
async function withOwner(cart) {
  const isSignedIn = await readToken().catch(() => null);
  const groups = cart.groups.map(fromVersion1);
  return {
    byOwner: { [GUEST]: { groups: isSignedIn ? groups : groups.map(withDetailsUnclaimed) } },
  };
}

const useCart = privateStore(
  {
    name: 'cart',
    version: 2,
    migrations: { 2: withOwner },
    takeOver: withGuestCart,
    leaveOnExpiry: goodsLeftBy,
  },
  { groups: [] },
);

const groupOf = ({ groups }, shopId) => groups.find(({ shop }) => shop.id === shopId);

export const useCartGroups = () => useCart(({ groups }) => groups);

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
