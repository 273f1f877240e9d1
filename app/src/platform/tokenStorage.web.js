// Browsers have no keychain. The server's content security policy keeps other scripts out.
export const TOKEN_KEY = 'lukluk.token';

export const readToken = async () => localStorage.getItem(TOKEN_KEY);

export const writeToken = async (token) =>
  token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY);
