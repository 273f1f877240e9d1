import { CODE_MINUTES, LONG_CODE_MINUTES } from '@lukluk/domain/accounts/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../../components/accounts/CodeForm';
import { Button, Screen, useStep } from '../../../components/kit';
import { useIsCodeLong } from '../../../stores/deviceCodes';
import { forgetSentCode, rememberSentCode, useSentCode } from '../../../stores/sentCode';
import { useSignedIn } from '../../../stores/session';
import { AddressStep } from './AddressStep';
import { DetailsStep } from './DetailsStep';
import { Step } from './Step';

const FIRST_TRY = { method: 'email', address: {} };

function CodeStep({ method, address, onBack }) {
  const { t } = useTranslation('accounts');
  const { email, phone } = address;
  const sentTo = email ?? phone;
  const message = useIsCodeLong()
    ? t('code.long', { address: sentTo, minutes: LONG_CODE_MINUTES })
    : t(email ? 'code.mailed' : 'code.texted', { address: sentTo, minutes: CODE_MINUTES });
  return (
    <Step icon="keypad-outline" title={t('code.title')} message={message}>
      <CodeForm address={address} resetsPassword={method === 'reset'} />
      <Button
        variant="ghost"
        label={t(email ? 'code.changeEmail' : 'code.changePhone')}
        onPress={onBack}
      />
    </Step>
  );
}

function Steps({ onDone }) {
  const isSignedIn = useSignedIn();
  const sent = useSentCode();
  const [step, goTo, leave] = useStep('signIn');

  // Back must not lead to a code that is used up or has expired.
  const isSpent = Boolean(step) && (isSignedIn || !sent);
  const leaveCode = useEffectEvent(leave);
  useEffect(() => {
    if (isSpent) leaveCode();
  }, [isSpent]);
  // Phones are shared, so the address is forgotten on leaving.
  useEffect(() => forgetSentCode, []);

  function awaitCode(sending) {
    rememberSentCode(sending);
    goTo('code');
  }

  if (isSpent) return null;
  if (isSignedIn) return <DetailsStep onDone={onDone} />;
  if (step) return <CodeStep {...sent} onBack={leave} />;
  return <AddressStep last={sent ?? FIRST_TRY} onCodeSent={awaitCode} />;
}

export function SignInScreen({ navigation, onDone = navigation.goBack }) {
  const { t } = useTranslation('accounts');
  return (
    <Screen title={t('signIn.screen')} width="narrow">
      <Steps onDone={onDone} />
    </Screen>
  );
}
