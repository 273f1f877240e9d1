import { useEffect, useState } from 'react';
import { useSession } from '../stores/session';
import { useMe, useUpdateMe } from './account';
import { useOnline } from './connection';

/**
 * The language of the user's e-mails. It belongs to the account and not to a device, so only
 * `choose` changes it. A choice made offline is saved on reconnecting, within the same session.
 */
export function useMailLanguage() {
  const token = useSession((session) => session.token);
  const { data: me } = useMe();
  const { mutate, error } = useUpdateMe();
  const [choice, setChoice] = useState(null);
  const isSaving = useOnline() && token !== null && choice?.token === token;

  useEffect(() => {
    if (isSaving) mutate({ language: choice.language }, { onSettled: () => setChoice(null) });
  }, [isSaving, choice, mutate]);

  const choose = (language) => setChoice({ token, language });
  return { language: me?.language, choose, isSaving, error };
}
