import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

/** In development the server runs beside Metro, on whichever host served the app. */
export const serverUrl =
  __DEV__ && extra.serverPort
    ? `http://${new URL(`http://${hostUri}`).hostname}:${extra.serverPort}`
    : extra.serverUrl?.replace(/\/$/, '');

if (!serverUrl) throw new Error('Build the phone app with PUBLIC_URL set to the server’s address.');
