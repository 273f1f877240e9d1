import { latestContacts } from '@lukluk/domain/quotes/requests';
import { useTranslation } from 'react-i18next';
import { useOpeningStatus } from '../catalog/hooks';
import { OpenBadge } from '../catalog/OpenBadge';
import { ShopContact } from '../catalog/ShopDetails';
import { WeekHours } from '../catalog/WeekHours';
import { Card, Footnote, makeStyles, Notice, Row, Section, Stack, Text } from '../kit';

function Hours({ shop }) {
  const { t } = useTranslation('storefront');
  const status = useOpeningStatus(shop);
  if (status.state === 'unset') return null;
  return (
    <Card gap="sm">
      <Row>
        <Text variant="strong" grow>
          {t('shop.hours')}
        </Text>
        <OpenBadge status={status} />
      </Row>
      <WeekHours shop={shop} />
    </Card>
  );
}

/** Nothing says that the shop still trades, so the shopper is sent nowhere. */
function ShopGone({ request: { reference, shop } }) {
  const { t } = useTranslation('quotes');
  return (
    <Section title={t('next.title')}>
      <Notice tone="warning" message={t('next.shopGone', { shop: shop.name, reference })} />
      <ShopContact shop={{ phone: shop.phone }} />
    </Section>
  );
}

/** What a shopper needs once they have accepted: payment and handover happen outside the app. */
export function NextSteps({ request }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const { reference, deliveryAddress, readyAt, handedOverAt, contacts } = request;
  const { shop } = latestContacts(request);
  if (handedOverAt || request.shopSuspended) return null;
  if (!contacts.shop) return <ShopGone request={request} />;
  return (
    <Section title={t('next.title')}>
      <Card>
        <Stack gap="none" align="center" style={styles.reference}>
          <Text variant="overline" color="brandText">
            {t('next.reference')}
          </Text>
          <Text variant="display" color="brandText" selectable>
            {reference}
          </Text>
        </Stack>
        <Text>
          {t(deliveryAddress ? 'next.delivery' : 'next.collection', {
            shop: shop.name,
            address: deliveryAddress,
            context: readyAt ? 'ready' : undefined,
          })}
        </Text>
        <Footnote>{t('next.payment')}</Footnote>
      </Card>
      <ShopContact shop={shop} />
      <Hours shop={shop} />
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  reference: { padding: space.md, backgroundColor: colors.brandSoft, borderRadius: radius.md },
}));
