import { getHealth } from '@lukluk/domain/api/health';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { onNetworkChange } from '../platform/network';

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

/** Online means that our server answers: a phone that is out of credit still has a network. */
export function watchConnection(api) {
  probeUrl = api.urlOf(`/api${getHealth.path}`);
  // Otherwise react-query would take the browser's word for it.
  onlineManager.setEventListener(() => {});
  onNetworkChange(probeAfresh);
  focusManager.subscribe((isFocused) => {
    if (isFocused && !onlineManager.isOnline()) probeAfresh();
  });
}

const subscribe = (notify) => onlineManager.subscribe(notify);

const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(subscribe, isOnline, isOnline);
