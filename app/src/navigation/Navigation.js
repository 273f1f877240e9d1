import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useApi } from '../api/ApiContext';
import { useTheme } from '../context/ThemeContext';
import { createStack, createTabs } from '../platform/navigators';
import { recoverPictures } from '../stores/openPicker';
import { AppFrame } from './AppFrame';
import { BottomBar } from './bars/bars';
import { linkingFor } from './linking';
import { flatRouter, screenInView } from './router';
import { routeNamed, ROUTES } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { StackFrame } from './StackFrame';
import { stepRouter } from './steps';
import { TAB_SETS, tabSetOf } from './tabs';
import { useBrowserHistory } from './useBrowserHistory';

const Stack = createStack();
const Tabs = createTabs();

const STACKED_ROUTES = ROUTES.filter(({ name }) => !tabSetOf(name));

const PAGE_TITLE = {
  formatter: (options) => [...new Set([options?.title, 'Lukluk'])].filter(Boolean).join(' · '),
};

const stackRouter = (stack) => stepRouter(flatRouter(stack));

const renderTabBar = ({ state }) => <BottomBar screen={screenInView(state)} />;

function TabSet({ route }) {
  return (
    <Tabs.Navigator
      UNSTABLE_router={stepRouter}
      backBehavior="fullHistory"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <ScreenFrame {...props} />}
    >
      {TAB_SETS[route.name].map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={routeNamed(name).screen} />
      ))}
    </Tabs.Navigator>
  );
}

const renderStacked = ({ route, children }) => (
  <StackFrame route={route}>
    {route.name in TAB_SETS ? children : <ScreenFrame route={route}>{children}</ScreenFrame>}
  </StackFrame>
);

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [scheme, colors],
  );
}

/**
 * One stack that is the user's history. A set of tabs is a step in it like any other screen.
 * The server, which has no history, gives the `path` to draw.
 */
export function Navigation({ path }) {
  const api = useApi();
  const linking = useMemo(() => linkingFor(api), [api]);
  const navigation = useNavigationContainerRef();
  const initialState = useBrowserHistory(navigation, path);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={PAGE_TITLE}
      onReady={() => recoverPictures(navigation)}
    >
      <Stack.Navigator
        UNSTABLE_router={stackRouter}
        layout={(props) => <AppFrame {...props} />}
        screenLayout={renderStacked}
        screenOptions={{ headerShown: false }}
      >
        {Object.keys(TAB_SETS).map((name) => (
          <Stack.Screen key={name} name={name} component={TabSet} options={{ animation: 'none' }} />
        ))}
        {STACKED_ROUTES.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
