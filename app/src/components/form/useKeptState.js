import { useEffect, useState } from 'react';
import { dropDraft, findDraft, keepDraft } from '../../stores/drafts';
import { useSession } from '../../stores/session';

/**
 * `[values, change, forget]`: what a user has chosen in a screen of several steps. It is kept among
 * their drafts under `key`, which must not change while mounted, and comes back without a question.
 * What a guest has chosen becomes theirs as they sign in.
 */
export function useKeptState(key, initialValues) {
  const authorId = useSession(({ userId }) => userId);
  const [changed, setChanged] = useState();
  const kept = () => findDraft(authorId, key)?.values;

  useEffect(() => {
    if (changed && authorId) keepDraft({ authorId, key, values: changed });
  }, [authorId, key, changed]);

  return [
    { ...initialValues, ...(changed ?? kept()) },
    (changes) => setChanged((before) => ({ ...(before ?? kept()), ...changes })),
    function forget() {
      setChanged(undefined);
      dropDraft(authorId, key);
    },
  ];
}
