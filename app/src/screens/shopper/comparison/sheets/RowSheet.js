import { canPair } from '@lukluk/domain/comparisons/suggestions';
import { qtyAndName } from '@lukluk/domain/comparisons/view/cellView';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Checkbox,
  ErrorNotice,
  Footnote,
  OfflineReason,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../../components/kit';
import { Marks } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { Remarks } from '../lineParts';
import { RefuseButton, useRowEditor } from './rowEditing';

function LineCard({ row, cell, editor }) {
  const { t } = useTranslation('comparisons');
  const { offerOf, viewOfRow } = useShownComparison();
  const { heading } = offerOf(cell.requestId);
  const shown = viewOfRow(row).cells[row.cells.indexOf(cell)];
  const { apply, disabled } = editor;
  const { id: lineId, qty } = cell.line;
  const otherQuantities = [row.wantedQty, ...row.cells.flatMap(({ line }) => line?.qty ?? [])];
  return (
    <Card gap="sm">
      <Row>
        <Stack gap="xxs" grow>
          <Footnote>{heading}</Footnote>
          <Text variant="label">{qtyAndName(shown)}</Text>
          <Marks marks={shown.marks} />
          <Remarks remarks={shown.remarks} />
        </Stack>
        {row.lineIds.length > 1 && (
          <Button
            small
            variant="secondary"
            label={t('row.unpair')}
            aria-label={`${t('row.unpair')}: ${heading}`}
            disabled={disabled}
            onPress={() => apply([{ type: 'unpair', lineId }])}
          />
        )}
      </Row>
      {(cell.otherPack || otherQuantities.some((other) => other !== qty)) && (
        <Checkbox
          label={t('row.sameAmount')}
          value={row.sameAmountLineIds.includes(lineId)}
          disabled={disabled}
          onChange={(sameAmount) => apply([{ type: 'setSameAmount', lineId, sameAmount }])}
        />
      )}
      <RefuseButton cell={cell} editor={editor} />
    </Card>
  );
}

/** Each shop's line in one row, and the ways to rearrange it. */
export function RowSheet({ row, onClose }) {
  const { t } = useTranslation('comparisons');
  const { rows, viewOfRow, open } = useShownComparison();
  const editor = useRowEditor();
  const { id: lineId, dropped } = row;

  const footer = (
    <>
      <ErrorNotice error={editor.error} />
      <OfflineReason />
      {rows.some((other) => canPair(row, other)) && (
        <Button
          variant="soft"
          icon="link"
          label={t('row.pair')}
          onPress={() => open('pair', { lineId })}
        />
      )}
      <Button
        variant="secondary"
        label={t(dropped ? 'row.restore' : 'row.drop')}
        disabled={editor.disabled}
        onPress={() => editor.apply([{ type: 'setDropped', lineId, dropped: !dropped }], onClose)}
      />
      <Footnote align="center">{t('row.dropHint')}</Footnote>
    </>
  );
  return (
    <Sheet title={qtyAndName(viewOfRow(row))} footer={footer} onClose={onClose}>
      <Stack gap="sm">
        {row.cells.map(
          (cell) =>
            cell.line && <LineCard key={cell.requestId} row={row} cell={cell} editor={editor} />,
        )}
      </Stack>
    </Sheet>
  );
}
