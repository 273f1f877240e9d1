import { dotted } from '@lukluk/domain/catalog/wording';
import { replyTimeText } from '@lukluk/domain/quotes/waiting';
import { useLanguage } from '../../stores/preferences';
import { BackButton, Content, makeStyles, Picture, Row, Stack, Text, useLayout } from '../kit';
import { BrandBand } from './BrandBand';
import { MarkedName } from './MarkedName';
import { SHOP_HEADER, wideHeaderHeight } from './measures';
import { ShopActions } from './ShopActions';
import { ShopHours } from './ShopHours';
import { ShopLogo } from './ShopLogo';
import { Signboard } from './Signboard';

const { narrow, wide } = SHOP_HEADER;

function Identity({ shop, hasHours = true }) {
  const { isWide } = useLayout();
  const about = dotted(shop.tagline, shop.town);
  const replyTime = replyTimeText(useLanguage(), shop);
  return (
    <Row gap={isWide ? 'lg' : 'md'} grow>
      <ShopLogo shop={shop} size={isWide ? wide.logo : narrow.logo} onBrand />
      <Stack gap="none" grow>
        <MarkedName shop={shop} variant={isWide ? 'display' : 'price'} level={1} color="onBrand" />
        {about ? (
          <Text variant={isWide ? 'body' : 'small'} color="onBrand" numberOfLines={3}>
            {about}
          </Text>
        ) : null}
        {replyTime ? (
          <Text variant="small" color="onBrand">
            {replyTime[0].toUpperCase() + replyTime.slice(1)}
          </Text>
        ) : null}
        {hasHours && <ShopHours shop={shop} />}
      </Stack>
    </Row>
  );
}

function NarrowHeader({ shop, hasBack }) {
  const styles = useStyles();
  const { width, contentWidth } = useLayout();
  const areHoursBeside = width >= narrow.hoursBesideFrom;
  const coverHeight = Math.min(contentWidth * narrow.coverRatio, narrow.tallestCover);
  return (
    <BrandBand style={styles.narrow}>
      <Row gap="none">
        {hasBack && <BackButton color="onBrand" style={styles.back} />}
        <Identity shop={shop} hasHours={areHoursBeside} />
      </Row>
      {!areHoursBeside && <ShopHours shop={shop} />}
      {shop.coverUrl && (
        <Picture
          url={shop.coverUrl}
          size="screen"
          style={[styles.cover, { height: coverHeight }]}
        />
      )}
      <ShopActions shop={shop} room={contentWidth} />
    </BrandBand>
  );
}

function WideHeader({ shop }) {
  const styles = useStyles();
  const clearWidth = useLayout().contentWidth * (1 - wide.coverShare);
  const actions = <ShopActions shop={shop} room={clearWidth} />;
  return (
    <Signboard shop={shop} coverShare={wide.coverShare} coverSize="screen">
      <Content style={[styles.wide, { minHeight: wideHeaderHeight(shop) }]}>
        <Stack style={shop.coverUrl && { width: clearWidth }}>
          <Row gap="lg">
            <Identity shop={shop} />
            {!shop.coverUrl && actions}
          </Row>
          {shop.coverUrl && actions}
        </Stack>
      </Content>
    </Signboard>
  );
}

/** A shop's logo, name, hours, cover and buttons. Nothing lies on the cover. */
export function ShopHeader({ shop, hasBack }) {
  const Header = useLayout().isWide ? WideHeader : NarrowHeader;
  return <Header shop={shop} hasBack={hasBack} />;
}

const useStyles = makeStyles(({ radius, space }) => ({
  narrow: { gap: 10, paddingHorizontal: space.lg, paddingVertical: space.md },
  back: { marginLeft: -14 },
  cover: { borderRadius: radius.md },
  wide: { justifyContent: 'center', paddingVertical: space.lg },
}));
