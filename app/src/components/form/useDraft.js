import { useEffect, useMemo, useRef, useState } from 'react';
import { dropDraft, findDraft, keepDraft } from '../../stores/drafts';
import { useSession } from '../../stores/session';

/** Keeps a form's unsaved edits on the device, and offers those of an earlier visit back. */
export function useDraft(key, { dirty, values, status, initialValues: base }, onRestore) {
  const authorId = useSession(({ userId }) => userId);
  const earlier = useMemo(() => findDraft(authorId, key), [authorId, key]);
  const [answered, setAnswered] = useState(null);
  const wasDirty = useRef(false);

  useEffect(() => {
    if (!key || !authorId) return;
    if (dirty) keepDraft({ ...status, authorId, key, values, base });
    else if (wasDirty.current) dropDraft(authorId, key);
    wasDirty.current = dirty;
  }, [authorId, key, dirty, values, base, status]);

  return {
    isOffered: earlier !== undefined && earlier !== answered,
    isKept: Boolean(key) && dirty,
    restore() {
      setAnswered(earlier);
      // It is kept again if it still differs from what is saved.
      dropDraft(authorId, key);
      onRestore(earlier);
    },
    discard() {
      setAnswered(earlier);
      if (key) dropDraft(authorId, key);
    },
  };
}
