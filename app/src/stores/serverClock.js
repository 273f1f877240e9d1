// The server's clock decides deals and expiry, so a phone that is set wrong changes no price.
import { persistedStore } from './persistedStore';

const anchorAt = (serverMs) => ({ serverMs, deviceMs: Date.now(), uptimeMs: performance.now() });

/** Only the device's own clock can tell how long the app was closed or the phone asleep. */
const byDeviceClock = ({ serverMs, deviceMs }) => serverMs + Math.max(0, Date.now() - deviceMs);

const byUptime = ({ serverMs, uptimeMs }) => serverMs + (performance.now() - uptimeMs);

const anchor = persistedStore(
  {
    name: 'serverClock',
    version: 1,
    merge: (stored, current) => (stored?.serverMs ? anchorAt(byDeviceClock(stored)) : current),
  },
  () => anchorAt(Date.now()),
);

export const serverNow = () => new Date(byUptime(anchor.getState()));

export const onServerClockSet = anchor.subscribe;

/** Sets the clock from a reply, unless it already agrees to within that reply's round trip. */
export function syncServerClock(serverMs, roundTripMs) {
  const lead = byUptime(anchor.getState()) - serverMs;
  if (lead < 0 || lead > roundTripMs) anchor.setState(anchorAt(serverMs));
}

/** Call on leaving the foreground, so that only the time away is taken from the device's clock. */
export function markServerClock() {
  anchor.setState(anchorAt(byUptime(anchor.getState())));
}

/** Call on coming back: uptime stands still while a phone sleeps. */
export function catchUpServerClock() {
  const last = anchor.getState();
  anchor.setState(anchorAt(Math.max(byUptime(last), byDeviceClock(last))));
}
