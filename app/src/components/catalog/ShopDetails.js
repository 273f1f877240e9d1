import { formatPhone } from '@lukluk/domain/accounts/contact';
import { offeredDelivery } from '@lukluk/domain/businesses/delivery';
import { dotted, nextChangeText } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { withVat } from '@lukluk/domain/money/vat';
import { replyTimeText } from '@lukluk/domain/quotes/waiting';
import { shopPath } from '@lukluk/domain/sharing/links';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Section, Text, useShareLink } from '../kit';
import { OpenBadge } from './OpenBadge';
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

/** All about a shop, for which its header has no room. */
export function ShopDetails({ shop, status }) {
  const { t, i18n } = useTranslation('storefront');
  const share = useShareLink();
  const about = dotted(shop.tagline, replyTimeText(i18n.language, shop));
  return (
    <>
      {about ? <Text color="muted">{about}</Text> : null}
      <Section
        title={t('shop.hours')}
        hint={nextChangeText(i18n.language, status)}
        action={status.state !== 'unset' && <OpenBadge status={status} />}
        gap="xs"
      >
        <WeekHours shop={shop} />
      </Section>
      <ShopContact shop={shop} />
      <DeliveryMethods shop={shop} />
      <Button
        variant="soft"
        icon="share-social-outline"
        label={t('common:actions.share')}
        onPress={() => share({ title: shop.name, path: shopPath(shop) })}
      />
      <ReportButton shop={shop} />
    </>
  );
}
