import { setImmediate } from 'node:timers/promises';

const LONGEST_TURN_MS = 5;

/** Goes through `items`, and lets other requests be answered meanwhile. */
export async function inTurns(items, visit) {
  let turnEnds = performance.now() + LONGEST_TURN_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + LONGEST_TURN_MS;
  }
}
