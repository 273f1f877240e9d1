import { getHealth } from '@lukluk/domain/api/health';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

// Data is prepaid, so a working connection is seldom probed: a failed call asks for a probe at once.
const PROBE_WHILE_ONLINE_MS = 30 * 60_000;
const PROBE_WHILE_OFFLINE_MS = 5_000;
const PROBE_TIMEOUT_MS = 20_000;

export function recheckConnection() {
  NetInfo.refresh();
}

/** Online means that our server answers: a phone that is out of credit still has a network. */
export function watchConnection(api) {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: api.urlOf(`/api${getHealth.path}`),
    reachabilityMethod: 'HEAD',
    reachabilityTest: async ({ ok }) => ok,
    reachabilityLongTimeout: PROBE_WHILE_ONLINE_MS,
    reachabilityShortTimeout: PROBE_WHILE_OFFLINE_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // It is null while a probe is under way.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  focusManager.subscribe((isFocused) => {
    if (isFocused && !onlineManager.isOnline()) recheckConnection();
  });
  // In Chromium, NetInfo waits for another event, which does not always come.
  if (Platform.OS === 'web') addEventListener('online', recheckConnection);
}

const subscribe = (notify) => onlineManager.subscribe(notify);

const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(subscribe, isOnline, isOnline);
