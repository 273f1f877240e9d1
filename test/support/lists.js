/** Every item of a paged list. `path` must have a query string. */
export async function readAllPages(client, path, cursor = '') {
  const { items, nextCursor } = await client.get(`${path}&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await readAllPages(client, path, nextCursor))] : items;
}

const nameOf = ({ name, nameEn, nameFr }) => nameEn ?? nameFr ?? name;

/** The names on a list's first page. */
export const namesAt = async (client, path) => (await client.get(path)).items.map(nameOf);

/** The names of the products on a search's first page that match in full. */
export const fullMatches = async (client, query) =>
  (await client.get(`/search?${new URLSearchParams(query)}`)).items
    .filter(({ match }) => match === 'full')
    .map(nameOf);
