import { formatPhone } from '@lukluk/domain/accounts/contact';
import { hasContact } from '@lukluk/domain/quotes/requests';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../../components/accounts/Hero';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
  Stack,
  Text,
} from '../../../components/kit';
import { useMe } from '../../../services/account';

export function GuestCard() {
  const { t } = useTranslation('accounts');
  return (
    <Hero>
      <Stack align="flex-start">
        <Stack gap="xs">
          <Text variant="heading" color="onBrand">
            {t('account.guestTitle')}
          </Text>
          <Text color="onBrand">{t('account.guestMessage')}</Text>
        </Stack>
        <Button variant="secondary" label={t('signIn.email.title')} to={{ screen: 'SignIn' }} />
      </Stack>
    </Hero>
  );
}

export function UserCard() {
  const { t } = useTranslation('accounts');
  return (
    <QueryState query={useMe()} skeleton={<SkeletonList count={1} />}>
      {(user) => (
        <ListGroup>
          <ListRow
            leading={<IconTile name="person" tone="brand" size={52} />}
            title={hasContact(user) ? user.name : t('account.addDetails')}
            subtitle={user.email ?? formatPhone(user.phone)}
            accessibilityHint={t('account.editProfile')}
            to={{ screen: 'Profile' }}
          />
        </ListGroup>
      )}
    </QueryState>
  );
}
