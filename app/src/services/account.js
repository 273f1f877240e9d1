import * as endpoints from '@lukluk/domain/accounts/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../api/ApiContext';
import { useLanguage } from '../stores/preferences';
import { signOut, useSignedIn } from '../stores/session';
import { useOnline } from './connection';
import { useApiMutation, useApiQuery } from './queries';

export const ME = ['me'];

export const useMe = () => useApiQuery(endpoints.getMe, { queryKey: ME, enabled: useSignedIn() });

function useChangeToMe(endpoint) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    async onSuccess(user) {
      await client.cancelQueries({ queryKey: ME, exact: true });
      client.setQueryData(ME, user);
    },
  });
}

export const useUpdateMe = () => useChangeToMe(endpoints.updateMe);

export const useSetPassword = () => useChangeToMe(endpoints.setPassword);

export const useConfirmPhone = () => useChangeToMe(endpoints.confirmPhone);

export function useRequestPhoneCode() {
  const api = useApi();
  return useMutation({ mutationFn: () => api.call(endpoints.requestPhoneCode) });
}

export function useDeleteAccount(onDeleted) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.call(endpoints.deleteMe),
    onSuccess: () => signOut().then(onDeleted),
  });
}

/** Keeps the user's e-mails in the app's language. A choice made offline is saved on reconnecting. */
export function useLanguageSavedToAccount() {
  const language = useLanguage();
  const { data: me } = useMe();
  const { mutate } = useUpdateMe();
  const needsSaving = useOnline() && me !== undefined && me.language !== language;
  useEffect(() => {
    if (needsSaving) mutate({ language });
  }, [needsSaving, language, mutate]);
}
