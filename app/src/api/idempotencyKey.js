import { getRandomBytes } from 'expo-crypto';

// Not `randomUUID`, which browsers offer on HTTPS pages only.
export const newIdempotencyKey = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
