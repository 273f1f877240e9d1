import { useTranslation } from 'react-i18next';
import { ContactForm } from '../../../components/accounts/ContactForm';
import {
  Card,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Section,
  toast,
} from '../../../components/kit';
import { useMe } from '../../../services/account';
import { useSmsOffered } from '../../../services/signIn';
import { DeleteAccount } from './DeleteAccount';
import { PasswordRow } from './PasswordRow';
import { PhoneRow } from './PhoneRow';

export function ProfileScreen() {
  const { t } = useTranslation('accounts');
  const me = useMe();
  const isSmsOffered = useSmsOffered();
  return (
    <Screen title={t('profile.title')} width="narrow">
      <QueryState query={me}>
        {(user) => (
          <>
            <Section title={t('profile.contact')} hint={t('profile.contactHint')}>
              <Card>
                <ContactForm user={user} onSaved={() => toast(t('saved'))} />
              </Card>
            </Section>
            <Section title={t('profile.signingIn')}>
              <ListGroup>
                <ListRow icon="mail-outline" title={t('fields.email')} subtitle={user.email} />
                <PasswordRow user={user} />
                {isSmsOffered && user.phone !== '' && <PhoneRow user={user} />}
              </ListGroup>
            </Section>
            <DeleteAccount />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
