import { useTranslation } from 'react-i18next';
import { BusinessMenu } from '../../../components/businesses/BusinessMenu';
import { Badge, Screen } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useRefreshOnFocus } from '../../../services/queries';

const MENUS = [
  ['Categories', 'Import', 'Translate'],
  ['Appearance', 'ShareShop', 'Shop'],
  ['Delivery', 'Staff', 'Settings'],
  ['Businesses', 'Home'],
];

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
    </Screen>
  );
}
