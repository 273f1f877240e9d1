import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { memo } from 'react';
import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { makeStyles, Row, Stack, Text } from '../kit';
import { DealTag } from './DealTag';
import { useItemPrice } from './hooks';
import { PRODUCT_LINE } from './measures';
import { Price } from './Price';
import { ProductNotes } from './ProductNotes';
import { ProductPicture } from './ProductPicture';
import { ProductTile } from './ProductTile';
import { StockBadge } from './StockBadge';

const Aside = ({ children, ...props }) =>
  children ? (
    <Text variant="small" color="muted" numberOfLines={2} {...props}>
      {children}
    </Text>
  ) : null;

function NarrowCells({ name, label, price, unit, shopName, pricePlace }) {
  const styles = useStyles();
  const priced = { price, unit, isFrom: label.isFromPrice, variant: 'strong' };
  return (
    <Row grow>
      <Stack gap="none" grow>
        {name}
        {shopName && <Aside>{label.detail}</Aside>}
        <Aside>{shopName}</Aside>
        <Row wrap gap="none" style={styles.notes}>
          <DealTag price={price} style={styles.badge} />
          {shopName ? (
            <StockBadge stock={label.stock} price={price} style={styles.badge} />
          ) : (
            <ProductNotes label={label} price={price} />
          )}
        </Row>
        {pricePlace === 'under' && <Price {...priced} />}
      </Stack>
      {pricePlace !== 'under' && (
        <Price {...priced} align="right" isCramped={pricePlace === 'cramped'} />
      )}
    </Row>
  );
}

function TableCells({ name, label, price, unit, shopName }) {
  const styles = useStyles();
  return (
    <Row gap="md" grow>
      <View style={styles.nameColumn}>{name}</View>
      <View style={styles.column}>
        <Aside>{label.detail}</Aside>
      </View>
      <Aside style={styles.column}>{shopName}</Aside>
      <StockBadge stock={label.stock} price={price} style={styles.stockColumn} />
      <Row style={styles.priceColumn}>
        <DealTag price={price} />
        <Price
          price={price}
          unit={unit}
          isFrom={label.isFromPrice}
          variant="strong"
          align="right"
          style={styles.toEnd}
        />
      </Row>
    </Row>
  );
}

/** A product in a compact list. Lines that follow each other join into one card. */
export const ProductLine = memo(function ProductLine(props) {
  const { product, label, size, namesShop, isFirst, isLast } = props;
  const styles = useStyles();
  const price = useItemPrice(product);
  const Cells = size.pricePlace === 'column' ? TableCells : NarrowCells;
  return (
    <ProductTile
      product={product}
      style={[styles.line, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
      actionStyle={styles.action}
    >
      {price.deal && <View style={styles.dealEdge} />}
      {photoOf(product) && (
        <ProductPicture
          product={product}
          size="thumb"
          isSoldOut={label.stock === 0}
          style={styles.picture}
        />
      )}
      <Cells
        name={
          <Text variant="label" numberOfLines={size.nameLines}>
            {label.name}
          </Text>
        }
        label={label}
        price={price}
        unit={product.unit}
        shopName={namesShop && product.shop.name}
        pricePlace={size.pricePlace}
      />
    </ProductTile>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: PRODUCT_LINE.indent,
    paddingRight: PRODUCT_LINE.frame - PRODUCT_LINE.indent,
    outlineOffset: -3,
  },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dealEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.deal,
  },
  picture: { width: PRODUCT_LINE.picture, height: PRODUCT_LINE.picture, borderRadius: radius.sm },
  notes: { columnGap: 6 },
  badge: { marginTop: space.xxs },
  nameColumn: { flex: 1 },
  column: { width: PRODUCT_LINE.column },
  stockColumn: { width: 140 },
  priceColumn: { minWidth: 216, paddingRight: space.sm },
  toEnd: { flexGrow: 1 },
  action: { top: '50%', right: 10, marginTop: -TOUCH_SIZE / 2 },
}));
