import { optionsFor } from '@lukluk/domain/comparisons/moves';
import { canAccept } from '@lukluk/domain/comparisons/offers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  Icon,
  makeStyles,
  RadioMark,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../components/kit';
import { Marks } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { Amount, OwnName, Remarks, UnitPrice } from '../lineParts';
import { ItemName } from '../rowParts';
import { GridRow } from './grid';

function Answer({ offer, row, cell, control }) {
  return (
    <>
      <Marks marks={cell.marks}>
        {cell.amountVt !== null && (
          <Row wrap gap="xs">
            {control}
            <Amount cell={cell} isMuted={!canAccept(offer)} />
          </Row>
        )}
      </Marks>
      {!offer.quotation && cell.marks.length === 0 && <Text color="muted">–</Text>}
      <OwnName row={row} cell={cell} />
      <UnitPrice cell={cell} />
      <Remarks remarks={cell.remarks} />
    </>
  );
}

/** With `onMove(lineId)`, the row is bought from `supplierId`, and pressing another cell moves it. */
export const ItemRow = memo(function ItemRow({ row, supplierId, onMove }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { offers, viewOfRow, open } = useShownComparison();
  const view = viewOfRow(row);
  const options = onMove ? optionsFor(row, offers) : [];

  const label = (
    <Touchable
      accessibilityHint={t('rows.hint')}
      style={[styles.filling, styles.label]}
      onPress={() => open('row', { lineId: row.id })}
    >
      <Stack gap="none" grow>
        <ItemName row={row} />
        {row.dropped && <Footnote>{t('marks.dropped')}</Footnote>}
      </Stack>
      <Icon name="ellipsis-horizontal" size={18} color="muted" />
    </Touchable>
  );

  function answer(offer, column) {
    const shown = { offer, row: view, cell: view.cells[column] };
    const cell = row.cells[column];
    if (!options.includes(cell)) return <Answer {...shown} />;
    const isTaken = offer.requestId === supplierId;
    const control = <RadioMark isChosen={isTaken} size={18} />;
    return (
      <Touchable
        role="radio"
        aria-checked={isTaken}
        style={styles.filling}
        onPress={() => isTaken || onMove(cell.line.id)}
      >
        <Answer {...shown} control={control} />
      </Touchable>
    );
  }

  return (
    <GridRow label={label} tintedIds={onMove && [supplierId]}>
      {answer}
    </GridRow>
  );
});

const useStyles = makeStyles(({ space }) => ({
  // It takes in its cell's padding, to be tall enough for a thumb.
  filling: {
    flexGrow: 1,
    gap: space.xxs,
    marginVertical: -space.md,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  label: { flexDirection: 'row', gap: space.xs },
}));
