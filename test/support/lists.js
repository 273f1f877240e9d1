/** Every item of a paged list. `path` must have a query string. */
export async function readAllPages(client, path, cursor = '') {
  const { items, nextCursor } = await client.get(`${path}&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await readAllPages(client, path, nextCursor))] : items;
}

/** The names of the products or categories on a list's first page. */
export const namesAt = async (client, path) =>
  (await client.get(path)).items.map(({ nameEn, nameFr }) => nameEn ?? nameFr);
