import { expect } from './fixtures.js';

/** Waits until the device holds the app, and a reply that mentions `text`. */
export async function keptOnDevice(page, text) {
  const isKept = (wanted) =>
    Boolean(navigator.serviceWorker.controller && localStorage['lukluk.queries']?.includes(wanted));
  await expect.poll(() => page.evaluate(isKept, text), { timeout: 60_000 }).toBe(true);
}
