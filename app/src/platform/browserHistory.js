/** A phone has none: see browserHistory.web.js. */
export const browserHistory = null;
