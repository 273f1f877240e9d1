import { isOpen } from '@lukluk/domain/comparisons/offers';
import { formatVatu } from '@lukluk/domain/money/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, makeStyles, Row, Section, Text } from '../../../../components/kit';
import { CellBadges } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { ItemName, useSameGoodsText, useShopsAskedFor } from '../rowParts';

function ShopPrice({ offer, amountVt, children }) {
  const styles = useStyles();
  const color = isOpen(offer) ? 'ink' : 'muted';
  return (
    <Row style={styles.line}>
      <Text variant="small" color={color} numberOfLines={2} grow>
        {offer.shop.name}
      </Text>
      <Row wrap gap="xs" justify="flex-end" style={styles.badges}>
        {children}
      </Row>
      {amountVt !== null && (
        <Text variant="strong" color={color}>
          {formatVatu(amountVt)}
        </Text>
      )}
    </Row>
  );
}

export const ItemCard = memo(function ItemCard({ row }) {
  const { t } = useTranslation('comparisons');
  const { offers, open } = useShownComparison();
  const shopsAskedFor = useShopsAskedFor();
  const answers = row.cells
    .map((cell, column) => ({ cell, offer: offers[column] }))
    .filter(({ cell, offer }) => (row.dropped ? cell.suppliedQty > 0 : offer.quotation));
  return (
    <Card
      gap="xs"
      accessibilityHint={t('rows.hint')}
      onPress={() => open('row', { lineId: row.id })}
    >
      <Row>
        <ItemName row={row} grow />
        <Icon name="ellipsis-horizontal" size={18} color="muted" />
      </Row>
      {(row.dropped || answers.length === 0) && (
        <Text variant="small" color="muted">
          {row.dropped ? t('rows.dropped') : t('rows.askedOf', { shops: shopsAskedFor(row) })}
        </Text>
      )}
      {answers.map(({ cell, offer }) => (
        <ShopPrice key={cell.requestId} offer={offer} amountVt={cell.payableVt}>
          <CellBadges row={row} cell={cell} />
        </ShopPrice>
      ))}
    </Card>
  );
});

export function SameGoodsCard() {
  const { t } = useTranslation('comparisons');
  const { offers, sameGoods } = useShownComparison();
  const goods = useSameGoodsText();
  if (!goods) return null;
  return (
    <Section title={t('sameGoods.title')} hint={goods} gap="sm">
      <Card gap="xs">
        {offers.filter(isOpen).map((offer) => (
          <ShopPrice key={offer.requestId} offer={offer} amountVt={offer.sameGoodsVt}>
            {sameGoods.lowestRequestIds.includes(offer.requestId) && (
              <Badge tone="success" label={t('cell.lowest')} />
            )}
          </ShopPrice>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(() => ({
  line: { minHeight: 24 },
  badges: { maxWidth: '45%' },
}));
