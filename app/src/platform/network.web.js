/** In Chromium, NetInfo waits for another event, which does not always come. */
export function onNetworkChange(notify) {
  for (const event of ['online', 'offline']) addEventListener(event, notify);
  notify();
}
