import { useShownComparison } from '../ComparisonContext';
import { AcceptSheet } from './AcceptSheet';
import { MenuSheet, RenameSheet } from './MenuSheet';
import { MoveSheet } from './MoveSheet';
import { NeededBySheet } from './NeededBySheet';
import { OfferSheet } from './OfferSheet';
import { PairAllSheet, PairSheet } from './PairSheet';
import { RowSheet } from './RowSheet';

const SHEETS = {
  accept: AcceptSheet,
  menu: MenuSheet,
  move: MoveSheet,
  neededBy: NeededBySheet,
  offer: OfferSheet,
  pair: PairSheet,
  pairAll: PairAllSheet,
  rename: RenameSheet,
  row: RowSheet,
};

/** The sheet that `open(name, { requestId } or { lineId })` asked for, while its subject exists. */
export function OpenSheet({ name, requestId, lineId, ...props }) {
  const { offerOf, rowOf } = useShownComparison();
  const Shown = SHEETS[name];
  const [offer, row] = [offerOf(requestId), rowOf(lineId)];
  if ((requestId && !offer) || (lineId && !row)) return null;
  return <Shown offer={offer} row={row} {...props} />;
}
