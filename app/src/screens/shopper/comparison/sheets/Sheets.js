import { useImperativeHandle, useState } from 'react';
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

/**
 * Shows the sheet that its ref's `open(name, { requestId } or { lineId })` asks for, while its subject
 * exists. It alone knows which is open, so that opening one draws none of the comparison again.
 */
export function Sheets({ ref }) {
  const { offerOf, rowOf } = useShownComparison();
  const [{ Shown, requestId, lineId, ...props }, setOpen] = useState({});
  useImperativeHandle(ref, () => ({
    open: (name, subject) => setOpen({ Shown: SHEETS[name], ...subject }),
  }));

  const [offer, row] = [offerOf(requestId), rowOf(lineId)];
  if (!Shown || (requestId && !offer) || (lineId && !row)) return null;
  return <Shown offer={offer} row={row} {...props} onClose={() => setOpen({})} />;
}
