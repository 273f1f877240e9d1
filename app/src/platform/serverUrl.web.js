import Constants from 'expo-constants';

const { serverPort } = Constants.expoConfig.extra;

/** The server serves the web build itself. In development it runs beside Metro. */
export const serverUrl =
  __DEV__ && serverPort ? `http://${location.hostname}:${serverPort}` : location.origin;
