import {
  emptyGroup,
  findLine,
  NO_PRIVATE_DETAILS,
  withLine,
  withoutLine,
  withoutSent,
  withProduct,
} from '@lukluk/domain/cart/groups';
import { sumOf } from '@lukluk/domain/money/amounts';
import { persistedStore } from './persistedStore';
import { serverNow } from './serverClock';
import { useSession } from './session';

const useCart = persistedStore({ name: 'cart', version: 1 }, () => ({ groups: [] }));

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
 * cart is stored.
 */
export function changeCartGroup(shop, change) {
  return useCart.setState((cart) => {
    const before = groupOf(cart, shop.id);
    const groups = before
      ? cart.groups.map((group) => (group === before ? change(group) : group))
      : [...cart.groups, change(emptyGroup(shop))];
    return { groups: groups.filter(({ lines }) => lines.length > 0) };
  });
}

export const addToCart = (product, qty = 1) =>
  changeCartGroup(product.shop, (group) => withProduct(group, product, qty, serverNow()));

export const setCartLine = (line) =>
  changeCartGroup(line.product.shop, (group) => withLine(group, line));

/** Returns a function that undoes it, with the group's details if this was its last line. */
export function removeCartLine(line) {
  const before = findCartGroup(line.product.shop.id);
  changeCartGroup(before.shop, (group) => withoutLine(group, line.productId));
  return () =>
    changeCartGroup(before.shop, (group) =>
      withLine(group.lines.length > 0 ? group : { ...before, lines: [] }, line),
    );
}

/** Sets any of `deliveryMethod`, `deliveryAddress`, `note` and `attempt`. */
export const setCartDetails = (shop, details) =>
  changeCartGroup(shop, (group) => ({ ...group, ...details }));

export const removeSentFromCart = ({ shop, lines }) =>
  changeCartGroup(shop, (group) => withoutSent(group, lines));

// Signing out leaves the goods for the phone's next user, but not the address or the note.
useSession.subscribe((session, before) => {
  if (!before.token || session.token || session.hasExpired) return;
  for (const { shop } of useCart.getState().groups) setCartDetails(shop, NO_PRIVATE_DETAILS);
});
