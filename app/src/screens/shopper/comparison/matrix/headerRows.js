import { canAccept } from '@lukluk/domain/comparisons/offers';
import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import {
  Badge,
  Footnote,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../components/kit';
import { OfferBadges } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { useMix } from '../mix/MixContext';
import { GridRow, useIsRoomy } from './grid';

const HEADER_ROLES = { row: 'row', label: 'columnheader', cell: 'columnheader' };

function OfferTotal({ offer, showsTotal }) {
  return (
    <>
      {showsTotal && offer.totalVt !== null && (
        <Text variant="strong">{formatVatu(offer.totalVt)}</Text>
      )}
      <OfferBadges offer={offer} />
    </>
  );
}

function OrderTotal({ offer }) {
  const { t } = useTranslation('comparisons');
  const order = useMix().view.orders.find(({ requestId }) => requestId === offer.requestId);
  if (!canAccept(offer)) return <OfferBadges offer={offer} />;
  return (
    <>
      {order && <Text variant="strong">{formatVatu(order.totalVt)}</Text>}
      {!offer.quotation.allowsPart && <Footnote>{t('changed.wholeOnly')}</Footnote>}
      {order ? (
        <Badge tone="brand" label={t('quotes:items.count', { count: order.lines.length })} />
      ) : (
        <Badge label={t('mix.noOrder')} />
      )}
    </>
  );
}

export function ShopsRow({ filter, showsTotals, tintedIds }) {
  const styles = useStyles();
  const { open } = useShownComparison();
  const { isMixing } = useMix();
  const isRoomy = useIsRoomy();
  return (
    <GridRow label={filter} roles={{}} tintedIds={tintedIds} style={styles.top}>
      {(offer) => (
        <Touchable
          style={styles.shop}
          onPress={() => open('offer', { requestId: offer.requestId })}
        >
          <Row align={isRoomy ? 'center' : 'flex-start'}>
            {isRoomy && <ShopLogo shop={offer.shop} size={32} />}
            <Text variant={isRoomy ? 'subheading' : 'label'} numberOfLines={isRoomy ? 2 : 3} grow>
              {offer.heading}
            </Text>
          </Row>
          <Stack gap="xs" style={(showsTotals || isMixing) && styles.figures}>
            {isMixing ? (
              <OrderTotal offer={offer} />
            ) : (
              <OfferTotal offer={offer} showsTotal={showsTotals} />
            )}
          </Stack>
        </Touchable>
      )}
    </GridRow>
  );
}

/** A sticky header must stand outside the table, so screen readers get this one inside it. */
export function SpokenShopsRow() {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  return (
    <GridRow label={<Text>{t('items.title')}</Text>} roles={HEADER_ROLES} style={styles.unseen}>
      {({ heading }) => <Text>{heading}</Text>}
    </GridRow>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  shop: { flexGrow: 1, gap: space.xs },
  // Keeps the totals level, however many lines each name takes.
  figures: { marginTop: 'auto' },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
}));
