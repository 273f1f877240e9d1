import { uploadPicture } from '@lukluk/domain/media/endpoints';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { fileForm } from '../platform/fileForm';
import { shrinkPicture } from '../platform/pictures';

const UPLOADS = { mutationKey: ['pictureUpload'] };

export function useUploadPicture() {
  const api = useApi();
  return useMutation({
    ...UPLOADS,
    async mutationFn({ picture, signal, onProgress }) {
      const body = await fileForm(await shrinkPicture(picture));
      return api.call(uploadPicture, { body, signal, onProgress });
    },
  });
}

/** A form that was saved now would lack the picture that is on its way. */
export const useIsUploading = () => useIsMutating(UPLOADS) > 0;
