import { getComparisonPdf, getQuotationPdf } from '@lukluk/domain/documents/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { saveFile } from '../platform/saveFile';

/** Saves the PDF of `{ requestId }` or `{ comparisonId }`, in the language given to `mutate`. */
export function useSavePdf(params) {
  const api = useApi();
  const endpoint = params.requestId ? getQuotationPdf : getComparisonPdf;
  return useMutation({
    mutationFn: async (language) =>
      saveFile(await api.download(endpoint, { params, query: { language } })),
  });
}
