import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactForm } from '../../../components/accounts/ContactForm';
import { Card, ListGroup, QueryState, Screen, Section, toast } from '../../../components/kit';
import { useMe } from '../../../services/account';
import { useSmsOffered } from '../../../services/signIn';
import { DeleteAccount } from './DeleteAccount';
import { EmailRow } from './EmailRow';
import { PasswordRow } from './PasswordRow';
import { PhoneRow, PhoneSheet } from './PhoneRow';

export function ProfileScreen() {
  const { t } = useTranslation('accounts');
  const me = useMe();
  const isSmsOffered = useSmsOffered();
  const [isConfirming, setConfirming] = useState(false);
  const onSaved = ({ pendingPhone }) => (pendingPhone ? setConfirming(true) : toast(t('saved')));
  return (
    <Screen title={t('profile.title')} width="narrow">
      <QueryState query={me}>
        {(user) => (
          <>
            <Section title={t('profile.contact')} hint={t('profile.contactHint')}>
              <Card>
                <ContactForm user={user} onSaved={onSaved} />
              </Card>
            </Section>
            <Section title={t('profile.signingIn')}>
              <ListGroup>
                <EmailRow user={user} />
                {user.email && <PasswordRow user={user} />}
                {isSmsOffered && user.phone !== '' && (
                  <PhoneRow user={user} onConfirm={() => setConfirming(true)} />
                )}
              </ListGroup>
            </Section>
            <DeleteAccount />
            <PhoneSheet user={user} visible={isConfirming} onClose={() => setConfirming(false)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
