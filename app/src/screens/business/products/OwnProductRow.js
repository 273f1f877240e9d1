import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { HiddenBadge, VisibilityToggle } from '../../../components/inventory/visibility';
import { Badge, Card, makeStyles, Row, Stack, Text, Touchable } from '../../../components/kit';
import { useUpdateProduct } from '../../../services/inventory';

export const OwnProductRow = memo(function OwnProductRow({ product }) {
  const { id: productId, businessId, sku, stock, priceVt } = product;
  const { t } = useTranslation('inventory');
  const styles = useStyles();
  const name = useNameOf()(product);
  const update = useUpdateProduct(businessId, productId);
  const facts = dotted(
    sku,
    stock > 0 && t('products.inStock', { stock }),
    stock === null && t('products.notCounted'),
  );
  return (
    <Card flush style={styles.card}>
      <Touchable
        to={{ screen: 'ProductEditor', params: { businessId, productId } }}
        style={styles.link}
      >
        <ProductPicture product={product} size="thumb" style={styles.picture} />
        <Stack gap="xxs" grow>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {facts ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {facts}
            </Text>
          ) : null}
          <Row wrap style={styles.priceLine}>
            <Text variant="strong">
              {priceVt === null ? t('products.onRequest') : formatVatu(priceVt)}
            </Text>
            {stock === 0 && <Badge tone="warning" label={t('products.outOfStock')} />}
            <HiddenBadge item={product} />
          </Row>
        </Stack>
      </Touchable>
      <VisibilityToggle item={product} name={name} update={update} />
    </Card>
  );
});

const useStyles = makeStyles(({ radius, space }) => ({
  card: { flexDirection: 'row', paddingRight: space.md },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    outlineOffset: -4,
  },
  picture: { width: 56, height: 56, borderRadius: radius.md },
  priceLine: { rowGap: space.xxs },
}));
