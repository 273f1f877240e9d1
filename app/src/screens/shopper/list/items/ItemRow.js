import { dotted } from '@lukluk/domain/catalog/wording';
import { withQuantity } from '@lukluk/domain/lists/listEdits';
import { availabilityOf } from '@lukluk/domain/lists/stockists';
import { isOfSize } from '@lukluk/domain/matching/fits';
import { asSold } from '@lukluk/domain/names/unitPacks';
import { MAX_QUANTITY } from '@lukluk/domain/quotes/limits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import {
  Badge,
  makeStyles,
  Row,
  Stack,
  Stepper,
  Text,
  Touchable,
} from '../../../../components/kit';

const differsInSize = ({ differences }) => differences.some(isOfSize);

/** An item, and what the shops have of it. Memoised, so that an edit draws one row again and not all. */
export const ItemRow = memo(function ItemRow({
  item,
  found,
  shops,
  isLookingUp,
  error,
  onError,
  onChange,
  onOpen,
}) {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const nameOf = useNameOf();
  const { shopCount: count, fromVt, nearest } = found ? availabilityOf(item, found, shops) : {};

  function whatShopsHave() {
    if (!found) return isLookingUp ? t('row.looking') : '';
    if (nearest) return t('row.nearest', { count, product: nameOf(asSold(nearest)) });
    if (count === 0) return t('row.unlisted');
    return dotted(t('row.shops', { count }), fromVt !== null && t('row.from', { price: fromVt }));
  }

  return (
    <Row role="listitem" gap="md" style={styles.row}>
      <Stepper
        typedOnly
        label={t('quotes:cart.quantityOf', { item: nameOf(item) })}
        value={item.qty}
        max={MAX_QUANTITY}
        onChange={(qty) => onChange((list) => withQuantity(list, item.id, qty))}
        onError={(text) => onError(item.id, text)}
      />
      <Touchable
        accessibilityHint={t('row.hint')}
        onPress={() => onOpen(item.id)}
        style={styles.words}
      >
        <Stack gap="none" grow>
          <Text variant="strong">{nameOf(item)}</Text>
          <Text variant="small" color={error ? 'danger' : 'muted'}>
            {error ?? whatShopsHave()}
          </Text>
        </Stack>
        {nearest && Object.keys(item.picks).length === 0 && (
          <Badge tone="warning" label={t(differsInSize(nearest) ? 'row.checkSize' : 'row.check')} />
        )}
      </Touchable>
    </Row>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: { marginHorizontal: space.lg, borderBottomWidth: 1, borderColor: colors.line },
  words: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
}));
