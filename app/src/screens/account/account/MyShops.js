import { useTranslation } from 'react-i18next';
import { BusinessRow } from '../../../components/businesses/BusinessRow';
import { Badge, ListGroup, ListRow } from '../../../components/kit';
import { useBusinesses } from '../../../services/businesses';
import { useInvitations } from '../../../services/members';

const SHOPS_SHOWN = 3;

function SwitcherRow({ hasShops, invitationCount: count }) {
  const { t } = useTranslation('accounts');
  return (
    <ListRow
      icon="storefront-outline"
      title={t('account.businesses')}
      subtitle={!hasShops && !count && t('account.sell')}
      trailing={count > 0 && <Badge tone="brand" label={t('account.invitations', { count })} />}
      to={{ screen: 'Businesses' }}
    />
  );
}

export function SellPrompt() {
  return (
    <ListGroup>
      <SwitcherRow />
    </ListGroup>
  );
}

/** Shortcuts to the user's first shops. The switcher lists them all, and says if they fail to load. */
export function MyShops() {
  const businesses = useBusinesses();
  const invitations = useInvitations();
  const shown = businesses.data?.slice(0, SHOPS_SHOWN) ?? [];
  return (
    <ListGroup>
      <SwitcherRow hasShops={shown.length > 0} invitationCount={invitations.data?.length} />
      {shown.map((business) => (
        <BusinessRow key={business.id} business={business} logoSize={36} />
      ))}
    </ListGroup>
  );
}
