import { badRequest } from '@lukluk/domain/api/problem';
import { useFormikContext } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useUploadPicture } from '../../services/media';
import { usePicturePicker } from './usePicturePicker';

const newUpload = (picture) => ({ picture, stopper: new AbortController(), progress: 0 });

// It waits for a tap: sent at once, it would edit the form before its draft had been restored.
const recoveredUpload = (picture) => ({
  ...newUpload(picture),
  error: badRequest('photo_interrupted', 'The app was restarted before this photo was added.'),
});

function useReportToForm(name, { uploads, retry, dismiss }) {
  const { setUploads } = useFormikContext();
  const failed = uploads.filter(({ error }) => error);
  const failedCount = failed.length;
  const isSending = uploads.length > failedCount;

  const latest = useRef(null);
  useEffect(() => {
    latest.current = { failed, retry, dismiss };
  });
  useEffect(() => {
    if (!isSending && failedCount === 0) return undefined;
    const report = (state) => setUploads((byField) => ({ ...byField, [name]: state }));
    report({
      isSending,
      failedCount,
      retry: () => latest.current.retry(...latest.current.failed),
      remove: () => latest.current.failed.forEach(latest.current.dismiss),
    });
    return () => report(null);
  }, [name, isSending, failedCount, setUploads]);
}

/**
 * Picks pictures and sends them one by one, which keeps their order and suits a slow connection.
 * `uploads` are those not stored yet, each with its `progress` or `error`. While the field `name`
 * has any, its form does not save.
 */
export function usePictureUploads(name, onStored) {
  const { mutateAsync: uploadPicture } = useUploadPicture();
  const [uploads, setUploads] = useState([]);
  const picker = usePicturePicker(name, (pictures) => setUploads(pictures.map(recoveredUpload)));

  const latest = useRef(null);
  useEffect(() => {
    latest.current = { uploads, onStored };
  });
  useEffect(() => () => latest.current.uploads.forEach(({ stopper }) => stopper.abort()), []);

  function dismiss({ picture, stopper }) {
    stopper.abort();
    setUploads((all) => all.filter((upload) => upload.picture !== picture));
  }

  async function send({ picture, stopper }) {
    const report = (news) =>
      setUploads((all) => all.map((one) => (one.picture === picture ? { ...one, ...news } : one)));
    const onProgress = (progress) => report({ progress });
    report({ progress: 0, error: null });
    try {
      const { url } = await uploadPicture({ picture, signal: stopper.signal, onProgress });
      latest.current.onStored(url);
      dismiss({ picture, stopper });
    } catch (error) {
      report({ error });
    }
  }

  async function sendEach(...chosen) {
    for (const upload of chosen) await send(upload);
  }

  async function pick(source, limit) {
    const added = (await picker.pick(source, limit)).map(newUpload);
    setUploads((all) => [...all, ...added]);
    await sendEach(...added);
  }

  const uploader = {
    uploads,
    isCameraDenied: picker.isCameraDenied,
    pick,
    retry: sendEach,
    dismiss,
  };
  useReportToForm(name, uploader);
  return uploader;
}
