import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { TILE_GAP } from '../catalog/measures';
import { IconButton, useLayout, usePaging } from '../kit';
import { DealBanner, linkToDeal, SlimDealBanner } from './DealBanner';

/** How much of the next banner shows on a phone, to say that the row scrolls. */
const PEEK = 24;

/** A mouse cannot swipe, so a wide window gets these. */
function Arrow({ toward, icon, onPress }) {
  const { t } = useTranslation('deals');
  return (
    <IconButton
      icon={icon}
      label={t(toward)}
      variant="secondary"
      onPress={onPress}
      style={[styles.arrow, styles[toward]]}
    />
  );
}

const BannerNamingShop = (props) => <DealBanner namesShop {...props} />;

/** One row of banners that scrolls sideways. Each opens its deal, unless `onChoose` takes it. */
export function BannerRow({ query, deals, width, namesShop, onChoose }) {
  const { isWide, gutter } = useLayout();
  const list = useRef(null);
  const [first, setFirst] = useState(0);
  const paging = usePaging(query);
  if (deals.length === 0) return null;

  const Banner = namesShop ? BannerNamingShop : SlimDealBanner;
  const inView = Math.min(deals.length, isWide ? 2 : 1);
  const peek = deals.length > inView && !isWide ? PEEK : 0;
  const bannerWidth = (width - (inView - 1) * TILE_GAP - peek) / inView;
  const stride = bannerWidth + TILE_GAP;
  const bleed = isWide ? 0 : gutter;
  const scrollBy = (count) => list.current.scrollToOffset({ offset: (first + count) * stride });

  return (
    <View style={{ marginHorizontal: -bleed }}>
      <FlatList
        ref={list}
        horizontal
        data={deals}
        renderItem={({ item }) => (
          <Banner
            deal={item}
            width={bannerWidth}
            {...(onChoose ? { onPress: () => onChoose(item) } : { to: linkToDeal(item) })}
          />
        )}
        initialNumToRender={inView + 1}
        windowSize={5}
        snapToInterval={stride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setFirst(Math.round(nativeEvent.contentOffset.x / stride))}
        {...paging}
        contentContainerStyle={[styles.row, { paddingHorizontal: bleed }]}
      />
      {isWide && first > 0 && (
        <Arrow toward="previous" icon="chevron-back" onPress={() => scrollBy(-inView)} />
      )}
      {isWide && first + inView < deals.length && (
        <Arrow toward="next" icon="chevron-forward" onPress={() => scrollBy(inView)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP },
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_SIZE / 2 },
  previous: { left: -TOUCH_SIZE / 2 },
  next: { right: -TOUCH_SIZE / 2 },
});
