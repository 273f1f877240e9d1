import { categoryLevel, tilesAndRest } from '@lukluk/domain/catalog/browsing';
import { sumOf } from '@lukluk/domain/money/amounts';
import { formatNumber } from '@lukluk/domain/money/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme/tokens';
import { OptionSheet, Row, useLayout } from '../../kit';
import { useNameOf } from '../hooks';
import { CATEGORY_TILE, columnsIn, evenColumns } from '../measures';
import { categoryIcon } from './categoryIcon';
import { CategoryTile } from './CategoryTile';
import { useChosenInView } from './useChosenInView';

const MOST_ON_A_PHONE = 20;
const MOST_WIDE_ROWS = 2;
const FEWEST_WIDE_COLUMNS = 5;

function MoreTile({ categories, onChoose, style }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <CategoryTile
        name={t('categories.more')}
        count={sumOf(categories.map(({ productCount }) => productCount))}
        icon="ellipsis-horizontal"
        onPress={() => setOpen(true)}
        style={style}
      />
      <OptionSheet
        visible={isOpen}
        title={t('categories.more')}
        options={categories.map((category) => ({
          value: category.id,
          label: nameOf(category),
          detail: formatNumber(category.productCount),
        }))}
        onChange={onChoose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function Tiles({ level: { trail, choices }, most, categoryId, chosenProps, onChoose, style }) {
  const nameOf = useNameOf();
  const { tiles, rest } = tilesAndRest(choices, categoryId, most);
  return (
    <>
      {tiles.map((category) => {
        const isChosen = category.id === categoryId;
        const next = isChosen ? trail.at(-1)?.id : category.id;
        return (
          <CategoryTile
            key={category.id}
            name={nameOf(category)}
            count={category.productCount}
            pictureUrl={category.tileImageUrl}
            icon={categoryIcon([...trail, category])}
            isChosen={isChosen}
            {...(isChosen && chosenProps)}
            setsParams={{ category: next }}
            onPress={() => onChoose(next)}
            style={style}
          />
        );
      })}
      {rest.length > 0 && <MoreTile categories={rest} onChoose={onChoose} style={style} />}
    </>
  );
}

function Strip(tiles) {
  const { gutter } = useLayout();
  const { choices, chosen } = useChosenInView(tiles.categoryId);
  return (
    <ScrollView
      {...choices}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.strip, { paddingHorizontal: gutter }]}
    >
      <Tiles {...tiles} most={MOST_ON_A_PHONE} chosenProps={chosen} style={styles.fitsName} />
    </ScrollView>
  );
}

/** Its rows are of like length: twelve tiles are six and six, not eight and four. */
function Grid({ width, ...tiles }) {
  const fitting = columnsIn(width, { minWidth: CATEGORY_TILE.wideMinWidth }).count;
  const count = Math.min(tiles.level.choices.length, fitting * MOST_WIDE_ROWS);
  const inARow = Math.ceil(count / Math.ceil(count / fitting));
  const columns = Math.max(inARow, Math.min(fitting, FEWEST_WIDE_COLUMNS));
  const tileWidth = Math.floor(evenColumns(width, columns).width);
  return (
    <Row wrap gap="md" align="stretch">
      <Tiles {...tiles} most={count} style={{ width: tileWidth }} />
    </Row>
  );
}

/** One level of a shop's categories, as `categoryLevel` gives it. The chosen tile leads back up. */
export function CategoryTiles({ categories, ...tiles }) {
  const Layout = useLayout().isWide ? Grid : Strip;
  const level = categoryLevel(categories, tiles.categoryId);
  if (level.choices.length === 0) return null;
  return <Layout key={level.trail.at(-1)?.id} level={level} {...tiles} />;
}

const styles = StyleSheet.create({
  // The padding leaves room for the chosen tile's ring.
  strip: { flexGrow: 1, gap: space.sm, paddingVertical: 1 },
  fitsName: { flexGrow: 1, minWidth: CATEGORY_TILE.minWidth, maxWidth: CATEGORY_TILE.maxWidth },
});
