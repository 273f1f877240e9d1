import * as SecureStore from 'expo-secure-store';

export const TOKEN_KEY = 'lukluk.token';

export const readToken = () => SecureStore.getItemAsync(TOKEN_KEY);

export const writeToken = (token) =>
  token ? SecureStore.setItemAsync(TOKEN_KEY, token) : SecureStore.deleteItemAsync(TOKEN_KEY);
