import { timedOut } from '../../../app/src/api/failures';

/** The next call to `endpoint` does its work, but its caller hears nothing. */
export function loseNextReply(api, endpoint) {
  const { call } = api;
  api.call = async (called, options) => {
    const reply = await call(called, options);
    if (called !== endpoint) return reply;
    api.call = call;
    throw timedOut();
  };
}
