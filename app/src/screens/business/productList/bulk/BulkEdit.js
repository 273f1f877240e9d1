import { DealSheet } from './DealSheet';
import { EditSheet } from './EditSheet';
import { GroupSheet } from './GroupSheet';
import { MoveSheet } from './MoveSheet';
import { PricesSheet } from './PricesSheet';

const SHEETS_THAT_ASK = {
  prices: PricesSheet,
  move: MoveSheet,
  group: GroupSheet,
  deal: DealSheet,
};

/** The sheet of one `kind` of edit. It takes `business`, `selection`, `onDone(change)` and `onClose`. */
export function BulkEdit(props) {
  const Sheet = SHEETS_THAT_ASK[props.kind];
  return Sheet ? <Sheet {...props} /> : <EditSheet edit={{ kind: props.kind }} {...props} />;
}
