import { Problem } from './problem.js';

/** The app names its version in each call, so that a server can turn away one that is too old. */
export const APP_VERSION_HEADER = 'x-app-version';

export const isVersion = (text) => /^\d+\.\d+\.\d+$/.test(text);

export const isOlder = (version, other) =>
  version.localeCompare(other, 'en', { numeric: true }) < 0;

export const updateRequired = (minVersion) =>
  new Problem(426, 'update_required', `Update the app to ${minVersion} or later.`, { minVersion });

/** What an app reads in the place of an enum value that is newer than itself. */
export const UNKNOWN_VALUE = 'unknown';
