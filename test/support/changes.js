/** The body of a bulk edit that has been previewed. */
export async function previewed(shop, selection, edit) {
  const body = { selection, edit };
  const { fingerprint } = await shop.owner.post(`${shop.path}/bulk-edits/preview`, body);
  return { ...body, fingerprint };
}

/** Edits these products in one go, and returns the change. */
export async function editInBulk(shop, products, edit, client = shop.owner) {
  const body = await previewed(shop, { ids: products.map(({ id }) => id) }, edit);
  return client.post(`${shop.path}/bulk-edits`, body);
}

export const undo = (shop, change, client = shop.owner) =>
  client.post(`${shop.path}/changes/${change.id}/undo`);
