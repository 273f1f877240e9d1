import { useEffect, useState } from 'react';
import { i18n } from '../../i18n';
import { hydrateStores } from '../../stores/persistedStore';
import { usePreferences } from '../../stores/preferences';
import { restoreSession } from '../../stores/session';

function followLanguage({ language }) {
  if (language !== i18n.language) i18n.changeLanguage(language);
}

async function restoreDevice() {
  await hydrateStores();
  await restoreSession();
  followLanguage(usePreferences.getState());
}

/** Holds the app back for the moment that it takes to read the session, the cart and the language. */
export function StoresGate({ children }) {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    restoreDevice().then(() => setRestored(true));
    return usePreferences.subscribe(followLanguage);
  }, []);

  return isRestored ? children : null;
}
