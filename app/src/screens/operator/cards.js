import { formatPhone } from '@lukluk/domain/accounts/contact';
import { dotted } from '@lukluk/domain/catalog/wording';
import * as endpoints from '@lukluk/domain/operator/endpoints';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '../../components/accounts/fields';
import { useNameOf } from '../../components/catalog/hooks';
import { Badge, Card, Divider, Row, Stack, Text, Touchable } from '../../components/kit';
import { ActButton } from './ActButton';
import { Detail, personText, ShopChips, ShopLink, useDateText, ViewLink } from './parts';
import { Pictures } from './Pictures';

function HideProduct({ product }) {
  const { id: productId, hidden } = product;
  return (
    <ActButton
      kind={hidden ? 'showProduct' : 'hideProduct'}
      variant={hidden ? 'secondary' : 'danger'}
      name={useNameOf()(product)}
      endpoint={endpoints.decideOnProduct}
      params={{ productId }}
      body={{ hidden: !hidden }}
    />
  );
}

function Heading({ text, badge, to }) {
  return (
    <Row>
      <Text variant="strong" grow>
        {text}
      </Text>
      {badge && <Badge tone="danger" label={badge} />}
      {to && <ViewLink to={to} />}
    </Row>
  );
}

function ProductHeading({ text, product }) {
  const { t } = useTranslation('operator');
  const page = product?.listed && { screen: 'Product', params: { productId: product.id } };
  return <Heading text={text} badge={product?.hidden && t('states.hidden')} to={page} />;
}

export function ProductCard({ item: product }) {
  return (
    <Card gap="sm">
      <ProductHeading text={useNameOf()(product)} product={product} />
      <Row wrap>
        <Pictures urls={product.imageUrls} />
        <HideProduct product={product} />
      </Row>
    </Card>
  );
}

export function ReportCard({ item: report }) {
  const { t } = useTranslation('operator');
  const { shop, product, productName, reporter } = report;
  return (
    <Card gap="sm">
      <ShopLink shop={shop} surface={Touchable} />
      <Divider />
      {productName && <ProductHeading text={productName} product={product} />}
      <Badge tone="warning" label={t(`report.reasons.${report.reason}`)} />
      {report.text ? <Text selectable>{report.text}</Text> : null}
      <Detail>{dotted(useDateText()(report.createdAt), reporter && personText(reporter))}</Detail>
      {product && <Pictures urls={product.imageUrls} />}
      <Row wrap>
        <ActButton
          kind="closeReport"
          name={productName ?? shop.name}
          endpoint={endpoints.closeReport}
          params={{ reportId: report.id }}
        />
        {product && <HideProduct product={product} />}
      </Row>
    </Card>
  );
}

export const ShopCard = ({ item }) => <ShopLink shop={item} />;

const nameOfUser = ({ name, email, phone }) => name || email || phone;

export function SuspendUser({ user }) {
  const { id: userId, suspended } = user;
  return (
    <ActButton
      kind={suspended ? 'reinstateUser' : 'suspendUser'}
      variant={suspended ? 'secondary' : 'danger'}
      name={nameOfUser(user)}
      endpoint={endpoints.decideOnUser}
      params={{ userId }}
      body={{ suspended: !suspended }}
    />
  );
}

export function UserCard({ item: user }) {
  const { t } = useTranslation('operator');
  const { email, phone, suspended } = user;
  const name = nameOfUser(user);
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
        <SuspendUser user={user} />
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
