import { registerRootComponent } from 'expo';
import { createHttpApi } from './src/api/httpApi';
import { App } from './src/App';
import { serverUrl } from './src/platform/serverUrl';
import { recheckConnection, watchConnection } from './src/services/connection';
import { syncServerClock } from './src/stores/serverClock';
import { currentToken, expireSession } from './src/stores/session';

const api = createHttpApi({
  serverUrl,
  getToken: currentToken,
  onTokenRefused: expireSession,
  onServerTime: syncServerClock,
  onNoReply: recheckConnection,
});

watchConnection(api);

registerRootComponent(() => <App api={api} />);
