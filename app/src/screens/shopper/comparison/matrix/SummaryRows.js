import { canAccept } from '@lukluk/domain/comparisons/offers';
import { useTranslation } from 'react-i18next';
import { Footnote, makeStyles, Row, Text } from '../../../../components/kit';
import { OfferButton } from '../actions';
import { Marks, Validity } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { Amount } from '../lineParts';
import { useMix } from '../mix/MixContext';
import { OfferRemarks } from '../offerParts';
import { GridRow, useIsRoomy } from './grid';

function FootRow({ row: { kind, label, hint, cells }, ...grid }) {
  const totalVariant = useIsRoomy() ? 'title' : 'strong';
  const isTotal = kind === 'total';
  const heading = (
    <>
      <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
      {hint ? <Footnote>{hint}</Footnote> : null}
    </>
  );
  function figure(offer, column) {
    const { amountVt = null, marks = [], text } = cells[column] ?? {};
    return (
      <>
        <Marks marks={marks}>
          <Amount
            cell={{ amountVt }}
            isMuted={!canAccept(offer)}
            variant={isTotal ? totalVariant : 'body'}
          />
        </Marks>
        {text ? <Footnote>{text}</Footnote> : null}
      </>
    );
  }
  return (
    <GridRow label={heading} {...grid}>
      {figure}
    </GridRow>
  );
}

function RemarksRow() {
  const { t } = useTranslation('comparisons');
  const { columns } = useShownComparison().view;
  if (columns.every(({ remarks, message }) => !message && remarks.length === 0)) return null;
  return (
    <GridRow label={<Text>{t('foot.remarks')}</Text>}>
      {(offer) => <OfferRemarks offer={offer} numberOfLines={5} />}
    </GridRow>
  );
}

/** The table's last row: each offer's last day, with any `action(offer)` under it. */
function ValidityRow({ action, tintedIds }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  return (
    <GridRow
      label={<Text>{t('foot.validUntil')}</Text>}
      tintedIds={tintedIds}
      style={styles.bottom}
    >
      {(offer) => (
        <>
          <Row style={[styles.validity, action && styles.aboveAction]}>
            {offer.totalVt !== null && <Validity wording="cell" offer={offer} />}
          </Row>
          {action?.(offer)}
        </>
      )}
    </GridRow>
  );
}

/** What each whole offer comes to. */
export function OfferSummary() {
  const { view, columnOf } = useShownComparison();
  const isRoomy = useIsRoomy();
  const button = (offer) => (
    <OfferButton
      brief
      offer={offer}
      small={!isRoomy}
      variant={columnOf(offer).isBest ? 'primary' : 'secondary'}
    />
  );
  return (
    <>
      {view.footRows.map(
        (row) => row.kind !== 'validUntil' && <FootRow key={row.kind} row={row} />,
      )}
      <RemarksRow />
      <ValidityRow action={button} />
    </>
  );
}

/** What each shop's order comes to, where the list is bought from several. */
export function MixSummary({ tintedIds }) {
  const { t } = useTranslation('comparisons');
  const { offers, view } = useShownComparison();
  const extras = view.footRows.find(({ kind }) => kind === 'extras');
  const { orders } = useMix().view;
  const byColumn = offers.map((offer) =>
    orders.find(({ requestId }) => requestId === offer.requestId),
  );
  const charges = (kind) =>
    byColumn.map((order) => order?.charges.find((each) => each.kind === kind));
  const cellsByKind = {
    extras: byColumn.map((order, column) => order && extras?.cells[column]),
    delivery: charges('delivery'),
    rounding: charges('rounding'),
    total: byColumn.map((order) => order && { amountVt: order.totalVt }),
  };
  return (
    <>
      {Object.entries(cellsByKind).map(
        ([kind, cells]) =>
          cells.some(Boolean) && (
            <FootRow
              key={kind}
              row={{ kind, label: t(`foot.${kind}`), cells }}
              tintedIds={tintedIds}
            />
          ),
      )}
      <ValidityRow tintedIds={tintedIds} />
    </>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  bottom: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  validity: { flexGrow: 1, alignItems: 'flex-start' },
  aboveAction: { paddingBottom: space.md },
}));
