import { fileTooLarge, MEGABYTE } from '@lukluk/domain/api/uploads';
import { exportProducts, importProducts } from '@lukluk/domain/imports/endpoints';
import { MAX_IMPORT_MEGABYTES } from '@lukluk/domain/imports/priceLists';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../api/ApiContext';
import { fileForm } from '../platform/fileForm';
import { refreshBusiness } from './businesses';
import { useDownload } from './downloads';

const toQuery = ({ sheets, includeRows, sheetColumns = {}, ...plain }) => ({
  ...plain,
  sheets: sheets?.join(),
  includeRows: includeRows?.join(),
  sheetColumns: Object.entries(sheetColumns)
    .map(([number, fields]) => `${number}:${fields.join()}`)
    .join(';'),
});

/** Sends a `file` with the owner's choices. The mutation also has the upload's `progress`. */
export function useImport(businessId, { dryRun }) {
  const api = useApi();
  const client = useQueryClient();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    async mutationFn({ file, ...choices }) {
      if (file.size > MAX_IMPORT_MEGABYTES * MEGABYTE) throw fileTooLarge(MAX_IMPORT_MEGABYTES);
      setProgress(0);
      return api.call(importProducts, {
        params: { businessId },
        query: { dryRun, skipTotals: true, ...toQuery(choices) },
        body: await fileForm(file),
        subject: [file.name, file.size],
        onProgress: setProgress,
      });
    },
    // An import whose reply was lost may still have gone through.
    onSettled() {
      if (!dryRun) refreshBusiness(client, businessId);
    },
  });
  return { ...mutation, progress };
}

/** Saves the shop's products as a file, in the language given to `mutate`. */
export const useExport = (businessId) => useDownload(exportProducts, { businessId });
