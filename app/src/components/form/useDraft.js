import { useEffect, useMemo, useRef, useState } from 'react';
import { dropDraft, findDraft, keepDraft } from '../../stores/drafts';
import { useSession } from '../../stores/session';

/** Keeps a form's unsaved edits on the device, and offers those of an earlier visit back. */
export function useDraft(key, { dirty, values, status, initialValues, setValues, setStatus }) {
  const authorId = useSession(({ userId }) => userId);
  const earlier = useMemo(() => findDraft(authorId, key), [authorId, key]);
  const [answered, setAnswered] = useState(null);
  const wasDirty = useRef(false);
  const { version } = status;

  useEffect(() => {
    if (!key || !authorId) return;
    if (dirty) keepDraft({ authorId, key, values, version });
    else if (wasDirty.current) dropDraft(authorId, key);
    wasDirty.current = dirty;
  }, [authorId, key, dirty, values, version]);

  return {
    isOffered: earlier !== undefined && earlier !== answered,
    isKept: Boolean(key) && dirty,
    restore() {
      setAnswered(earlier);
      setStatus({ version: earlier.version });
      setValues({ ...initialValues, ...earlier.values });
    },
    discard() {
      setAnswered(earlier);
      if (key) dropDraft(authorId, key);
    },
  };
}
