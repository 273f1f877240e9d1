import { useSession } from '../stores/session';

let reporter;

/** Sentry is large, so only a build with a DSN loads it. If it cannot be loaded, reports are dropped. */
export function startCrashReports(dsn) {
  if (!dsn) return;
  reporter = import('./sentry')
    .then(({ startSentry }) => {
      const sentry = startSentry(dsn);
      sentry.identify(useSession.getState().userId);
      useSession.subscribe(({ userId }) => sentry.identify(userId));
      return sentry;
    })
    .catch(() => null);
}

export async function reportCrash(error) {
  (await reporter)?.report(error);
}
