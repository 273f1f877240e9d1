import { useShownComparison } from '../ComparisonContext';
import { AcceptSheet } from './AcceptSheet';
import { MenuSheet, RenameSheet } from './MenuSheet';
import { OfferSheet } from './OfferSheet';
import { PairSheet, RowSheet } from './RowSheet';

const SHEETS = {
  accept: AcceptSheet,
  menu: MenuSheet,
  offer: OfferSheet,
  pair: PairSheet,
  rename: RenameSheet,
  row: RowSheet,
};

/** The sheet that `open(name, { requestId } or { lineId })` asked for, while its subject exists. */
export function OpenSheet({ name, requestId, lineId, onClose }) {
  const { offerOf, rowOf } = useShownComparison();
  const Shown = SHEETS[name];
  const [offer, row] = [offerOf(requestId), rowOf(lineId)];
  if ((requestId && !offer) || (lineId && !row)) return null;
  return <Shown offer={offer} row={row} onClose={onClose} />;
}
