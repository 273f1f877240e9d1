import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../../../theme/tokens';

export const ROW_HEIGHT = 52;

export const HEAD_HEIGHT = TOUCH_SIZE + 1;

/** A table that is narrower leaves out the category, for the names' sake. */
export const WIDTH_FOR_CATEGORY = 1050;

export const Cell = ({ column, ...props }) => (
  <View role="cell" style={[styles.cell, styles[column]]} {...props} />
);

const atEnd = (width) => ({ width, justifyContent: 'flex-end' });

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minWidth: 0 },
  tick: { width: TOUCH_SIZE + space.sm, justifyContent: 'center' },
  name: { flex: 9, marginRight: space.md },
  sku: { flex: 2.7, marginRight: space.md },
  category: { flex: 3.6 },
  price: atEnd(164),
  stock: atEnd(116),
  visible: { ...atEnd(96), paddingRight: space.lg },
});
