import { dotted } from '@lukluk/domain/catalog/wording';
import { StyleSheet, View } from 'react-native';
import { BackButton, Content, makeStyles, Picture, Row, Stack, Text, useLayout } from '../kit';
import { BrandBand } from './BrandBand';
import { SHOP_HEADER } from './measures';
import { ShopActions } from './ShopActions';
import { ShopHours } from './ShopHours';
import { ShopLogo } from './ShopLogo';
import { Signboard } from './Signboard';

const { narrow, wide } = SHOP_HEADER;

function ShopName({ shop, isWide }) {
  const about = dotted(shop.tagline, shop.town);
  return (
    <>
      <Text variant={isWide ? 'display' : 'title'} level={1} color="onBrand">
        {shop.name}
      </Text>
      {about ? (
        <Text variant={isWide ? 'body' : 'small'} color="onBrand" numberOfLines={2}>
          {about}
        </Text>
      ) : null}
    </>
  );
}

function NarrowHeader({ shop, hasButtons }) {
  const styles = useStyles();
  const backing = shop.coverUrl && styles.overCover;
  return (
    <BrandBand>
      <View style={shop.coverUrl && styles.coverAbove}>
        {shop.coverUrl && (
          <Picture url={shop.coverUrl} size="screen" style={StyleSheet.absoluteFill} />
        )}
        <Row justify="space-between" style={styles.buttons}>
          {hasButtons && <BackButton variant="onBrand" style={backing} />}
          {hasButtons && <ShopActions shop={shop} buttonStyle={backing} />}
        </Row>
      </View>
      <View style={styles.identity}>
        <Row gap="md">
          <ShopLogo shop={shop} size={narrow.logo} onBrand />
          <Stack gap="none" grow>
            <ShopName shop={shop} />
          </Stack>
        </Row>
        <ShopHours shop={shop} />
      </View>
    </BrandBand>
  );
}

function WideHeader({ shop, hasButtons }) {
  const styles = useStyles();
  const { contentWidth } = useLayout();
  const clearOfCover = shop.coverUrl && { maxWidth: contentWidth * (1 - wide.coverShare) };
  return (
    <Signboard shop={shop} coverShare={wide.coverShare} coverSize="screen">
      <Content style={[styles.wide, shop.coverUrl && styles.wideWithCover]}>
        <Row gap="lg" grow style={clearOfCover}>
          <ShopLogo shop={shop} size={wide.logo} onBrand />
          <Stack gap="none" grow style={styles.wideWords}>
            <ShopName shop={shop} isWide />
            <ShopHours shop={shop} />
          </Stack>
        </Row>
        {hasButtons && <ShopActions shop={shop} buttonStyle={shop.coverUrl && styles.overCover} />}
      </Content>
    </Signboard>
  );
}

/**
 * A shop's cover, logo, name and hours. No words lie on the cover, so they read on any picture.
 * `compact` keeps a phone's arrangement in a wide window.
 */
export function ShopHeader({ shop, compact, hasButtons = true }) {
  const Header = useLayout().isWide && !compact ? WideHeader : NarrowHeader;
  return <Header shop={shop} hasButtons={hasButtons} />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  overCover: {
    backgroundColor: colors.brandGradient[1],
    boxShadow: `0 0 0 1.5px ${colors.onBrand}`,
  },
  coverAbove: { height: narrow.cover, marginBottom: space.sm },
  buttons: { paddingTop: space.sm, paddingHorizontal: space.lg },
  identity: { gap: space.xxs, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  wide: {
    minHeight: wide.height,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
  },
  wideWithCover: { minHeight: wide.heightWithCover },
  wideWords: { paddingTop: space.lg, paddingBottom: space.sm },
}));
