import { useTranslation } from 'react-i18next';
import { BlockedSender } from '../../../components/businesses/BlockedSender';
import { BusinessMenu } from '../../../components/businesses/BusinessMenu';
import { Badge, ListGroup, Screen, Section } from '../../../components/kit';
import { useBlockedSenders } from '../../../services/blocking';
import { useBusiness } from '../../../services/businesses';
import { useRefreshOnFocus } from '../../../services/queries';
import { LeaveShop } from './LeaveShop';

const MENUS = [
  ['Categories', 'Import', 'Translate'],
  ['Appearance', 'ShareShop', 'Shop'],
  ['Delivery', 'Staff', 'Settings'],
  ['Businesses', 'Home'],
];

function BlockedSenders({ business }) {
  const { t } = useTranslation('desk');
  const blocks = useBlockedSenders(business.id).data ?? [];
  if (blocks.length === 0) return null;
  return (
    <Section title={t('blocking.title')}>
      <ListGroup>
        {blocks.map((block) => (
          <BlockedSender key={block.id} business={business} block={block} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function MoreScreen({ route }) {
  const { t } = useTranslation('businesses');
  const { businessId } = route.params;
  const business = useBusiness(businessId);
  useRefreshOnFocus(business);
  return (
    <Screen
      title={t('menu.title')}
      actions={<Badge tone="info" label={t(`roles.${business.data.role}`)} />}
    >
      {MENUS.map((screens) => (
        <BusinessMenu key={screens[0]} business={business.data} screens={screens} />
      ))}
      <BlockedSenders business={business.data} />
      <LeaveShop business={business.data} />
    </Screen>
  );
}
