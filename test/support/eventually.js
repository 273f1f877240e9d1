import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it returns something truthy, for work that runs in the background. */
export async function eventually(check, { timeoutMs = 30_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(25);
  }
  throw new Error(`Never came true: ${check}`);
}
