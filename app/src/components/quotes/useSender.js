import { hasContact } from '@lukluk/domain/quotes/requests';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../services/account';
import { useSignedIn } from '../../stores/session';
import { ContactForm } from '../accounts/ContactForm';
import { Sheet, Text } from '../kit';

/**
 * A shop must know who is asking. `whenReady(send, onHeldUp)` asks for a missing name or phone in
 * `contactSheet`, which the caller draws, and then sends. A guest is led to sign in, and sends nothing.
 */
export function useSender() {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const isSignedIn = useSignedIn();
  const { data: me } = useMe();
  const [waiting, setWaiting] = useState(null);

  function whenReady(send, onHeldUp) {
    if (!isSignedIn) {
      onHeldUp?.();
      navigation.navigate('SignIn');
    } else if (me && !hasContact(me)) setWaiting({ send });
    else send();
  }

  function carryOn() {
    setWaiting(null);
    waiting.send();
  }

  const contactSheet = waiting && me && (
    <Sheet title={t('contact.title')} onClose={() => setWaiting(null)}>
      <Text color="muted">{t('contact.why')}</Text>
      <ContactForm user={me} submitLabel={t('contact.saveAndSend')} onSaved={carryOn} />
    </Sheet>
  );

  return { whenReady, contactSheet };
}
