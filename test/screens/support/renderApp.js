import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../app/src/App';
// Babel compiles these hundreds of files on first use. Within a test, that would count against its time.
import '../../../app/src/navigation/deferred/parts';
import { writeToken } from '../../../app/src/platform/tokenStorage';
import { createMemoryApi } from '../../memoryApi';

/**
 * Starts the whole app as a link to `path` would. With `signedIn`, the user is `api.data.user`.
 * Returns the `api`, and a `user` who presses and types.
 */
export async function renderApp(path = '/', { api = createMemoryApi(), signedIn = false } = {}) {
  await writeToken(signedIn ? 'token' : null);
  Linking.getInitialURL.mockResolvedValue(api.urlOf(path));
  await renderAsync(<App api={api} />);
  return { api, user: userEvent.setup() };
}

/** Hands the running app a link, as a tap in another app would. */
export function followLink(api, path) {
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  return act(async () => onLink({ url: api.urlOf(path) }));
}

export const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));
