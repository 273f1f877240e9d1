import { fileTooLarge, MEGABYTE } from '@lukluk/domain/api/uploads';
import {
  MAX_SPECIALS_MEGABYTES,
  readPastedSpecials,
  readSpecialsFile,
} from '@lukluk/domain/deals/specials/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { fileForm } from '../platform/fileForm';

/** A mutation that takes a list's `{ text }` or its `{ file }`. */
export function useReadSpecials(businessId) {
  const api = useApi();
  const params = { businessId };
  return useMutation({
    async mutationFn({ text, file }) {
      if (!file) return api.call(readPastedSpecials, { params, body: { text } });
      if (file.size > MAX_SPECIALS_MEGABYTES * MEGABYTE) throw fileTooLarge(MAX_SPECIALS_MEGABYTES);
      return api.call(readSpecialsFile, { params, body: await fileForm(file) });
    },
  });
}
