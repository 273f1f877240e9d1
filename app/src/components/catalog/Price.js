import { formatVatu } from '@lukluk/domain/money/format';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../kit';

/**
 * The payable price, any regular price struck out, and the entered price of a shop that adds VAT.
 * `price` is what `priceAt` gives. With `inline`, all three share a line where they fit.
 */
export function Price({ price, shop, variant = 'price', inline }) {
  const { t } = useTranslation('storefront');
  if (price.payableVt === null) {
    return (
      <Text variant={variant === 'display' ? 'heading' : 'label'} color="muted">
        {t('onRequest')}
      </Text>
    );
  }
  const isReduced = price.dealPriceVt !== null;
  return (
    <View style={styles.prices}>
      <Text variant={variant} color={isReduced ? 'dealText' : 'ink'}>
        {formatVatu(price.payableVt)}
      </Text>
      {isReduced && (
        <Text
          role="img"
          aria-label={t('regularPrice', { price: price.regularPayableVt })}
          variant="small"
          color="muted"
          style={styles.struck}
        >
          {formatVatu(price.regularPayableVt)}
        </Text>
      )}
      {addsVat(shop) && (
        <Text variant="small" color="muted" style={!inline && styles.ownLine}>
          {t('plusVat', { price: price.unitPriceVt })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  struck: { textDecorationLine: 'line-through' },
  ownLine: { width: '100%' },
});
