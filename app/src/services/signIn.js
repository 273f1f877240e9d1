import * as endpoints from '@lukluk/domain/accounts/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useLanguage } from '../stores/preferences';
import { signIn, signOut } from '../stores/session';
import { ME } from './account';
import { useCodeRequest } from './codes';
import { useOnline } from './connection';
import { useApiQuery } from './queries';

export function useSmsOffered() {
  const methods = useApiQuery(endpoints.getSignInMethods, { queryKey: ['signInMethods'] });
  return methods.data?.sms ?? false;
}

function useOpenSession(endpoint) {
  const api = useApi();
  const client = useQueryClient();
  const language = useLanguage();
  return useMutation({
    mutationFn: (body) => api.call(endpoint, { body: { ...body, language } }),
    async onSuccess(session) {
      await signIn(session);
      client.setQueryData(ME, session.user);
    },
  });
}

export const useRequestCode = () =>
  useCodeRequest(endpoints.requestCode, { language: useLanguage() });

export const useSignInWithCode = () => useOpenSession(endpoints.signInWithCode);

export const useSignInWithPassword = () => useOpenSession(endpoints.signInWithPassword);

/** The device forgets the session even if the server cannot be told: phones are often shared. */
export function useSignOut() {
  const api = useApi();
  const isOnline = useOnline();
  return useMutation({
    mutationFn: async () => isOnline && api.call(endpoints.endSession),
    onSettled: signOut,
  });
}
