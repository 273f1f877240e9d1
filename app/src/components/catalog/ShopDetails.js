import { formatPhone } from '@lukluk/domain/accounts/contact';
import { offeredDelivery } from '@lukluk/domain/businesses/delivery';
import { formatVatu } from '@lukluk/domain/money/format';
import { withVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, Text } from '../kit';
import { ReportButton } from './ReportButton';
import { useContacts } from './useContacts';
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

export function ShopContact({ shop }) {
  const { address, town, phone } = shop;
  const contacts = useContacts(shop);
  if (!address && !town && contacts.length === 0) return null;
  return (
    <ListGroup>
      {address || town ? (
        <ListRow icon="location-outline" title={address || town} subtitle={address && town} />
      ) : null}
      {contacts.map(({ way, icon, label, link }) => (
        <ListRow
          key={way}
          icon={icon}
          {...(way === 'call' ? { title: formatPhone(phone), subtitle: label } : { title: label })}
          {...link}
        />
      ))}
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
      <ReportButton shop={shop} />
    </>
  );
}
