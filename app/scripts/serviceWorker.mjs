import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_PICTURES = 600;
const MAX_SCRIPT_BYTES = 5_000_000;

/**
 * A page comes from the server, which is how a new release is picked up. It holds prices, so it is
 * never stored: failing the server, the bare app opens and shows what the device has kept.
 * Workbox copies this function's text into the worker, so it can use nothing around it.
 */
async function pageOrBareApp({ request }) {
  const PATIENCE_MS = 8000;
  const givingUp = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const page = await Promise.race([fetch(request).catch(() => null), givingUp]);
  return page && page.status < 500 ? page : caches.match('/index.html', { ignoreSearch: true });
}

export const writeServiceWorker = (folder) =>
  generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '**/*.{js,css,woff2}'],
    globIgnores: ['**/sentry-*.js'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: MAX_SCRIPT_BYTES,
    // Otherwise "/" would always be answered with the stored index.html.
    directoryIndex: 'none',
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        // A PDF's address is no page, and may take longer than one.
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
        handler: pageOrBareApp,
      },
      {
        urlPattern: ({ url }) => url.pathname.startsWith('/media/'),
        handler: 'CacheFirst',
        options: {
          cacheName: 'pictures',
          expiration: { maxEntries: MAX_PICTURES, purgeOnQuotaError: true },
        },
      },
    ],
  });
