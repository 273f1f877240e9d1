// The browser has one entry for each screen, tab, step and open window. React Navigation's own
// bookkeeping is turned off: it finds entries by address, which a sheet shares with its screen, and
// it forgets them on a reload.
import { useEffect, useState } from 'react';
import { useOpenWindows } from '../components/kit/FullWindow';
import { browserHistory } from '../platform/browserHistory';
import { pathOfState, stateOfPath } from './linking';
import { depthOf } from './steps';

/** Without what belongs to one run of the app, so that a later release can read it too. */
const storable = ({ index, history, routes }) => ({
  index,
  history,
  routes: routes.map(({ state, params, ...route }) =>
    state ? { ...route, state: storable(state) } : { ...route, params },
  ),
});

function entryFor(navigation) {
  const state = navigation.getRootState();
  const depth = depthOf(state) + useOpenWindows.getState().windows.length;
  return { depth, path: pathOfState(state), state: storable(state) };
}

function showEntry(navigation, { depth, path, state }) {
  const distance = depth - depthOf(navigation.getRootState());
  const { windows } = useOpenWindows.getState();
  for (const { close } of windows.slice(Math.max(0, distance)).reverse()) close();

  if (!state) navigation.resetRoot(stateOfPath(path));
  else if (distance === -1) navigation.goBack();
  // The entry of a window lies deeper than its screen's. Forward does not open a closed one again.
  else if (distance !== 0 && depth <= depthOf(state)) navigation.resetRoot(state);
}

/** Ties the container in `navigation` to the browser's history, and gives the state to start from. */
export function useBrowserHistory(navigation, path) {
  const [initialState] = useState(() => {
    const entry = path ? { path } : browserHistory?.entry();
    return entry && (entry.state ?? stateOfPath(entry.path));
  });

  useEffect(() => {
    if (!browserHistory) return undefined;
    const { update, stop } = browserHistory.follow({
      wanted: () => (navigation.isReady() ? entryFor(navigation) : browserHistory.entry()),
      onArrival: (entry) => showEntry(navigation, entry),
    });
    const stops = [stop, navigation.addListener('state', update), useOpenWindows.subscribe(update)];
    update();
    return () => stops.forEach((each) => each());
  }, [navigation]);

  return initialState;
}
