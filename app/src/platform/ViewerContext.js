import { createContext } from 'react';

/** On the server, the Viewer that a page is drawn for. Null on a device, which knows its own. */
export const ViewerContext = createContext(null);
