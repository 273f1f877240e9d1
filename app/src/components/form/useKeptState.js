import { useEffect, useState } from 'react';
import { dropDraft, findDraft, keepDraft } from '../../stores/drafts';
import { useSession } from '../../stores/session';

/**
 * `[values, change, forget]`: what a user has chosen in a screen of several steps. It is kept among
 * their drafts under `key`, which must not change while mounted, and comes back without a question.
 */
export function useKeptState(key, initialValues) {
  const authorId = useSession(({ userId }) => userId);
  const [changed, setChanged] = useState(() => findDraft(authorId, key)?.values);

  useEffect(() => {
    if (changed && authorId) keepDraft({ authorId, key, values: changed });
  }, [authorId, key, changed]);

  return [
    { ...initialValues, ...changed },
    (changes) => setChanged((before) => ({ ...before, ...changes })),
    function forget() {
      setChanged(undefined);
      dropDraft(authorId, key);
    },
  ];
}
