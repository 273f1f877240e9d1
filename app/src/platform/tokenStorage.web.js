// Browsers have no keychain. The server's content security policy keeps other scripts out.
const KEY = 'lukluk.token';

export const readToken = async () => localStorage.getItem(KEY);

export const writeToken = async (token) =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
