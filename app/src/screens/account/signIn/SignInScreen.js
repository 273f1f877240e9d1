import { CODE_MINUTES } from '@lukluk/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../../components/accounts/CodeForm';
import { Button, Screen } from '../../../components/kit';
import { useAndroidBack } from '../../../platform/useAndroidBack';
import { useSignedIn } from '../../../stores/session';
import { AddressStep } from './AddressStep';
import { DetailsStep } from './DetailsStep';
import { Step } from './Step';

function CodeStep({ method, address, onBack }) {
  const { t } = useTranslation('accounts');
  const { email, phone } = address;
  const facts = { address: email ?? phone, minutes: CODE_MINUTES };
  useAndroidBack(onBack);
  return (
    <Step
      icon="keypad-outline"
      title={t('code.title')}
      message={t(email ? 'code.mailed' : 'code.texted', facts)}
    >
      <CodeForm address={address} resetsPassword={method === 'reset'} />
      <Button
        variant="ghost"
        label={t(email ? 'code.changeEmail' : 'code.changePhone')}
        onPress={onBack}
      />
    </Step>
  );
}

function ProveIdentity() {
  const [attempt, setAttempt] = useState({ method: 'email', address: {}, isCodeSent: false });
  return attempt.isCodeSent ? (
    <CodeStep {...attempt} onBack={() => setAttempt({ ...attempt, isCodeSent: false })} />
  ) : (
    <AddressStep last={attempt} onCodeSent={(sent) => setAttempt({ ...sent, isCodeSent: true })} />
  );
}

export function SignInScreen({ navigation, onDone = navigation.goBack }) {
  const { t } = useTranslation('accounts');
  const isSignedIn = useSignedIn();
  return (
    <Screen title={t('signIn.screen')} width="narrow">
      {isSignedIn ? <DetailsStep onDone={onDone} /> : <ProveIdentity />}
    </Screen>
  );
}
