import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/app/OfflineBanner';
import { makeStyles, useLayout, useTheme } from '../components/kit';
import { MessageLayer } from '../components/kit/Sheet';
import { useOnline } from '../services/connection';
import { useActivityReports } from '../services/activity';
import { useDealWatcher } from '../services/deals';
import { useTakeOverFirstScreen } from '../services/firstScreen';
import { TopBar } from './bars/bars';
import { StackedRoutesContext } from './bars/useLinkToTab';
import { screenInView } from './router';
import { useSessionEnd } from './useSessionEnd';

/** Tells what is below a bar that the bar has already cleared the status bar. */
function Below({ bar, children }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      {bar}
      <SafeAreaInsetsContext value={bar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

/** What surrounds every screen: the Offline banner, a wide window's top bar, room for a keyboard. */
export function AppFrame({ state, navigation, children }) {
  const { scheme } = useTheme();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isOnline = useOnline();
  useTakeOverFirstScreen();
  useSessionEnd(navigation);
  useDealWatcher();
  useActivityReports();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.frame, { marginLeft: left, marginRight: right }]}>
        <StackedRoutesContext value={state.routes}>
          <Below bar={!isOnline && <OfflineBanner />}>
            <Below bar={isWide && <TopBar screen={screenInView(state)} />}>{children}</Below>
          </Below>
        </StackedRoutesContext>
        <MessageLayer />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
}));
