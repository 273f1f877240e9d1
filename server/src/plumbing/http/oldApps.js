import {
  APP_VERSION_HEADER,
  isOlder,
  isVersion,
  updateRequired,
} from '@lukluk/domain/api/appVersion';

/** A program that names no version is let through. */
export const refuseOldApps =
  ({ minAppVersion }) =>
  (request, response, next) => {
    const version = request.get(APP_VERSION_HEADER);
    if (isVersion(version) && isOlder(version, minAppVersion)) throw updateRequired(minAppVersion);
    next();
  };
