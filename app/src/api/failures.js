import { Problem } from '@lukluk/domain/api/problem';

// The status of a Problem that did not come from the server.
const NO_REPLY = 0;

export const timedOut = () => new Problem(NO_REPLY, 'timeout', 'The server took too long.');

export const unreachable = () =>
  new Problem(NO_REPLY, 'unreachable', 'The server cannot be reached.');

export const unreadableReply = () =>
  new Problem(NO_REPLY, 'unreadable_reply', 'The reply is not what this version expects.');

export const needsNewerApp = () =>
  new Problem(NO_REPLY, 'needs_newer_app', 'This version of the app is too old for that.');

/** The server heard the call and said no, so nothing was changed and a plain retry is no use. */
export const isRefusal = (error) => error?.status >= 400 && error.status < 500;

/** For `catch`: what is not found becomes undefined. */
export function unlessGone(error) {
  if (error.status !== 404) throw error;
}
