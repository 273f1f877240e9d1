import { useEffect, useState } from 'react';
import { i18n } from '../../i18n';
import { applyLanguage } from '../../platform/appearance';
import { describeViewer } from '../../platform/firstScreen';
import { onStoredElsewhere } from '../../platform/otherWindows';
import { hideSplash } from '../../platform/splash';
import { TOKEN_KEY } from '../../platform/tokenStorage';
import { hydrateStores, rehydrateStore } from '../../stores/persistedStore';
import { usePreferences } from '../../stores/preferences';
import { restoreSession } from '../../stores/session';
import { useStorageNotices } from './useStorageNotices';

function followPreferences({ language, colorScheme }) {
  if (language !== i18n.language) i18n.changeLanguage(language);
  applyLanguage(language);
  describeViewer({ language, colorScheme });
}

/** Two tabs share one cart and one session, instead of writing over each other's. */
const followOtherTab = (key) => (key === TOKEN_KEY ? restoreSession() : rehydrateStore(key));

async function restoreDevice() {
  await hydrateStores();
  await restoreSession();
  followPreferences(usePreferences.getState());
}

/** Holds the app back for the moment that it takes to read the session, the cart and the language. */
export function StoresGate({ children }) {
  const [isRestored, setRestored] = useState(false);
  useStorageNotices(isRestored);

  useEffect(() => {
    restoreDevice().then(() => setRestored(true));
    return usePreferences.subscribe(followPreferences);
  }, []);

  useEffect(() => onStoredElsewhere(followOtherTab), []);
  useEffect(() => {
    if (isRestored) hideSplash();
  }, [isRestored]);

  return isRestored ? children : null;
}
