export const DELIVERY_METHODS = ['collection', 'business_delivery', 'subcontractor'];

export const needsAddress = (method) => method !== 'collection';

/** An installed app leaves out a method that a later server has added. */
export const knownDelivery = ({ deliveryOptions }) =>
  deliveryOptions.filter(({ method }) => DELIVERY_METHODS.includes(method));

export const offeredDelivery = (shop) => knownDelivery(shop).filter(({ enabled }) => enabled);

/** The shop's option for a method, while it offers that. */
export const deliveryBy = (shop, method) =>
  offeredDelivery(shop).find((option) => option.method === method);
