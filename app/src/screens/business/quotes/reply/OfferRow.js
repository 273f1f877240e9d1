import { dotted } from '@lukluk/domain/catalog/wording';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { Differences } from '../../../../components/catalog/Differences';
import { Icon, makeStyles, Stack, Text, Touchable } from '../../../../components/kit';
import { useLineName } from '../../../../components/quotes/hooks';

function ProductOffer({ offer: { product, unitPriceVt } }) {
  const { t } = useTranslation('desk');
  const { sku, stock } = product;
  const details = dotted(sku, stock !== null && t('line.inStock', { count: stock }));
  return (
    <>
      <Stack gap="none" grow>
        <Text variant="label">{useLineName()(product)}</Text>
        {details ? (
          <Text variant="small" color={stock === 0 ? 'warning' : 'muted'}>
            {details}
          </Text>
        ) : null}
        {product.differences && <Differences match={product} />}
      </Stack>
      <Text variant="label" color={unitPriceVt === null ? 'muted' : 'ink'}>
        {unitPriceVt === null ? t('search.noPrice') : formatVatu(unitPriceVt)}
      </Text>
    </>
  );
}

/** A product or a typed name, which one press puts on a line. */
export function OfferRow({ offer, isHighlighted, ...props }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, isHighlighted && styles.highlighted]} {...props}>
      <Icon name={offer.product ? 'add-circle-outline' : 'create-outline'} color="brandText" />
      {offer.product ? (
        <ProductOffer offer={offer} />
      ) : (
        <Text variant="label" grow>
          {t('search.typed', { name: offer.name })}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  highlighted: { backgroundColor: colors.brandSoft },
}));
