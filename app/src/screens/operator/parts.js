import { formatPhone } from '@lukluk/domain/accounts/contact';
import { dotted } from '@lukluk/domain/catalog/wording';
import { DEFAULT_TIMEZONE, formatShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../components/catalog/ShopLogo';
import { Badge, Button, Card, Chip, Footnote, Icon, Row, Stack, Text } from '../../components/kit';
import { useLanguage } from '../../stores/preferences';

export const personText = ({ name, email, phone }) => dotted(name, email, formatPhone(phone));

const toShopFile = (shopId) => ({ screen: 'OperatorShop', params: { shopId } });

export function useDateText() {
  const language = useLanguage();
  return (instant) => formatShopTime(inShopTime(instant, DEFAULT_TIMEZONE), 'date', language);
}

export const Detail = (props) => <Footnote selectable {...props} />;

/** To the page that shoppers see. */
export function ViewLink({ to }) {
  const { t } = useTranslation('operator');
  return <Button small variant="ghost" label={t('view')} to={to} />;
}

export function ShopChips({ shops }) {
  if (shops.length === 0) return null;
  return (
    <Row wrap>
      {shops.map(({ id, name }) => (
        <Chip key={id} icon="storefront-outline" label={name} to={toShopFile(id)} />
      ))}
    </Row>
  );
}

function ShopBadges({ shop }) {
  const { t } = useTranslation('operator');
  return (
    <Row wrap gap="xs">
      {shop.verified && <Badge tone="success" label={t('states.verified')} />}
      {shop.resembles && <Badge tone="warning" label={t('states.waiting')} />}
      {shop.suspended && <Badge tone="danger" label={t('states.suspended')} />}
      {shop.deletedAt && <Badge label={t('states.deleted')} />}
    </Row>
  );
}

/** Enough to tell a shop from one that copies it. */
export function ShopIdentity({ shop }) {
  const { t } = useTranslation('operator');
  const since = t('since', { date: useDateText()(shop.createdAt) });
  return (
    <Row gap="md" grow>
      <ShopLogo shop={shop} size={44} />
      <Stack gap="xxs" grow>
        <Text variant="strong">{shop.name}</Text>
        <Detail selectable={false}>{dotted(shop.town, formatPhone(shop.phone), since)}</Detail>
        <ShopBadges shop={shop} />
      </Stack>
    </Row>
  );
}

export function ShopLink({ shop, surface: Surface = Card }) {
  return (
    <Surface to={toShopFile(shop.id)}>
      <Row>
        <ShopIdentity shop={shop} />
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Surface>
  );
}
