import { WaitEnded } from './failures.js';

/**
 * @typedef {object} Share so many of the pool's connections, for all who give this name
 * @property {string} name
 * @property {number} size
 */

function waitInLine(line, { signal, deadline }) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(giveUp, deadline - performance.now());
    function leaveLine() {
      line.delete(admit);
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
    }
    function admit() {
      leaveLine();
      resolve();
    }
    function giveUp() {
      leaveLine();
      reject(new WaitEnded(new Error('its share of connections was in use')));
    }
    line.add(admit);
    signal.addEventListener('abort', giveUp);
    if (signal.aborted) giveUp();
  });
}

/** Gives `(shares, { signal, deadline }, work)`, which runs `work` with a place in each share. */
export function createShares() {
  const inUse = new Map();

  return async function within([share, ...others], patience, work) {
    if (!share) return work();
    if (!inUse.has(share.name)) inUse.set(share.name, { taken: 0, line: new Set() });
    const places = inUse.get(share.name);
    if (places.taken < share.size) places.taken++;
    else await waitInLine(places.line, patience);
    try {
      return await within(others, patience, work);
    } finally {
      const [admitNext] = places.line;
      if (admitNext) admitNext();
      else if (--places.taken === 0) inUse.delete(share.name);
    }
  };
}
