import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportCrash } from '../../services/crashReports';
import { Button, EmptyState, makeStyles } from '../kit';

function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();

  function restart() {
    // A stored reply may be what crashed the screen, and would do so again.
    queryClient.clear();
    onRestart();
  }

  return (
    <View role="alert" style={styles.screen}>
      <EmptyState icon="construct-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={restart} />
      </EmptyState>
    </View>
  );
}

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
