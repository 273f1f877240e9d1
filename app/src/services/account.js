import { getMe } from '@lukluk/domain/accounts/endpoints';
import { useSignedIn } from '../stores/session';
import { useApiQuery } from './queries';

export const useMe = () => useApiQuery(getMe, { queryKey: ['me'], enabled: useSignedIn() });
