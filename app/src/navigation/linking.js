import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { screenInView } from './router';
import { ROUTES } from './routes';
import { tabSetOf } from './tabs';

const config = { screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])) };

const isSet = ([, value]) => value !== undefined && value !== null && value !== '';

/** Addresses name screens flatly, as `navigate` does, whichever navigator holds them. */
export const linkingFor = (api) => ({
  prefixes: [createURL('/'), api.urlOf('/')],

  getStateFromPath(path) {
    const state = getStateFromPath(path, config);
    const tabSet = state && tabSetOf(state.routes[0].name);
    return tabSet ? { routes: [{ name: tabSet, state }] } : state;
  },

  getPathFromState(state) {
    const { params = {}, ...screen } = screenInView(state);
    const route = { ...screen, params: Object.fromEntries(Object.entries(params).filter(isSet)) };
    return getPathFromState({ routes: [route] }, config);
  },

  // A link that arrives while the app is open goes on top of what the user was doing.
  getActionFromState: (state) => ({ type: 'NAVIGATE', payload: screenInView(state) }),
});
