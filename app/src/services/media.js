import { uploadPicture } from '@lukluk/domain/media/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { fileForm } from '../platform/fileForm';
import { shrinkPicture } from '../platform/pictures';

export function useUploadPicture() {
  const api = useApi();
  return useMutation({
    async mutationFn({ picture, signal, onProgress }) {
      const body = await fileForm(await shrinkPicture(picture));
      return api.call(uploadPicture, { body, subject: picture.uri, signal, onProgress });
    },
  });
}
