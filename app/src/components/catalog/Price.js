import { unitText } from '@lukluk/domain/catalog/sellingUnits';
import { multiBuyText } from '@lukluk/domain/deals/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../kit';

const Note = (props) => <Text variant="small" color="muted" {...props} />;

/** Under a multi-buy. "Each" would contradict a `unit` such as "per kg". */
function PriceOfOne({ payableVt, unit }) {
  const { t } = useTranslation('deals');
  return (
    <Note>
      {unit ? t('multiBuy.offer', { qty: 1, priceVt: payableVt }) : t('each', { price: payableVt })}
    </Note>
  );
}

/**
 * The payable price or the multi-buy, and any regular price struck out. `price` is what `priceAt`
 * gives. Where it `isCramped`, "from" takes a line of its own.
 */
export function Price({
  price,
  unit,
  isFrom,
  isCramped,
  variant = 'price',
  align,
  style,
  children,
}) {
  const { t, i18n } = useTranslation('storefront');
  const { multiBuy } = price;
  const isReduced = price.dealPriceVt !== null;
  return (
    <View style={[align === 'right' ? styles.piled : styles.prices, style]}>
      {price.payableVt === null ? (
        <Note variant={variant === 'display' ? 'price' : 'small'}>{t('onRequest')}</Note>
      ) : (
        <Text variant={variant} color={isReduced || multiBuy ? 'dealText' : 'ink'} align={align}>
          {isFrom && <Note style={styles.from}>{t('fromPrice') + (isCramped ? '\n' : ' ')}</Note>}
          {multiBuy ? multiBuyText(i18n.language, multiBuy) : formatVatu(price.payableVt)}
        </Text>
      )}
      {isReduced && (
        <Note
          role="img"
          aria-label={t('regularPrice', { price: price.regularPayableVt })}
          style={styles.struck}
        >
          {formatVatu(price.regularPayableVt)}
        </Note>
      )}
      {multiBuy && <PriceOfOne payableVt={price.payableVt} unit={unit} />}
      {children}
    </View>
  );
}

/** The price of one, with the product's unit and the entered price of a shop that adds VAT. */
export function FullPrice({ product, price, variant }) {
  const { t, i18n } = useTranslation('storefront');
  return (
    <Price price={{ ...price, multiBuy: null }} variant={variant}>
      {product.unit ? <Note>{unitText(i18n.language, product.unit)}</Note> : null}
      {addsVat(product.shop) && price.unitPriceVt !== null && (
        <Note style={styles.ownLine}>{t('plusVat', { price: price.unitPriceVt })}</Note>
      )}
    </Price>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  piled: { alignItems: 'flex-end' },
  from: { letterSpacing: 0 },
  struck: { textDecorationLine: 'line-through' },
  ownLine: { width: '100%' },
});
