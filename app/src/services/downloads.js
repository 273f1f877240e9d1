import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { saveFile } from '../platform/saveFile';

/** Saves the file that an endpoint replies with, in any language that is given to `mutate`. */
export function useDownload(endpoint, params) {
  const api = useApi();
  return useMutation({
    mutationFn: async (language) =>
      saveFile(await api.download(endpoint, { params, query: { language } })),
  });
}
