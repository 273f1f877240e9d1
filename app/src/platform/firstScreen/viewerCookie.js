import { VIEWER_COOKIE } from '@lukluk/domain/pages/firstScreen';

const YEAR_SECONDS = 365 * 24 * 3600;
const PREFIX = `${VIEWER_COOKIE}=`;

function readCookie() {
  const cookie = document.cookie.split('; ').find((each) => each.startsWith(PREFIX));
  return Object.fromEntries(new URLSearchParams(cookie?.slice(PREFIX.length)));
}

/**
 * Tells the server how to draw the next page, and returns that Viewer. The `language` and
 * `colorScheme` chosen in the app are remembered until they are given again.
 */
export function describeViewer(preferences) {
  const chosen = { colorScheme: 'system', ...readCookie(), ...preferences };
  const deviceScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const viewer = {
    ...chosen,
    scheme: chosen.colorScheme === 'system' ? deviceScheme : chosen.colorScheme,
    width: document.documentElement.clientWidth,
    height: document.documentElement.clientHeight,
    utcOffset: -new Date().getTimezoneOffset(),
  };
  const value = new URLSearchParams(viewer);
  document.cookie = `${PREFIX}${value}; path=/; max-age=${YEAR_SECONDS}; samesite=lax`;
  return viewer;
}
