import { dealTagText, dotted, priceText } from '@lukluk/domain/catalog/wording';
import { priceAt } from '@lukluk/domain/deals/prices';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { StockBadge } from '../../../components/catalog/StockBadge';
import { Badge, Footnote, makeStyles, Row, Stack, Text } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { serverNow } from '../../../stores/serverClock';
import { dealOf } from './offeredProducts';

/** A product with its entered price and, once it is on the deal, what its `entry` takes off that. */
export function DealProduct({ product, shop, entry }) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const nameOf = useNameOf();
  const language = useLanguage();
  const price = priceAt({ ...product, deals: entry ? [dealOf(entry)] : [] }, shop, serverNow());
  return (
    <Row gap="md" grow>
      <ProductPicture product={{ ...product, shop }} size="thumb" style={styles.picture} />
      <Stack gap="xxs" grow>
        <Text variant="label" numberOfLines={2}>
          {nameOf(product)}
        </Text>
        <Row wrap gap="xs">
          <Footnote>{dotted(product.sku, priceText(language, product.priceVt))}</Footnote>
          {price.deal && (
            <Text variant="label" color="dealText">
              {entry.setsPrices
                ? dealTagText(language, price)
                : `→ ${formatVatu(price.unitPriceVt)}`}
            </Text>
          )}
          {!product.listed && <Badge tone="warning" label={t('products.hidden')} />}
          {product.stock === 0 && <StockBadge stock={0} />}
        </Row>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  picture: { width: 48, height: 48, borderRadius: radius.sm },
}));
