import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useApi } from '../api/ApiContext';
import { useTheme } from '../context/ThemeContext';
import { AppFrame } from './AppFrame';
import { BottomBar } from './bars/bars';
import { linkingFor } from './linking';
import { flatRouter, screenInView } from './router';
import { routeNamed, ROUTES } from './routes';
import { ScreenFrame, UnlessBuried } from './ScreenFrame';
import { TAB_SETS, tabSetOf } from './tabs';

// Phones have this on already. It keeps the keyboard from reaching a tab that is out of view.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const STACKED_ROUTES = ROUTES.filter(({ name }) => !tabSetOf(name));

const PAGE_TITLE = {
  formatter: (options) => [...new Set([options?.title, 'Lukluk'])].filter(Boolean).join(' · '),
};

function renderTabBar({ state }) {
  const paramsOf = (name) => state.routes.find((route) => route.name === name)?.params;
  return <BottomBar screen={screenInView(state)} paramsOf={paramsOf} />;
}

function TabSet({ route }) {
  return (
    <Tabs.Navigator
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
  <UnlessBuried route={route}>
    {route.name in TAB_SETS ? children : <ScreenFrame route={route}>{children}</ScreenFrame>}
  </UnlessBuried>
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

/** One stack that is the user's history. A set of tabs is a step in it like any other screen. */
export function Navigation() {
  const api = useApi();
  const linking = useMemo(() => linkingFor(api), [api]);
  return (
    <NavigationContainer linking={linking} theme={useNavigationTheme()} documentTitle={PAGE_TITLE}>
      <Stack.Navigator
        UNSTABLE_router={flatRouter}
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
