import { badRequest } from '@lukluk/domain/api/problem';
import { matchPhotos, MAX_PHOTOS_AT_ONCE } from '@lukluk/domain/catalog/photos/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';

/** A mutation that gives photos back, each with the product or candidates that its name leads to. */
export function useMatchPhotos(businessId, onSuccess) {
  const api = useApi();
  async function mutationFn(photos) {
    if (photos.length > MAX_PHOTOS_AT_ONCE) {
      throw badRequest('too_many_files', 'Too many photos.', { max: MAX_PHOTOS_AT_ONCE });
    }
    const files = photos.map(({ file: { name, folder }, fileKey }) => ({ name, folder, fileKey }));
    const call = { params: { businessId }, body: { files }, isSlow: true };
    const { items } = await api.call(matchPhotos, call);
    return photos.map((photo, at) => ({ ...photo, ...items[at] }));
  }
  return useMutation({ mutationFn, onSuccess });
}
