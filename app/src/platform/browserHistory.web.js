import { flushSync } from 'react-dom';

// A browser keeps about 50 entries, and says nothing when it is asked to go back past them.
const LONGEST_TRAVEL_MS = 2000;

/** The entry in view, as `{ depth, path, state }`. One that a link made has no `state`. */
function entry() {
  const { history, location } = window;
  const path = location.pathname + location.search;
  return history.state?.state ? history.state : { depth: 0, path };
}

/**
 * Keeps the browser at the entry that `wanted()` gives, whenever `update` is called, and tells
 * `onArrival` of the entries that the user goes back or forward to.
 */
function follow({ wanted, onArrival }) {
  const { history } = window;
  let travel = null;

  function write(written, method) {
    history[method](written, '', written.path);
  }

  function endTravel() {
    clearTimeout(travel?.timer);
    travel = null;
  }

  function stayHere() {
    endTravel();
    write(wanted(), 'replaceState');
  }

  function update() {
    if (travel) return;
    const next = wanted();
    const { depth } = entry();
    if (next.depth < depth) {
      travel = { depth: next.depth, timer: setTimeout(stayHere, LONGEST_TRAVEL_MS) };
      history.go(next.depth - depth);
    }
    if (next.depth === depth) write(next, 'replaceState');
    for (let added = depth + 1; added <= next.depth; added++) {
      write({ ...next, depth: added }, 'pushState');
    }
  }

  function arrive() {
    const wasUser = entry().depth !== travel?.depth;
    endTravel();
    // Drawn at once, so that `update` sees what has closed, and what has refused to.
    if (wasUser) flushSync(() => onArrival(entry()));
    update();
  }

  window.addEventListener('popstate', arrive);
  return {
    // A sheet that closes as another opens, or as a screen does, hands its entry on.
    update: () => queueMicrotask(update),
    stop() {
      endTravel();
      window.removeEventListener('popstate', arrive);
    },
  };
}

export const browserHistory = { entry, follow };
