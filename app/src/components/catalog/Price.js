import { unitText } from '@lukluk/domain/catalog/sellingUnits';
import { priceText } from '@lukluk/domain/catalog/wording';
import { multiBuyText } from '@lukluk/domain/deals/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../stores/preferences';
import { Footnote, Text } from '../kit';

/** Under a multi-buy. "Each" would contradict a `unit` such as "per kg". */
function PriceOfOne({ payableVt, unit }) {
  const { t } = useTranslation('deals');
  return (
    <Footnote>
      {unit ? t('multiBuy.offer', { qty: 1, priceVt: payableVt }) : t('each', { price: payableVt })}
    </Footnote>
  );
}

function From() {
  const { t } = useTranslation('storefront');
  return <Footnote style={styles.from}>{`${t('fromPrice')} `}</Footnote>;
}

function RegularPrice({ priceVt }) {
  const { t } = useTranslation('storefront');
  return (
    <Footnote role="img" aria-label={t('regularPrice', { price: priceVt })} style={styles.struck}>
      {formatVatu(priceVt)}
    </Footnote>
  );
}

/**
 * The payable price or the multi-buy, from `priceAt`. The rest, such as a regular price struck out,
 * stands 'after' it, or 'before' or 'under' it at the end of a line.
 */
export function Price({ price, unit, isFrom, variant = 'price', rest = 'after', style, children }) {
  const language = useLanguage();
  const { multiBuy } = price;
  const isReduced = price.dealPriceVt !== null;
  const lead = multiBuy ? multiBuyText(language, multiBuy) : priceText(language, price.payableVt);
  return (
    <View style={[styles[rest], style]}>
      {price.payableVt === null ? (
        <Footnote variant={variant === 'display' ? 'price' : 'small'}>{lead}</Footnote>
      ) : (
        <Text variant={variant} color={isReduced || multiBuy ? 'dealText' : 'ink'}>
          {isFrom && <From />}
          {lead}
        </Text>
      )}
      {isReduced && <RegularPrice priceVt={price.regularPayableVt} />}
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
      {product.unit ? <Footnote>{unitText(i18n.language, product.unit)}</Footnote> : null}
      {addsVat(product.shop) && price.unitPriceVt !== null && (
        <Footnote style={styles.ownLine}>{t('plusVat', { price: price.unitPriceVt })}</Footnote>
      )}
    </Price>
  );
}

const IN_A_ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 };

const styles = StyleSheet.create({
  after: IN_A_ROW,
  before: { ...IN_A_ROW, flexDirection: 'row-reverse', maxWidth: '100%', marginLeft: 'auto' },
  under: { alignItems: 'flex-end', marginLeft: 'auto' },
  from: { letterSpacing: 0 },
  struck: { textDecorationLine: 'line-through' },
  ownLine: { width: '100%' },
});
