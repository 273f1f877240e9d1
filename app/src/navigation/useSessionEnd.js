import { useEffect } from 'react';
import { toast } from '../components/kit';
import { i18n } from '../i18n';
import { useSession } from '../stores/session';
import { pathOfState, stateOfPath } from './linking';

/**
 * A session that ends by itself opens sign-in over the current screen, so that the user comes back
 * to it. Signing out leaves only the screen in view: searches and the trail for Back are private.
 */
export function useSessionEnd(navigation) {
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (!before.token || session.token) return;
        if (session.hasExpired) {
          toast(i18n.t('signIn.expired'), { failed: true });
          navigation.navigate('SignIn');
        } else {
          navigation.reset(stateOfPath(pathOfState(navigation.getState())));
        }
      }),
    [navigation],
  );
}
