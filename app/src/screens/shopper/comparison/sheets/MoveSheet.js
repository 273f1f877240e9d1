import { mixAfter, optionsFor } from '@lukluk/domain/comparisons/moves';
import { qtyAndName } from '@lukluk/domain/comparisons/view/cellView';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Footnote,
  RadioMark,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../../components/kit';
import { Marks } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { Amount, OwnName, Remarks } from '../lineParts';
import { useMix } from '../mix/MixContext';
import { RefuseButton, useRowEditor } from './rowEditing';

/** What a move would do to the total, which counts a delivery gained or lost. */
function Effect({ offer, lineId }) {
  const { t } = useTranslation('comparisons');
  const { purchase, moves } = useMix();
  const moved = mixAfter(useShownComparison(), [...moves, lineId]);
  const changeVt = moved.totalVt - purchase.totalVt;
  const lostCount = purchase.rowsInFull - moved.rowsInFull;
  const alongCount = [...moved.lineIds].filter((id) => !purchase.lineIds.has(id)).length - 1;
  const isNewShop = !purchase.parts.some(({ requestId }) => requestId === offer.requestId);
  const remarks = [
    isNewShop && offer.deliveryVt > 0 && t('move.addsFee', { feeVt: offer.deliveryVt }),
    alongCount > 0 && t('move.along', { count: alongCount }),
    lostCount > 0 && t('move.loses', { count: lostCount }),
  ];
  const direction = ['lower', 'same', 'higher'][Math.sign(changeVt) + 1];
  return (
    <>
      <Text variant="label" color={changeVt > 0 || lostCount > 0 ? 'warning' : 'success'}>
        {t(`move.${direction}`, { amount: Math.abs(changeVt) })}
      </Text>
      <Remarks remarks={remarks.filter(Boolean)} />
    </>
  );
}

function ShopOption({ row, cell, onChosen }) {
  const { offerOf, viewOfRow } = useShownComparison();
  const { purchase, move } = useMix();
  const [offer, view, lineId] = [offerOf(cell.requestId), viewOfRow(row), cell.line.id];
  const shown = view.cells[row.cells.indexOf(cell)];
  const isTaken = purchase.lineIds.has(lineId);

  function choose() {
    if (!isTaken) move(lineId);
    onChosen();
  }
  return (
    <Card role="radio" aria-checked={isTaken} highlighted={isTaken} onPress={choose}>
      <Row align="flex-start">
        <RadioMark isChosen={isTaken} />
        <Stack gap="xxs" grow>
          <Row align="flex-start">
            <Text variant="strong" grow>
              {offer.heading}
            </Text>
            <Amount cell={shown} />
          </Row>
          <OwnName row={view} cell={shown} />
          <Marks marks={shown.marks} />
          <Remarks remarks={shown.remarks} />
          {!isTaken && <Effect offer={offer} lineId={lineId} />}
        </Stack>
      </Row>
    </Card>
  );
}

/** The shops that supply one row in full, to buy it from another. */
export function MoveSheet({ row, onClose }) {
  const { t } = useTranslation('comparisons');
  const { offers, viewOfRow, open } = useShownComparison();
  const { purchase } = useMix();
  const editor = useRowEditor();
  if (!purchase) return null;

  const options = optionsFor(row, offers).sort((a, b) => a.costVt - b.costVt);
  const taken = options.find(({ line }) => purchase.lineIds.has(line.id));
  const footer = (
    <>
      <ErrorNotice error={editor.error} />
      {taken && <RefuseButton cell={taken} editor={editor} onDone={onClose} />}
      <Button
        variant="ghost"
        label={t('menu.title')}
        onPress={() => open('row', { lineId: row.id })}
      />
    </>
  );
  return (
    <Sheet title={qtyAndName(viewOfRow(row))} footer={footer} onClose={onClose}>
      <Stack role="radiogroup" aria-label={t('move.from')} gap="sm">
        {options.map((cell) => (
          <ShopOption key={cell.requestId} row={row} cell={cell} onChosen={onClose} />
        ))}
      </Stack>
      {options.length < 2 && (
        <Footnote>{t(row.dropped ? 'row.dropHint' : 'move.nowhere')}</Footnote>
      )}
    </Sheet>
  );
}
