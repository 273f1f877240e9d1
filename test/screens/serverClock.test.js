import { act, renderHook } from '@testing-library/react-native';
import { useServerNow } from '../../app/src/services/clock';
import { hydrateStores, rehydrateStore } from '../../app/src/stores/persistedStore';
import {
  catchUpServerClock,
  markServerClock,
  serverNow,
  syncServerClock,
} from '../../app/src/stores/serverClock';

const SERVER_MS = Date.parse('2027-01-10T00:00:00Z');
const HOUR = 3_600_000;

const elapsed = () => serverNow() - SERVER_MS;
const turnDeviceClock = (ms) => jest.setSystemTime(Date.now() + ms);

beforeAll(() => hydrateStores());
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2019-05-01T00:00:00Z') });
  syncServerClock(SERVER_MS, 0);
});
afterEach(() => jest.useRealTimers());

test('the time is the server’s plus what has elapsed, however the phone is set', () => {
  jest.advanceTimersByTime(5000);
  turnDeviceClock(48 * HOUR);
  expect(elapsed()).toBe(5000);
});

test('a slow reply does not turn the clock back', () => {
  jest.advanceTimersByTime(5000);
  syncServerClock(SERVER_MS + 1000, 4500);
  expect(elapsed()).toBe(5000);
});

test('the hours that a phone sleeps are counted', () => {
  markServerClock();
  turnDeviceClock(8 * HOUR);
  catchUpServerClock();
  expect(elapsed()).toBe(8 * HOUR);
});

test('after an offline restart the clock goes on, and never back', async () => {
  turnDeviceClock(-3 * HOUR);
  await rehydrateStore('lukluk.serverClock');
  expect(elapsed()).toBe(0);

  turnDeviceClock(5 * HOUR);
  await rehydrateStore('lukluk.serverClock');
  expect(elapsed()).toBe(2 * HOUR);
});

test('a component renders again at the instant that it names, and not before', () => {
  const { result } = renderHook(() => useServerNow([SERVER_MS + HOUR]));
  act(() => jest.advanceTimersByTime(HOUR - 1));
  expect(result.current.getTime()).toBe(SERVER_MS);
  act(() => jest.advanceTimersByTime(1));
  expect(result.current.getTime()).toBe(SERVER_MS + HOUR);
});
