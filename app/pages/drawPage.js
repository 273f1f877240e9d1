// The app's entry on the server, as index.js is on a device. scripts/bundlePages.mjs bundles it.
import { QueryClientProvider } from '@tanstack/react-query';
import { renderToStaticMarkup } from 'react-dom/server';
import { AppRegistry, Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiContext } from '../src/api/ApiContext';
import { ThemeProvider } from '../src/context/ThemeContext';
import { i18n } from '../src/i18n';
import { stateOfPath } from '../src/navigation/linking';
import { Navigation } from '../src/navigation/Navigation';
import { screenInView } from '../src/navigation/router';
import { routeNamed } from '../src/navigation/routes';
import { ViewerContext } from '../src/platform/ViewerContext';
import { createQueryClient, isPublicReply } from '../src/services/queryClient';
import { syncServerClock } from '../src/stores/serverClock';
import { portApi } from './portApi';
import { stylesUsedIn } from './usedStyles';

// Each round finds the queries that needed the last one's replies: a deal, its shop, its products.
const MOST_ROUNDS = 5;

const NO_INSETS = { insets: { top: 0, right: 0, bottom: 0, left: 0 } };

function Page({ api, client, path, viewer }) {
  return (
    <ViewerContext value={viewer}>
      <SafeAreaProvider initialMetrics={NO_INSETS}>
        <ApiContext value={api}>
          <QueryClientProvider client={client}>
            <ThemeProvider>
              <Navigation path={path} />
            </ThemeProvider>
          </QueryClientProvider>
        </ApiContext>
      </SafeAreaProvider>
    </ViewerContext>
  );
}

AppRegistry.registerComponent('page', () => Page);

/**
 * All visitors share the window's size, i18next and the clock. So these are set for each drawing,
 * with no `await` before its end. Stores stay as they begin, since no effect or handler runs.
 */
function draw(element, { viewer: { language, width, height }, now }) {
  Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } });
  i18n.changeLanguage(language);
  syncServerClock(now.getTime(), 0);
  return renderToStaticMarkup(element);
}

const repliesThat = (client, holds) =>
  client.getQueryCache().findAll({ predicate: (query) => isPublicReply(query) && holds(query) });

const isAwaited = ({ state, options }) => state.status === 'pending' && options.enabled !== false;

/** What was refused stays drawn as loading. The app asks again, and explains. */
const load = (client, { options }) => client.prefetchQuery(options);

/** react-native-web gives an input no name. With one, and a form, it searches without a script. */
const withSearchForms = (markup) =>
  markup.replace(/<input ([^>]*role="searchbox"[^>]*)>/g, '<form><input name="q" $1></form>');

/**
 * Draws the screen at `path` for a `viewer` at `now`. Its own queries say what to load: it is drawn,
 * what it asked for is fetched through `port`, and it is drawn again.
 *
 * @returns `{ markup, styles, queries }`, or null for a screen whose route is not `drawnOnServer`
 */
export async function drawPage({ path, viewer, now, port }) {
  const state = stateOfPath(path);
  if (!state || !routeNamed(screenInView(state).name).drawnOnServer) return null;

  const client = createQueryClient();
  const api = portApi(port);
  const { element, getStyleElement } = AppRegistry.getApplication('page', {
    initialProps: { api, client, path, viewer },
  });
  let markup = draw(element, { viewer, now });
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const awaited = repliesThat(client, isAwaited);
    if (awaited.length === 0) break;
    await Promise.all(awaited.map((query) => load(client, query)));
    markup = draw(element, { viewer, now });
  }
  const loaded = repliesThat(client, (query) => query.state.status === 'success');
  return {
    markup: withSearchForms(markup),
    styles: stylesUsedIn(markup, () => renderToStaticMarkup(getStyleElement())),
    queries: loaded.map((query) => ({ queryKey: query.queryKey, data: query.state.data })),
  };
}
