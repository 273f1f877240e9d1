import { multiBuyText } from '@lukluk/domain/deals/wording';
import { inLanguage } from '@lukluk/domain/text/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DealTag } from '../../../components/catalog/DealTag';
import { useNameOf, usePrice } from '../../../components/catalog/hooks';
import { FullPrice } from '../../../components/catalog/Price';
import { StockBadge } from '../../../components/catalog/StockBadge';
import { Footnote, Icon, makeStyles, Row, Stack, Text, Touchable } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { TOUCH_SIZE } from '../../../theme/tokens';

const LONGEST_TITLE = 40;

function DealLink({ price: { deal, payableVt, regularPayableVt, multiBuy } }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const saving = regularPayableVt - payableVt;
  const otherwise = multiBuy
    ? t('deals:multiBuy.buy', { qty: multiBuy.qty, saving: multiBuy.savingVt })
    : t('product.inDeal');
  return (
    <Touchable to={{ screen: 'Deal', params: { dealId: deal.id } }} style={styles.deal}>
      <Icon name="pricetag" size={16} color="dealText" />
      <Row wrap grow gap="none" justify="space-between" style={styles.dealWords}>
        <Text variant="strong" color="dealText" style={styles.saving}>
          {saving > 0 ? t('product.saving', { saving }) : otherwise}
        </Text>
        <Text variant="small" color="dealText">
          {t('product.seeDeal')}
        </Text>
      </Row>
      <Icon name="chevron-forward" size={16} color="dealText" />
    </Touchable>
  );
}

/** `children`, the pickers of a variant, come before what only some variants have. */
export function ProductSummary({ product, children }) {
  const { t } = useTranslation('storefront');
  const name = useNameOf()(product);
  const language = useLanguage();
  const price = usePrice(product);
  return (
    <Stack gap="sm">
      <Text variant={name.length > LONGEST_TITLE ? 'heading' : 'title'} level={1} selectable>
        {name}
      </Text>
      <FullPrice product={product} price={price} variant="display" />
      {price.multiBuy && (
        <Text variant="title" level={0} color="dealText">
          {multiBuyText(language, price.multiBuy)}
        </Text>
      )}
      <Row wrap>
        <DealTag price={price} />
        <StockBadge stock={product.stock} price={price} />
        {product.sku ? (
          <Footnote selectable>{t('product.sku', { sku: product.sku })}</Footnote>
        ) : null}
      </Row>
      {children}
      {price.deal && <DealLink price={price} />}
    </Stack>
  );
}

/** A variant opens before its description has come. Until then the last one's stays. */
export function Description({ product }) {
  const [described, setDescribed] = useState(product);
  if (product !== described && 'descEn' in product) setDescribed(product);
  const description = inLanguage(useLanguage(), described.descEn, described.descFr);
  return description ? <Text selectable>{description}</Text> : null;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  deal: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.dealSoft,
    borderRadius: radius.md,
  },
  dealWords: { columnGap: space.sm, paddingVertical: space.sm },
  saving: { maxWidth: '100%' },
}));
