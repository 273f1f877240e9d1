import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import { makeStyles, Row, Text, Touchable } from '../../../../components/kit';
import { OfferBadges } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { GridRow, useIsRoomy } from './grid';

const HEADER_ROLES = { row: 'row', label: 'columnheader', cell: 'columnheader' };

export function ShopsRow({ filter, showsTotals }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { open } = useShownComparison();
  const isRoomy = useIsRoomy();
  const corner = (
    <>
      <Text variant="small" color="muted">
        {t('rows.withVat')}
      </Text>
      {filter}
    </>
  );
  return (
    <GridRow label={corner} roles={{}} style={styles.top}>
      {(offer) => (
        <Touchable
          style={styles.shop}
          onPress={() => open('offer', { requestId: offer.requestId })}
        >
          <Row align={isRoomy ? 'center' : 'flex-start'} style={showsTotals && styles.name}>
            {isRoomy && <ShopLogo shop={offer.shop} size={32} />}
            <Text variant={isRoomy ? 'subheading' : 'label'} numberOfLines={2} grow>
              {offer.shop.name}
            </Text>
          </Row>
          {showsTotals && offer.totalVt !== null && (
            <Text variant="strong">{formatVatu(offer.totalVt)}</Text>
          )}
          <OfferBadges offer={offer} />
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
      {({ shop }) => <Text>{shop.name}</Text>}
    </GridRow>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  shop: { flexGrow: 1, gap: space.xs },
  // Keeps the totals level, however many lines each name takes.
  name: { flexGrow: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
}));
