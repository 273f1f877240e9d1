// Only a web page arrives with a first screen from the server: see firstScreen.web.js.

export const firstScreenData = () => null;

export const firstScreenOffset = () => 0;

export function removeFirstScreen() {}
