/** Calls `listener(key)` when another of the browser's tabs stores something. Returns how to stop. */
export function onStoredElsewhere(listener) {
  const notify = ({ key }) => listener(key);
  addEventListener('storage', notify);
  return () => removeEventListener('storage', notify);
}
