import { uploadPicture } from '@lukluk/domain/media/endpoints';
import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { fileForm } from '../platform/fileForm';
import { shrinkPicture } from '../platform/shrinkPicture';

let shrinking = Promise.resolve();

/** The body that uploads a picture. They are shrunk in turn: one decoded photo can take 200 MB. */
export function pictureForm(picture) {
  const shrink = () => shrinkPicture(picture);
  shrinking = shrinking.then(shrink, shrink);
  return shrinking.then(fileForm);
}

export function useUploadPicture() {
  const api = useApi();
  const query = { businessId: useRoute().params?.businessId };
  return useMutation({
    async mutationFn({ picture, signal, onProgress }) {
      const body = await pictureForm(picture);
      return api.call(uploadPicture, { query, body, subject: picture.uri, signal, onProgress });
    },
  });
}
