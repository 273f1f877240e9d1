import { dotted, priceText } from '@lukluk/domain/catalog/wording';
import { priceUnderDeal } from '@lukluk/domain/deals/prices';
import { formatVatu } from '@lukluk/domain/money/format';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { StockBadge } from '../../../components/catalog/StockBadge';
import { AmountField, useFormField } from '../../../components/form';
import { Badge, makeStyles, Row, Stack, Text } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';

/** An `offeredProduct` with its entered price, and what the deal makes of that. */
export function DealProduct({ product, isChosen }) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const nameOf = useNameOf();
  const language = useLanguage();
  const dealPriceVt = priceUnderDeal(product.priceVt, product.deals[0]);
  return (
    <Row gap="md" grow>
      <ProductPicture product={product} size="thumb" style={styles.picture} />
      <Stack gap="xxs" grow>
        <Text variant="label" numberOfLines={2}>
          {nameOf(product)}
        </Text>
        <Row wrap gap="xs">
          <Text variant="small" color="muted">
            {dotted(product.sku, priceText(language, product.priceVt))}
          </Text>
          {isChosen && dealPriceVt < product.priceVt && (
            <Text variant="label" color="dealText">{`→ ${formatVatu(dealPriceVt)}`}</Text>
          )}
          {!product.listed && <Badge tone="warning" label={t('products.hidden')} />}
          {product.stock === 0 && <StockBadge stock={0} />}
        </Row>
      </Stack>
    </Row>
  );
}

/** Drawn only while the deal sets a price for each product. */
export function SetPriceField({ product }) {
  const { t } = useTranslation('planner');
  const nameOf = useNameOf();
  const { value: discount } = useFormField('discount');
  if (discount !== 'prices' || product.priceVt === null) return null;
  const [{ setPriceVt }] = product.deals;
  return (
    <AmountField
      name={`prices.${product.id}`}
      label={t('products.priceOf', { name: nameOf(product) })}
      hideLabel
      placeholder={t('products.price')}
      suffix={t(addsVat(product.shop) ? 'products.vatuPlusVat' : 'products.vatu')}
      hint={
        setPriceVt !== null && setPriceVt >= product.priceVt ? t('products.notLower') : undefined
      }
    />
  );
}

const useStyles = makeStyles(({ radius }) => ({
  picture: { width: 48, height: 48, borderRadius: radius.sm },
}));
