import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/kit';
import { useSignedIn } from '../../stores/session';

/** Shows its children to a signed-in user, and a guest the way to sign in. */
export function SignInGate({ children }) {
  const { t } = useTranslation();
  if (useSignedIn()) return children;
  return (
    <Screen>
      <EmptyState icon="person-outline" title={t('signIn.title')} message={t('signIn.message')}>
        <Button label={t('signIn.action')} to={{ screen: 'SignIn' }} />
      </EmptyState>
    </Screen>
  );
}
