import { getComparisonPdf, getQuotationPdf } from '@lukluk/domain/documents/endpoints';
import { useDownload } from './downloads';

/** Saves the PDF of `{ requestId }` or `{ comparisonId }`, in the language given to `mutate`. */
export const useSavePdf = (params) =>
  useDownload(params.requestId ? getQuotationPdf : getComparisonPdf, params);
