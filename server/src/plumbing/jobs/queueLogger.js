import { Logger } from 'graphile-worker';

/** The queue's own messages quote errors, which can hold addresses, so they stay at debug level. */
export const queueLogger = (logger) => new Logger(() => (_, message) => logger.debug(message));
