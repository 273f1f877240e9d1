import { dotted } from '@lukluk/domain/catalog/wording';
import { kindText } from '@lukluk/domain/deals/wording';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useLanguage } from '../../stores/preferences';
import { Icon, Row, Skeleton, Stack, Text, Touchable, useLayout } from '../kit';
import { DealArt } from './DealArt';
import { DealSurface } from './DealSurface';
import { EndsBadge, useEndsText } from './EndsBadge';
import { useTitleOf } from './hooks';

const DEAL_BANNER = { height: 128, art: 96, titleSize: 19 };
const SLIM_BANNER = { height: 72, art: 48, titleSize: 16 };
const LONG_SLIM_BANNER = { minWidth: 600, art: 56, titleSize: 24 };

/** In a window up to `maxWindow` wide, the picture and the letters give way to the title's words. */
const SMALL_BANNER = { maxWindow: 359, art: 76, titleSize: 16 };

export const linkToDeal = ({ id }) => ({ screen: 'Deal', params: { dealId: id } });

export const BannerSkeleton = ({ namesShop }) => (
  <Skeleton height={(namesShop ? DEAL_BANNER : SLIM_BANNER).height} radius="lg" />
);

function Banner({ deal, art, width, height, style, children, ...press }) {
  const styles = useStyles();
  const Frame = press.to || press.onPress ? Touchable : View;
  return (
    <Frame style={[styles.frame, { width }, style]} {...press}>
      <DealSurface style={[styles.banner, { minHeight: height }]}>
        {children}
        <DealArt deal={deal} size={art} />
      </DealSurface>
    </Frame>
  );
}

function Tagged({ children, lines }) {
  return (
    <Row gap="xs">
      <Icon name="pricetag" size={12} color="onDeal" />
      <Text variant="caption" color="onDeal" numberOfLines={lines} grow>
        {children}
      </Text>
    </Row>
  );
}

function Title({ deal, size }) {
  const titleOf = useTitleOf();
  const lettering = { fontSize: size, lineHeight: size + 4 };
  return (
    <Text variant="price" color="onDeal" numberOfLines={3} style={lettering}>
      {titleOf(deal)}
    </Text>
  );
}

/** Among other shops' deals, `namesShop` says whose it is. `to` or `onPress` makes it pressable. */
export function DealBanner({ deal, namesShop, ...banner }) {
  const styles = useStyles();
  const language = useLanguage();
  const { art, titleSize } =
    useLayout().width > SMALL_BANNER.maxWindow ? DEAL_BANNER : SMALL_BANNER;
  return (
    <Banner deal={deal} art={art} height={DEAL_BANNER.height} {...banner}>
      <Stack gap="xs" justify="space-between" grow style={styles.words}>
        <Tagged lines={1}>{namesShop ? deal.shop.name : kindText(language, deal)}</Tagged>
        <Title deal={deal} size={titleSize} />
        <EndsBadge deal={deal} timezone={deal.shop.timezone} />
      </Stack>
    </Banner>
  );
}

/** The same at the top of its own shop, where it leaves room for the catalog. */
export function SlimDealBanner({ deal, width, ...banner }) {
  const { t } = useTranslation('deals');
  const styles = useStyles();
  const ends = useEndsText(deal, deal.shop.timezone);
  const count = deal.productCount;
  const { art, titleSize } = width >= LONG_SLIM_BANNER.minWidth ? LONG_SLIM_BANNER : SLIM_BANNER;
  return (
    <Banner deal={deal} width={width} art={art} height={SLIM_BANNER.height} {...banner}>
      <Stack gap="xs" grow style={styles.slimWords}>
        <Title deal={deal} size={titleSize} />
        <Tagged lines={2}>{dotted(count > 0 ? t('products', { count }) : t('offer'), ends)}</Tagged>
      </Stack>
    </Banner>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  frame: { borderRadius: radius.lg, overflow: 'hidden' },
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  words: { alignSelf: 'stretch', paddingVertical: space.lg },
  slimWords: { paddingVertical: space.md },
}));
