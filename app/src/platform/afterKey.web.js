import { flushSync } from 'react-dom';

// A busy browser may get to these before it draws the key, and they need its work done.
const MOVING_ON = ['focusout', 'click', 'pagehide'];

let waiting = null;

function catchUp() {
  const work = waiting;
  waiting = null;
  if (work) flushSync(work);
}

/** A browser shows a key only when its handlers end. The next key's work replaces any that waits. */
export function afterKeyShows(work) {
  waiting = work;
  requestAnimationFrame(() => setTimeout(catchUp));
  for (const type of MOVING_ON) window.addEventListener(type, catchUp, { capture: true });
}
