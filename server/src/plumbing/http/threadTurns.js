// A large reply takes the request thread for a tenth of a second. Ten in a row would stall a page.
import { setTimeout as pause } from 'node:timers/promises';

const LONG_MS = 20;

const turnsUnderWay = new Map();

async function timeTurn() {
  const start = performance.now();
  // The tick comes once all the promises that this turn settles have run.
  await new Promise((resolve) => process.nextTick(resolve));
  const tookMs = performance.now() - start;
  if (tookMs > LONG_MS) await pause(tookMs);
}

/** Resolves in the user's turn. After a long one, their other calls leave the thread for as long. */
export async function takeThreadTurn(userId) {
  while (turnsUnderWay.has(userId)) await turnsUnderWay.get(userId);
  const turn = timeTurn().then(() => turnsUnderWay.delete(userId));
  turnsUnderWay.set(userId, turn);
}
