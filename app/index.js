import { registerRootComponent } from 'expo';
import './src/navigation/deferred/headStart';
import Constants from 'expo-constants';
import { createHttpApi } from './src/api/httpApi';
import { App } from './src/App';
import { drawListsPromptly } from './src/platform/listDrawing';
import { keepOfflineCopy } from './src/platform/offlineCopy';
import { serverUrl } from './src/platform/serverUrl';
import { holdSplash } from './src/platform/splash';
import { recheckConnection, watchConnection } from './src/services/connection';
import { startCrashReports } from './src/services/crashReports';
import { requireUpdate } from './src/stores/appUpdate';
import { syncServerClock } from './src/stores/serverClock';
import { currentToken, expireSession } from './src/stores/session';

const api = createHttpApi({
  serverUrl,
  appVersion: Constants.expoConfig.version,
  getToken: currentToken,
  onTokenRefused: expireSession,
  onVersionRefused: requireUpdate,
  onServerTime: syncServerClock,
  onNoReply: recheckConnection,
});

holdSplash();
startCrashReports(Constants.expoConfig.extra.sentryDsn);
watchConnection(api);
keepOfflineCopy();
drawListsPromptly();

registerRootComponent(() => <App api={api} />);
