import { useEffect } from 'react';
import { toast } from '../components/kit';
import { i18n } from '../i18n';
import { useSession } from '../stores/session';

/** Opens sign-in over the current screen when the session ends, so that the user comes back to it. */
export function useSignInOnExpiry(navigation) {
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (!session.hasExpired || before.hasExpired) return;
        toast(i18n.t('signIn.expired'), { failed: true });
        navigation.navigate('SignIn');
      }),
    [navigation],
  );
}
