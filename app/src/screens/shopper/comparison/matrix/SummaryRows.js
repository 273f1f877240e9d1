import { isOpen } from '@lukluk/domain/comparisons/offers';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { Badge, makeStyles, Row, Text } from '../../../../components/kit';
import { OfferButton } from '../actions';
import { Validity } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { OfferRemarks } from '../offerParts';
import { useSameGoodsText } from '../rowParts';
import { useOfferWords } from '../useOfferWords';
import { GridRow, useIsRoomy } from './grid';

const Footnote = (props) => <Text variant="small" color="muted" {...props} />;

const hasRemarks = ({ quotation, surpluses, unwantedCount, pricesLowered, pricesRaised }) =>
  quotation?.message || surpluses.length + unwantedCount + pricesLowered + pricesRaised > 0;

function Delivery({ offer }) {
  const { t } = useTranslation('quotes');
  const { deliveryMethod, deliveryVt } = offer;
  return (
    <>
      {deliveryVt !== null && (
        <Text>{deliveryVt ? formatVatu(deliveryVt) : t('delivery.free')}</Text>
      )}
      <Footnote>{t(`delivery.${deliveryMethod}`)}</Footnote>
    </>
  );
}

function Total({ offer }) {
  const { vat } = useOfferWords(offer);
  const variant = useIsRoomy() ? 'title' : 'strong';
  if (offer.totalVt === null) return null;
  return (
    <>
      <Text variant={variant} level={0} color={isOpen(offer) ? 'ink' : 'muted'}>
        {formatVatu(offer.totalVt)}
      </Text>
      <Footnote>{vat()}</Footnote>
    </>
  );
}

function SameGoodsRow() {
  const { t } = useTranslation('comparisons');
  const { sameGoods } = useShownComparison();
  const goods = useSameGoodsText();
  if (!goods) return null;
  const label = (
    <>
      <Text>{t('sameGoods.title')}</Text>
      <Footnote>{goods}</Footnote>
    </>
  );
  return (
    <GridRow label={label}>
      {({ requestId, sameGoodsVt }) => (
        <Row wrap gap="xs">
          {sameGoodsVt !== null && <Text variant="strong">{formatVatu(sameGoodsVt)}</Text>}
          {sameGoods.lowestRequestIds.includes(requestId) && (
            <Badge tone="success" label={t('cell.lowest')} />
          )}
        </Row>
      )}
    </GridRow>
  );
}

export function SummaryRows() {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { offers, isBest } = useShownComparison();
  const isRoomy = useIsRoomy();
  return (
    <>
      <GridRow label={<Text>{t('matrix.delivery')}</Text>}>
        {(offer) => <Delivery offer={offer} />}
      </GridRow>
      <GridRow label={<Text variant="strong">{t('matrix.total')}</Text>}>
        {(offer) => <Total offer={offer} />}
      </GridRow>
      <SameGoodsRow />
      {offers.some(hasRemarks) && (
        <GridRow label={<Text>{t('matrix.remarks')}</Text>}>
          {(offer) => <OfferRemarks offer={offer} numberOfLines={5} />}
        </GridRow>
      )}
      <GridRow label={<Text>{t('matrix.validUntil')}</Text>} style={styles.bottom}>
        {(offer) => (
          <>
            <Row style={styles.validity}>
              {offer.quotation && <Validity wording="cell" offer={offer} />}
            </Row>
            <OfferButton
              brief
              offer={offer}
              small={!isRoomy}
              variant={isBest(offer) ? 'primary' : 'secondary'}
            />
          </>
        )}
      </GridRow>
    </>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  bottom: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  validity: { flexGrow: 1, alignItems: 'flex-start', paddingBottom: space.md },
}));
