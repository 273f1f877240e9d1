// The first screen and its pictures get the connection first.
const DELAY_MS = 3000;

/** Lets the app open without a connection from now on. Browsers allow it over HTTPS only. */
export function keepOfflineCopy() {
  if (__DEV__ || !navigator.serviceWorker) return;
  // After a failure the app still works online, and the next visit tries again.
  const register = () => navigator.serviceWorker.register('/service-worker.js').catch(() => {});
  setTimeout(register, DELAY_MS);
}
