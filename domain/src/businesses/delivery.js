export const DELIVERY_METHODS = ['collection', 'business_delivery', 'subcontractor'];

export const needsAddress = (method) => method !== 'collection';

export const offeredDelivery = (shop) => shop.deliveryOptions.filter(({ enabled }) => enabled);
