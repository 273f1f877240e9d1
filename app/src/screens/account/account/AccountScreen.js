import { useTranslation } from 'react-i18next';
import { Badge, Button, confirm, ListGroup, ListRow, Screen } from '../../../components/kit';
import { useUnreadQuotes } from '../../../services/unreadQuotes';
import { useSignOut } from '../../../services/signIn';
import { useSignedIn } from '../../../stores/session';
import { OperatorLink, PrivacyLink } from './AboutLinks';
import { GuestCard, UserCard } from './IdentityCards';
import { MyShops, SellPrompt } from './MyShops';
import { Preferences } from './Preferences';

function ShoppingLinks() {
  const { t } = useTranslation('accounts');
  const count = useUnreadQuotes();
  return (
    <ListGroup>
      <ListRow
        icon="receipt-outline"
        title={t('account.myQuotes')}
        trailing={count > 0 && <Badge tone="brand" label={t('account.unread', { count })} />}
        to={{ screen: 'MyQuotes' }}
      />
      <ListRow
        icon="eye-outline"
        title={t('account.recentlyViewed')}
        to={{ screen: 'RecentlyViewed' }}
      />
    </ListGroup>
  );
}

function SignOutButton() {
  const { t } = useTranslation('accounts');
  const signOut = useSignOut();

  async function askThenSignOut() {
    const isSure = await confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isSure) signOut.mutate();
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('account.signOut')}
      busy={signOut.isPending}
      onPress={askThenSignOut}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation('accounts');
  const isSignedIn = useSignedIn();
  return (
    <Screen title={t('account.title')}>
      {isSignedIn ? <UserCard /> : <GuestCard />}
      <ShoppingLinks />
      {isSignedIn ? <MyShops /> : <SellPrompt />}
      {isSignedIn && <OperatorLink />}
      <Preferences />
      <PrivacyLink />
      {isSignedIn && <SignOutButton />}
    </Screen>
  );
}
