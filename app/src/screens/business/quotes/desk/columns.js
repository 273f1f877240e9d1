import { StyleSheet } from 'react-native';

export const HEAD_HEIGHT = 32;

const figure = (width) => ({ width, alignItems: 'flex-end' });

/** The reply table's row, and each of its columns. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  available: { width: 44, marginRight: -8 },
  asked: { flex: 7 },
  offered: { flex: 8 },
  stock: figure(52),
  qty: figure(64),
  unitPriceVt: figure(96),
  readyInDays: figure(66),
  amount: figure(84),
  more: { width: 44, marginLeft: -6 },
});
