import { canAccept } from '@lukluk/domain/comparisons/offers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Footnote,
  Icon,
  makeStyles,
  Row,
  Section,
  Stack,
  Text,
} from '../../../../components/kit';
import { Marks } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { Amount, OwnName, Remarks, UnitPrice } from '../lineParts';
import { ItemName, useShopsAskedFor } from '../rowParts';

function ShopPrice({ offer, cell, underAmount, style, children }) {
  const styles = useStyles();
  const isMuted = !canAccept(offer);
  return (
    <Row align="flex-start" style={style}>
      <Stack gap="xxs" grow>
        <Marks marks={cell.marks}>
          <Text
            variant="label"
            color={isMuted ? 'muted' : 'ink'}
            numberOfLines={2}
            style={styles.shop}
          >
            {offer.heading}
          </Text>
        </Marks>
        {children}
      </Stack>
      <Stack gap="none" align="flex-end">
        <Amount cell={cell} isMuted={isMuted} />
        {underAmount}
      </Stack>
    </Row>
  );
}

export const ItemCard = memo(function ItemCard({ row }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { offers, viewOfRow, open } = useShownComparison();
  const shopsAskedFor = useShopsAskedFor();
  const view = viewOfRow(row);
  const answers = view.cells
    .map((cell, column) => ({ cell, offer: offers[column] }))
    .filter(({ cell, offer }) => (row.dropped ? cell.isCounted : offer.quotation));
  return (
    <Card
      gap="sm"
      accessibilityHint={t('rows.hint')}
      onPress={() => open('row', { lineId: row.id })}
    >
      <Row>
        <ItemName row={row} grow />
        <Icon name="ellipsis-horizontal" size={18} color="muted" />
      </Row>
      {row.dropped && <Footnote>{t('marks.dropped')}</Footnote>}
      {!row.dropped && answers.length === 0 && row.lineIds.length < offers.length && (
        <Footnote>{t('rows.askedOf', { shops: shopsAskedFor(row) })}</Footnote>
      )}
      {answers.map(({ cell, offer }) => (
        <ShopPrice
          key={offer.requestId}
          offer={offer}
          cell={cell}
          underAmount={<UnitPrice cell={cell} />}
          style={styles.answer}
        >
          <OwnName row={view} cell={cell} />
          <Remarks remarks={cell.remarks} />
        </ShopPrice>
      ))}
    </Card>
  );
});

export function SameGoodsCard() {
  const { offers, view } = useShownComparison();
  const sameGoods = view.footRows.find(({ kind }) => kind === 'sameGoods');
  if (!sameGoods) return null;
  return (
    <Section title={sameGoods.label} hint={sameGoods.hint} gap="sm">
      <Card gap="sm">
        {offers.map(
          (offer, column) =>
            canAccept(offer) && (
              <ShopPrice key={offer.requestId} offer={offer} cell={sameGoods.cells[column]} />
            ),
        )}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  shop: { flexShrink: 1 },
  answer: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
