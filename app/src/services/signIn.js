import * as endpoints from '@lukluk/domain/accounts/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useLanguage } from '../stores/preferences';
import { signIn, signOut } from '../stores/session';
import { useApiQuery } from './queries';

export function useSmsOffered() {
  const methods = useApiQuery(endpoints.getSignInMethods, { queryKey: ['signInMethods'] });
  return methods.data?.sms ?? false;
}

function useSignInCall(endpoint, onSuccess) {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (body) => api.call(endpoint, { body: { ...body, language } }),
    onSuccess,
  });
}

export const useRequestCode = () => useSignInCall(endpoints.requestCode);

export const useSignInWithCode = () => useSignInCall(endpoints.signInWithCode, signIn);

export const useSignInWithPassword = () => useSignInCall(endpoints.signInWithPassword, signIn);

/** The device forgets the session even if the server cannot be told: phones are often shared. */
export function useSignOut() {
  const api = useApi();
  return useMutation({ mutationFn: () => api.call(endpoints.endSession), onSettled: signOut });
}
