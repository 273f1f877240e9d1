import { mendLink } from '@lukluk/domain/sharing/mendLink';
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { browserHistory } from '../platform/browserHistory';
import { screenInView } from './router';
import { ROUTES } from './routes';
import { tabSetOf } from './tabs';

// Addresses name screens flatly, as `navigate` does, whichever navigator holds them.
const config = { screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])) };

const isSet = ([, value]) => value !== undefined && value !== null && value !== '';

export function stateOfPath(path) {
  const state = getStateFromPath(mendLink(path), config);
  const tabSet = state && tabSetOf(state.routes[0].name);
  return tabSet ? { routes: [{ name: tabSet, state }] } : state;
}

export function pathOfState(state) {
  const { name, params = {}, path } = screenInView(state);
  if (name === 'NotFound') return path;
  const route = { name, params: Object.fromEntries(Object.entries(params).filter(isSet)) };
  return getPathFromState({ routes: [route] }, config);
}

export const linkingFor = (api) => ({
  // In a browser these options only give links their addresses: see useBrowserHistory.
  enabled: !browserHistory,
  prefixes: [createURL('/'), api.urlOf('/')],
  getStateFromPath: stateOfPath,
  getPathFromState: pathOfState,
  // A link that arrives while the app is open goes on top of what the user was doing.
  getActionFromState: (state) => ({ type: 'NAVIGATE', payload: screenInView(state) }),
});
