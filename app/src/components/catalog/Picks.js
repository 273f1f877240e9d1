import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Section, SideScroll, useLayout } from '../kit';
import { columnsIn, PRODUCT_CARD, TILE_GAP } from './measures';
import { ProductCard } from './ProductCard';
import { TileRows } from './TileRow';
import { useTileRows } from './useTileRows';

const MOST_LINES = 3;
/** On a phone, part of a third card shows that the row scrolls. */
const CARDS_IN_VIEW = 2.3;
const NARROWEST_CARD = 140;

/** What a shop or a deal features: one row of cards or, with few photos, a few lines. */
export function Picks({ title, picks, width, onSeeAll }) {
  const { t } = useTranslation('storefront');
  const { isWide } = useLayout();
  const grid = columnsIn(width, PRODUCT_CARD);
  const peeking = Math.min(grid.width, Math.max(NARROWEST_CARD, width / CARDS_IN_VIEW));
  const arrange = useTileRows({ layout: 'grid', width, cardWidth: isWide ? grid.width : peeking });

  const [first] = arrange(isWide ? picks.slice(0, grid.count) : picks);
  const areCards = first.Tile === ProductCard;
  const rows = areCards ? [first] : arrange(picks.slice(0, MOST_LINES));
  const seeAll = onSeeAll && picks.length > (areCards ? grid.count : MOST_LINES) && (
    <Button
      small
      variant="ghost"
      label={t('seeAll')}
      setsParams={{ featured: true }}
      onPress={onSeeAll}
      style={styles.seeAll}
    />
  );
  return (
    <Section title={title ?? t('shop.picks')} action={seeAll} gap="sm" style={styles.section}>
      <SideScroll>
        <TileRows rows={rows} />
      </SideScroll>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4, marginBottom: -TILE_GAP },
  // Its words line up with the heading and the edge, and a thumb still has its room.
  seeAll: { marginVertical: -10, marginRight: -14 },
});
