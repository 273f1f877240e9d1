// Browsers have gestures of their own, so the web build leaves the library out.
export { Fragment as GestureRoot } from 'react';
