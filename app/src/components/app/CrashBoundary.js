import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '../../services/crashReports';
import { Button } from '../kit';
import { StopScreen } from './StopScreen';

function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function restart() {
    // A stored reply may be what crashed the screen, and would do so again.
    queryClient.clear();
    onRestart();
  }

  return (
    <StopScreen icon="construct-outline" title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.restart')} onPress={restart} />
    </StopScreen>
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
