import { formatPhone } from '@lukluk/domain/accounts/contact';
import { offeredDelivery } from '@lukluk/domain/businesses/delivery';
import { formatVatu } from '@lukluk/domain/money/format';
import { withVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../platform/otherApps';
import { ListGroup, ListRow, Section, Text } from '../kit';
import { WeekHours } from './WeekHours';

export const DELIVERY_ICONS = {
  collection: 'storefront-outline',
  business_delivery: 'car-outline',
  subcontractor: 'boat-outline',
};

export function DeliveryMethods({ shop }) {
  const { t } = useTranslation('storefront');
  const offered = offeredDelivery(shop);
  if (offered.length === 0) return null;
  return (
    <Section title={t('shop.delivery')} gap="sm">
      <ListGroup>
        {offered.map(({ method, feeVt, note }) => (
          <ListRow
            key={method}
            icon={DELIVERY_ICONS[method]}
            title={t(`delivery.${method}`)}
            subtitle={note}
            trailing={
              <Text variant="label">
                {feeVt > 0 ? formatVatu(withVat(feeVt, shop)) : t('shop.free')}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ShopContact({ shop: { address, town, phone } }) {
  const { t } = useTranslation('storefront');
  if (!address && !town && !phone) return null;
  return (
    <ListGroup>
      {address || town ? (
        <ListRow icon="location-outline" title={address || town} subtitle={address && town} />
      ) : null}
      {phone ? (
        <ListRow
          icon="call-outline"
          title={formatPhone(phone)}
          subtitle={t('shop.callHint')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </ListGroup>
  );
}

export function ShopDetails({ shop }) {
  const { t } = useTranslation('storefront');
  return (
    <>
      <Section title={t('shop.hours')} gap="xs">
        <WeekHours shop={shop} />
      </Section>
      <ShopContact shop={shop} />
      <DeliveryMethods shop={shop} />
    </>
  );
}
