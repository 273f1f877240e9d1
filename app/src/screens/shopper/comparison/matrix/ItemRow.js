import { isOpen } from '@lukluk/domain/comparisons/offers';
import { formatVatu } from '@lukluk/domain/money/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../../components/catalog/hooks';
import { Icon, makeStyles, Row, Stack, Text, Touchable } from '../../../../components/kit';
import { CellBadges } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { ItemName } from '../rowParts';
import { GridRow } from './grid';

export const ItemRow = memo(function ItemRow({ row }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const nameOf = useNameOf();
  const { open } = useShownComparison();

  const label = (
    <Touchable
      accessibilityHint={t('rows.hint')}
      style={styles.label}
      onPress={() => open('row', { lineId: row.id })}
    >
      <Stack gap="none" grow>
        <ItemName row={row} />
        {row.dropped && (
          <Text variant="small" color="muted">
            {t('rows.dropped')}
          </Text>
        )}
      </Stack>
      <Icon name="ellipsis-horizontal" size={18} color="muted" />
    </Touchable>
  );

  function answer(offer, column) {
    const cell = row.cells[column];
    const hasOwnName = cell.line && nameOf(cell.line) !== nameOf(row);
    return (
      <>
        <Row wrap gap="xs">
          {cell.payableVt !== null && (
            <Text variant="strong" color={isOpen(offer) ? 'ink' : 'muted'}>
              {formatVatu(cell.payableVt)}
            </Text>
          )}
          {offer.quotation ? <CellBadges row={row} cell={cell} /> : <Text color="muted">–</Text>}
        </Row>
        {hasOwnName && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {nameOf(cell.line)}
          </Text>
        )}
      </>
    );
  }

  return <GridRow label={label}>{answer}</GridRow>;
});

const useStyles = makeStyles(({ space }) => ({
  // It takes in its cell's padding, to be tall enough for a thumb.
  label: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.xs,
    marginVertical: -space.md,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
}));
