import { View } from 'react-native';
import { makeStyles, useLayout } from '../../../../components/kit';
import { useShownComparison } from '../ComparisonContext';

const LABEL_WIDTH = 184;
const NARROWEST_COLUMN = 124;
const MOST_ROOMY_COLUMNS = 4;

/** Whether the window holds a column for each offer. A matrix never scrolls sideways. */
export function useMatrixFits(offerCount) {
  const { isWide, contentWidth } = useLayout('wide');
  return isWide && contentWidth >= LABEL_WIDTH + offerCount * NARROWEST_COLUMN;
}

export const useIsRoomy = () => useShownComparison().offers.length <= MOST_ROOMY_COLUMNS;

const TABLE_ROLES = { row: 'row', label: 'rowheader', cell: 'cell' };

/** `label`, then `children(offer, column)` for each offer. `tintedIds` are the best unless given. */
export function GridRow({ label, tintedIds, roles = TABLE_ROLES, style, children }) {
  const styles = useStyles();
  const { offers, bestRequestIds } = useShownComparison();
  const isTinted = ({ requestId }) => (tintedIds ?? bestRequestIds).includes(requestId);
  const cell = [styles.cell, useIsRoomy() && styles.roomy];
  return (
    <View role={roles.row} style={[styles.row, style]}>
      <View role={roles.label} style={[cell, styles.label]}>
        {label}
      </View>
      {offers.map((offer, column) => (
        <View
          key={offer.requestId}
          role={roles.cell}
          style={[cell, isTinted(offer) && styles.tinted]}
        >
          {children(offer, column)}
        </View>
      ))}
    </View>
  );
}

/** One cell across all the columns. */
export function WideRow({ children }) {
  const styles = useStyles();
  return (
    <View role="row" style={styles.row}>
      <View role="cell" style={[styles.cell, styles.wide]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  cell: { flex: 1, gap: space.xxs, paddingVertical: space.md, paddingHorizontal: space.sm },
  roomy: { paddingHorizontal: space.lg },
  label: { flex: 1.2, minWidth: LABEL_WIDTH, paddingLeft: space.lg },
  wide: { alignItems: 'center' },
  tinted: { backgroundColor: colors.brandSoft },
}));
