import { tilesAndRest } from '@lukluk/domain/catalog/browsing';
import { sumOf } from '@lukluk/domain/money/amounts';
import { formatNumber } from '@lukluk/domain/money/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OptionSheet, Row, SideScroll, useLayout } from '../../kit';
import { useNameOf } from '../hooks';
import { CATEGORY_TILE, columnsIn, evenColumns } from '../measures';
import { categoryIcon } from './categoryIcon';
import { CategoryTile } from './CategoryTile';
import { useChosenInView } from './useChosenInView';

const MOST_ON_A_PHONE = 20;
/** With their gaps, that leaves half of the fifth to show that the row scrolls. */
const TILES_IN_VIEW = 4.8;
const MOST_WIDE_PILLS = 10;
const FEWEST_WIDE_COLUMNS = 5;

function MoreTile({ categories, onChoose, ...look }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <CategoryTile
        name={t('categories.moreInBrief')}
        label={t('categories.more')}
        count={sumOf(categories.map(({ productCount }) => productCount))}
        icon="ellipsis-horizontal"
        onPress={() => setOpen(true)}
        {...look}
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

function Tiles({ level: { trail, choices }, most, categoryId, chosenProps, onChoose, ...look }) {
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
            {...look}
          />
        );
      })}
      {rest.length > 0 && <MoreTile categories={rest} onChoose={onChoose} {...look} />}
    </>
  );
}

function Strip({ isPill, ...tiles }) {
  const { choices, chosen } = useChosenInView(tiles.categoryId);
  const minWidth = Math.min(useLayout().contentWidth / TILES_IN_VIEW, CATEGORY_TILE.minWidth);
  const look = { isPill, style: !isPill && [styles.fitsName, { minWidth }] };
  return (
    <SideScroll {...choices}>
      <Tiles {...tiles} {...look} most={MOST_ON_A_PHONE} chosenProps={chosen} />
    </SideScroll>
  );
}

/** One row of tiles is enough: the sidebar lists every category. */
function WideRow({ width, isPill, ...tiles }) {
  const fitting = columnsIn(width, { minWidth: CATEGORY_TILE.wideMinWidth }).count;
  const columns = Math.min(fitting, Math.max(tiles.level.choices.length, FEWEST_WIDE_COLUMNS));
  const look = isPill
    ? { isPill, most: MOST_WIDE_PILLS }
    : { most: columns, style: { width: Math.floor(evenColumns(width, columns).width) } };
  return (
    <Row wrap gap={isPill ? 'sm' : 'md'} align="stretch">
      <Tiles {...tiles} {...look} />
    </Row>
  );
}

/**
 * A `level` of a shop's categories, from `categoryLevel`. Once one is chosen, they shrink to pills
 * and leave the room to its products, as they do on a phone whose first screen `isCrowded`. The
 * chosen one leads back up.
 */
export function CategoryTiles({ width, isCrowded, ...tiles }) {
  const { isWide } = useLayout();
  const { level, categoryId } = tiles;
  if (level.choices.length === 0) return null;
  return isWide ? (
    <WideRow {...tiles} isPill={Boolean(categoryId)} width={width} />
  ) : (
    <Strip key={level.trail.at(-1)?.id} {...tiles} isPill={Boolean(categoryId) || isCrowded} />
  );
}

const styles = StyleSheet.create({
  fitsName: { flexGrow: 1, maxWidth: CATEGORY_TILE.maxWidth },
});
