import { givingAddress } from '@lukluk/domain/documents/documentEndpoint';

/** By an ordinary address, since the browsers inside Facebook and Messenger save no blob. */
export async function saveDocument(api, endpoint, { params, query }) {
  const asked = { params, query: { ...query, as: 'address' }, isSlow: true };
  const { path } = await api.call(givingAddress(endpoint), asked);
  Object.assign(document.createElement('a'), { href: api.urlOf(path), download: '' }).click();
}
