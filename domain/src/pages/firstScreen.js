// What the server and the browser agree on about the screen that a page arrives with.

/** The elements that hold the drawing, and the replies that it was drawn from. */
export const FIRST_SCREEN_IDS = { drawing: 'first-screen', data: 'first-screen-data' };

/**
 * @typedef {object} Viewer All that a drawing knows of its visitor.
 * @property {string} language
 * @property {'light' | 'dark'} scheme
 * @property {number} width of the window
 * @property {number} height
 * @property {number} utcOffset of the device's clock, in minutes
 */

/** Holds a Viewer, written as a query string. */
export const VIEWER_COOKIE = 'lukluk.viewer';
