/** A clock that follows real time until a test moves it. */
export function createTestClock() {
  let read = Date.now;
  return {
    now: () => new Date(read()),
    stopAt(instant) {
      read = () => instant;
    },
    runFrom(instant) {
      const offset = new Date(instant) - Date.now();
      read = () => Date.now() + offset;
    },
  };
}
