import { formatPhone } from '@lukluk/domain/accounts/contact';
import { dotted } from '@lukluk/domain/catalog/wording';
import * as endpoints from '@lukluk/domain/operator/endpoints';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '../../components/accounts/fields';
import { useNameOf } from '../../components/catalog/hooks';
import { ShopLogo } from '../../components/catalog/ShopLogo';
import { Badge, Button, Card, Icon, Row, Stack, Text } from '../../components/kit';
import { ActButton } from './ActButton';
import { Detail, personText, ShopBadges, ShopChips, toShopFile, useDateText } from './parts';
import { Pictures } from './Pictures';

function ProductActs({ product, isWithheld }) {
  const { t } = useTranslation('operator');
  const { id: productId, hidden } = product;
  return (
    <>
      <ActButton
        kind={hidden ? 'showProduct' : 'hideProduct'}
        variant={hidden ? 'secondary' : 'danger'}
        name={useNameOf()(product)}
        endpoint={endpoints.decideOnProduct}
        params={{ productId }}
        body={{ hidden: !hidden }}
      />
      {!hidden && !isWithheld && (
        <Button
          small
          variant="ghost"
          label={t('view')}
          to={{ screen: 'Product', params: { productId } }}
        />
      )}
    </>
  );
}

function Heading({ text, badge }) {
  return (
    <Row>
      <Text variant="strong" grow>
        {text}
      </Text>
      {badge && <Badge tone="danger" label={badge} />}
    </Row>
  );
}

export function ProductCard({ item: product, isWithheld }) {
  const { t } = useTranslation('operator');
  return (
    <Card gap="sm">
      <Heading text={useNameOf()(product)} badge={product.hidden && t('states.hidden')} />
      <Row wrap>
        <Pictures urls={product.imageUrls} />
        <ProductActs product={product} isWithheld={isWithheld} />
      </Row>
    </Card>
  );
}

/** For a shop that shoppers cannot see, whose products have no page to open. */
export const WithheldProductCard = (props) => <ProductCard {...props} isWithheld />;

export function ReportCard({ item: report }) {
  const { t } = useTranslation('operator');
  const { shop, product, reporter } = report;
  const name = report.productName ?? shop.name;
  return (
    <Card gap="sm">
      <Heading text={name} badge={product?.hidden && t('states.hidden')} />
      <Badge tone="warning" label={t(`report.reasons.${report.reason}`)} />
      {report.text ? <Text selectable>{report.text}</Text> : null}
      <Detail>{dotted(useDateText()(report.createdAt), reporter && personText(reporter))}</Detail>
      {product && <Pictures urls={product.imageUrls} />}
      <ShopChips shops={[shop]} />
      <Row wrap>
        <ActButton
          kind="closeReport"
          name={name}
          endpoint={endpoints.closeReport}
          params={{ reportId: report.id }}
        />
        {product && <ProductActs product={product} />}
      </Row>
    </Card>
  );
}

export function ShopCard({ item: shop }) {
  return (
    <Card to={toShopFile(shop.id)}>
      <Row gap="md">
        <ShopLogo shop={shop} size={44} />
        <Stack gap="xxs" grow>
          <Text variant="strong">{shop.name}</Text>
          <Detail selectable={false}>
            {dotted(shop.town, ...shop.owners.map(({ email }) => email))}
          </Detail>
          <ShopBadges shop={shop} />
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

export function UserCard({ item: user }) {
  const { t } = useTranslation('operator');
  const { email, phone, suspended } = user;
  const name = user.name || email || phone;
  return (
    <Card gap="sm">
      <Stack gap="xxs">
        <Heading text={name} badge={suspended && t('userSuspended')} />
        <Detail>{personText({ email, phone })}</Detail>
        <Detail>{t('since', { date: useDateText()(user.createdAt) })}</Detail>
      </Stack>
      {!email && !user.phoneConfirmed && <Badge tone="warning" label={t('noWayIn')} />}
      <ShopChips shops={user.shops} />
      <Row wrap>
        <ActButton
          kind={suspended ? 'reinstateUser' : 'suspendUser'}
          variant={suspended ? 'secondary' : 'danger'}
          name={name}
          endpoint={endpoints.decideOnUser}
          params={{ userId: user.id }}
          body={{ suspended: !suspended }}
        />
        <ActButton
          kind="restoreAccount"
          name={name}
          endpoint={endpoints.restoreAccount}
          params={{ userId: user.id }}
          body={{ phone: formatPhone(phone) }}
        >
          <PhoneField autoComplete="off" />
        </ActButton>
      </Row>
    </Card>
  );
}

export function ActCard({ item: act }) {
  const { t } = useTranslation('operator');
  const { kind, subject, shopId, reason } = act;
  return (
    <Card gap="sm">
      <Stack gap="xxs">
        <Heading text={dotted(t(`acts.${kind}.done`), !kind.endsWith('Picture') && subject)} />
        {reason ? <Text selectable>{reason}</Text> : null}
        <Detail>{dotted(useDateText()(act.createdAt), act.operatorEmail)}</Detail>
      </Stack>
      {shopId && <ShopChips shops={[{ id: shopId, name: act.shopName }]} />}
      {kind === 'hidePicture' && (
        <Row>
          <ActButton
            kind="allowPicture"
            endpoint={endpoints.decideOnPicture}
            body={{ url: subject, hidden: false }}
          />
        </Row>
      )}
    </Card>
  );
}
