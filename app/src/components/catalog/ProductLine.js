import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { memo } from 'react';
import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Footnote, makeStyles, Row, Stack, Text } from '../kit';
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
    <Footnote numberOfLines={2} {...props}>
      {children}
    </Footnote>
  ) : null;

function NarrowCells({ name, amount, label, price, shopName, pricePlace }) {
  const styles = useStyles();
  return (
    <>
      <Stack gap="none" grow>
        {name}
        {shopName && (
          <View style={styles.notes}>
            <Aside style={styles.note}>{label.detail}</Aside>
            <Aside color="brandText" numberOfLines={1} style={styles.note}>
              {shopName}
            </Aside>
          </View>
        )}
        <View style={styles.notes}>
          {shopName ? (
            <StockBadge stock={label.stock} price={price} style={styles.badge} />
          ) : (
            <ProductNotes label={label} price={price} />
          )}
          <DealTag price={price} style={styles.badge} />
          {pricePlace === 'under' && amount}
        </View>
      </Stack>
      {pricePlace === 'beside' && amount}
    </>
  );
}

function TableCells({ name, amount, label, price, shopName }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.nameColumn}>
        {name}
        <Aside numberOfLines={1}>{label.detail}</Aside>
      </View>
      <Aside color="brandText" style={styles.shopColumn}>
        {shopName}
      </Aside>
      <StockBadge stock={label.stock} price={price} style={styles.stockColumn} />
      <Row style={styles.priceColumn}>
        <DealTag price={price} />
        {amount}
      </Row>
    </>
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
      width={size.width}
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
        amount={
          <Price
            price={price}
            unit={product.unit}
            isFrom={label.isFromPrice}
            variant="strong"
            rest={size.pricePlace === 'under' ? 'before' : 'under'}
          />
        }
        label={label}
        price={price}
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
    gap: PRODUCT_LINE.gap,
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
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: PRODUCT_LINE.gap,
  },
  note: { maxWidth: '100%' },
  badge: { marginTop: space.xxs },
  nameColumn: { flex: 1 },
  shopColumn: { width: PRODUCT_LINE.columns.shop },
  stockColumn: { width: PRODUCT_LINE.columns.stock },
  priceColumn: { minWidth: PRODUCT_LINE.columns.price, paddingRight: space.sm },
  action: { top: '50%', right: 10, marginTop: -TOUCH_SIZE / 2 },
}));
