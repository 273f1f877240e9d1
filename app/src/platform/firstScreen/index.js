// Only a web page arrives with a first screen from the server: see index.web.js.

export const isOnServer = false;

export const arrivedUndrawn = () => false;

export const addsEarly = () => null;

export const rowsAtFirst = (usual) => usual;

export const sizeAtFirst = (size) => size;

export const firstScreenData = () => null;

export const mayBeOld = () => false;

export const takeEarlyAdds = () => ({});

export function keepEarlyAdds() {}

export function describeViewer() {}

export async function removeFirstScreen() {}
