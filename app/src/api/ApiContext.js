import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** The api that was handed to <App>: `{ call, download, urlOf }`. */
export const useApi = () => useContext(ApiContext);
