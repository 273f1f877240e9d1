import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { EmptyState, makeStyles, useTheme } from '../kit';

/** Stands in for the whole app. It takes the props of an EmptyState. */
export function StopScreen(props) {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="alert">
        <EmptyState {...props} />
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
