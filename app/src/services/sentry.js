import { captureException, init, setUser } from '@sentry/react-native';

// Addresses, headers, breadcrumbs and the device's details are left out by not being listed.
const SENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

// Given no user, the native SDKs put an id of the installation in its place.
const GUEST_ID = 'guest';

const EMAIL_OR_PHONE = /[^\s@]+@[^\s@]+|\+?\d[\d -]{3,}\d/g;

const withoutContacts = (exception) => ({
  ...exception,
  value: exception.value?.replace(EMAIL_OR_PHONE, '[removed]'),
});

/** What went wrong and where in the code, with the user's id and nothing else about them. */
const impersonal = (event, userId) => ({
  ...Object.fromEntries(SENT_FIELDS.map((field) => [field, event[field]])),
  exception: { values: event.exception?.values.map(withoutContacts) },
  user: userId ? { id: userId } : undefined,
});

export function startSentry(dsn) {
  let userId;
  init({
    dsn,
    beforeSend: (event) => impersonal(event, userId),
    // Native crashes do not pass through beforeSend, so nothing personal is collected for them.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  function identify(id) {
    userId = id;
    setUser({ id: id ?? GUEST_ID });
  }
  return { identify, report: captureException };
}
