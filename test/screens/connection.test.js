import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { timedOut } from '../../app/src/api/failures';
import { recheckConnection, watchConnection } from '../../app/src/services/connection';
import { createQueryClient } from '../../app/src/services/queryClient';

const hang = (url, { signal }) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', reject));

async function isOnlineAfter(seconds) {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return onlineManager.isOnline();
}

function startOnWifi({ isInternetReachable }, answer) {
  globalThis.fetch = jest.fn(answer);
  watchConnection({ urlOf: (path) => `https://lukluk.test${path}` });
  const [tellOfNetwork] = NetInfo.addEventListener.mock.lastCall;
  tellOfNetwork({ type: 'wifi', isConnected: true, isInternetReachable });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a server that answers means online, though Android finds no internet', async () => {
  onlineManager.setOnline(false);
  startOnWifi({ isInternetReachable: false }, async () => ({ ok: true }));
  expect(await isOnlineAfter(60)).toBe(true);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a line that hangs is offline after 20 seconds, until it answers again', async () => {
  startOnWifi({ isInternetReachable: true }, hang);
  expect(await isOnlineAfter(19)).toBe(true);
  recheckConnection();
  expect(await isOnlineAfter(1)).toBe(false);
  fetch.mockResolvedValue({ ok: true });
  expect(await isOnlineAfter(5)).toBe(true);
});

test('a call that timed out is not tried again', async () => {
  const queryFn = jest.fn().mockRejectedValue(timedOut());
  createQueryClient().prefetchQuery({ queryKey: ['slow'], queryFn });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
