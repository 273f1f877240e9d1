import { blocksSending, flagOf } from '@lukluk/domain/cart/review';
import { payableWhenAdded } from '@lukluk/domain/cart/terms';
import { lineAt } from '@lukluk/domain/deals/prices';
import { formatVatu } from '@lukluk/domain/money/format';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { addsVat } from '@lukluk/domain/money/vat';
import { MAX_QUANTITY } from '@lukluk/domain/quotes/limits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DealTag } from '../../../components/catalog/DealTag';
import { useNameOf, usePrice } from '../../../components/catalog/hooks';
import { FullPrice } from '../../../components/catalog/Price';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { StockBadge } from '../../../components/catalog/StockBadge';
import {
  Footnote,
  IconButton,
  makeStyles,
  Notice,
  Row,
  Stack,
  Stepper,
  Text,
  toast,
  Touchable,
} from '../../../components/kit';
import { removeCartLine, setCartLine } from '../../../stores/cart';
import { serverNow } from '../../../stores/serverClock';
import { MultiBuyNote } from './MultiBuyNote';

function Warnings({ line, price }) {
  const { t } = useTranslation('quotes');
  const { stock } = line.product;
  const flag = flagOf(line, serverNow());
  const prices = { before: payableWhenAdded(line), after: price.payableVt };
  if (blocksSending(flag)) return <Notice tone="danger" message={t(`cart.flags.${flag}`)} />;
  return (
    <>
      {flag && <Notice tone="warning" message={t(`cart.flags.${flag}`, prices)} />}
      {stock !== null && line.qty > stock && (
        <Notice tone="warning" message={t('cart.overStock', { stock })} />
      )}
    </>
  );
}

const ProductLink = memo(function ProductLink({ product }) {
  const { t } = useTranslation('deals');
  const styles = useStyles();
  const nameOf = useNameOf();
  const price = usePrice(product);
  return (
    <Touchable to={{ screen: 'Product', params: { productId: product.id } }} style={styles.product}>
      <ProductPicture product={product} size="thumb" style={styles.picture} />
      <Stack gap="xxs" grow>
        <Text variant="strong" numberOfLines={3}>
          {nameOf(product)}
        </Text>
        <FullPrice product={product} price={price} variant="label" />
        {(price.dealPriceVt !== null || !price.multiBuy) && <DealTag price={price} />}
        {price.whileStocksLast && <Footnote>{t('whileStocksLast')}</Footnote>}
        {product.stock === null && <StockBadge stock={null} />}
      </Stack>
    </Touchable>
  );
});

export const CartLine = memo(function CartLine({ line, isLocked, error, onError }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const { product, productId, qty } = line;
  const item = useNameOf()(product);
  const price = usePrice(product);

  function remove() {
    const undo = removeCartLine(line);
    toast(t('cart.removed', { item }), { action: { label: t('actions.undo'), onPress: undo } });
  }

  return (
    <Stack role="listitem" style={styles.line}>
      <Row align="flex-start" gap="none">
        <ProductLink product={product} />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('cart.remove', { item })}
          disabled={isLocked}
          onPress={remove}
          style={styles.remove}
        />
      </Row>
      <Row wrap justify="space-between">
        <Stepper
          label={t('cart.quantityOf', { item })}
          value={qty}
          max={MAX_QUANTITY}
          disabled={isLocked}
          onChange={(next) => setCartLine({ ...line, qty: next })}
          onError={(text) => onError(productId, text)}
        />
        {price.unitPriceVt !== null && (
          <Stack gap="none" align="flex-end">
            <Text variant="subheading">
              {error ? '–' : formatVatu(lineAmount(lineAt(product, qty, serverNow())))}
            </Text>
            {addsVat(product.shop) && <Footnote>{t('cart.beforeVat')}</Footnote>}
          </Stack>
        )}
      </Row>
      {error ? (
        <Notice tone="danger" message={error} />
      ) : (
        <MultiBuyNote line={line} item={item} isLocked={isLocked} />
      )}
      {!isLocked && !error && <Warnings line={line} price={price} />}
    </Stack>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  line: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.line },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 56, height: 56, alignSelf: 'flex-start', borderRadius: radius.md },
  remove: { marginRight: -space.sm },
}));
