import { getHealth } from '@lukluk/domain/api/health';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

// Data is prepaid, so a working connection is seldom probed: a failed call asks for a probe at once.
const PROBE_WHILE_ONLINE_MS = 30 * 60_000;
const PROBE_WHILE_OFFLINE_MS = 5_000;
const PROBE_TIMEOUT_MS = 20_000;

let probeUrl, underWay, timer;

async function probeAfresh() {
  const probe = new AbortController();
  underWay?.abort();
  underWay = probe;
  clearTimeout(timer);
  timer = setTimeout(() => probe.abort(), PROBE_TIMEOUT_MS);
  const asked = { method: 'HEAD', cache: 'no-cache', signal: probe.signal };
  const { ok } = await fetch(probeUrl, asked).catch(() => ({ ok: false }));
  if (underWay !== probe) return;

  underWay = undefined;
  clearTimeout(timer);
  timer = setTimeout(probeAfresh, ok ? PROBE_WHILE_ONLINE_MS : PROBE_WHILE_OFFLINE_MS);
  onlineManager.setOnline(ok);
}

export function recheckConnection() {
  if (probeUrl && !underWay) probeAfresh();
}

/** NetInfo's own verdict is not used: on Android it is the system's, whatever it is configured to ask. */
function onNetworkChange(notify) {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (network !== last) notify();
    last = network;
  });
}

/** Online means that our server answers: a phone that is out of credit still has a network. */
export function watchConnection(api) {
  probeUrl = api.urlOf(`/api${getHealth.path}`);
  onlineManager.setEventListener(() => onNetworkChange(probeAfresh));
  focusManager.subscribe((isFocused) => {
    if (isFocused && !onlineManager.isOnline()) probeAfresh();
  });
  // In Chromium, NetInfo waits for another event, which does not always come.
  if (Platform.OS === 'web') {
    for (const event of ['online', 'offline']) addEventListener(event, probeAfresh);
  }
}

const subscribe = (notify) => onlineManager.subscribe(notify);

const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(subscribe, isOnline, isOnline);
