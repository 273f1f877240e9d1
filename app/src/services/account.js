import * as endpoints from '@lukluk/domain/accounts/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { forgetDeletedUser, useSignedIn } from '../stores/session';
import { useCodeRequest } from './codes';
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

export const useRequestPhoneCode = () => useCodeRequest(endpoints.requestPhoneCode);

export const useConfirmEmail = () => useChangeToMe(endpoints.confirmEmail);

export const useRequestEmailCode = () => useCodeRequest(endpoints.requestEmailCode);

export const useDeleteAccount = (onDeleted) =>
  useApiMutation(endpoints.deleteMe, { onSuccess: () => forgetDeletedUser().then(onDeleted) });
