export const getRandomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));
