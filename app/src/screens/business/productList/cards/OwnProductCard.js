import { dotted } from '@lukluk/domain/catalog/wording';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import {
  Badge,
  Card,
  Footnote,
  makeStyles,
  Row,
  Stack,
  Text,
  TickBox,
  Touchable,
} from '../../../../components/kit';
import { toProductEditor } from '../CatalogLinks';
import { Marks, priceRange, shownName, Thumbnail, VisibleSwitch } from '../rowParts';

export const OwnProductCard = memo(function OwnProductCard({
  rowKey,
  kind,
  product,
  business,
  tick,
  isOpen,
  isSelecting,
  onTick,
  onOpen,
  onEdit,
}) {
  const { t } = useTranslation('productList');
  const styles = useStyles();
  const isGroup = kind === 'group';
  const name = useNameOf()(isGroup ? product.group : product);
  const { stock, sku } = isGroup ? product.variants : product;
  const facts = dotted(
    sku,
    stock > 0 && t('inventory:products.inStock', { stock }),
    stock === null && t('blank.stock'),
  );
  const price = priceRange(product);

  const ticking = { role: 'checkbox', 'aria-checked': tick, onPress: () => onTick(rowKey) };
  const opening = isGroup
    ? { 'aria-expanded': isOpen, onPress: () => onOpen(rowKey) }
    : { to: toProductEditor(business.id, product.id) };

  return (
    <Card flush highlighted={Boolean(tick)} style={[styles.card, styles[kind]]}>
      <Touchable {...(isSelecting ? ticking : opening)} style={styles.face}>
        {isSelecting && <TickBox isTicked={tick} />}
        <Thumbnail product={product} size={kind === 'variant' ? 40 : 56} />
        <Stack gap="xxs" grow>
          <Text variant="label" numberOfLines={4}>
            {shownName(kind, name, product)}
          </Text>
          {facts ? <Footnote numberOfLines={2}>{facts}</Footnote> : null}
          <Row wrap style={styles.priceLine}>
            <Text variant="strong">{price ? t('inVatu', { price }) : t('blank.priceVt')}</Text>
            {isGroup && (
              <Badge
                icon={isOpen ? 'chevron-up' : 'chevron-down'}
                label={t('variants', { count: product.variants.ids.length })}
              />
            )}
            {stock === 0 && <Badge tone="warning" label={t('inventory:products.outOfStock')} />}
            <Marks product={product} business={business} />
          </Row>
        </Stack>
      </Touchable>
      {!isSelecting && <VisibleSwitch product={product} name={name} onEdit={onEdit} />}
    </Card>
  );
});

const useStyles = makeStyles(({ radius, space }) => ({
  card: { flexDirection: 'row', paddingRight: space.md },
  variant: { marginLeft: space.lg },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    outlineOffset: -4,
  },
  priceLine: { rowGap: space.xxs },
}));
