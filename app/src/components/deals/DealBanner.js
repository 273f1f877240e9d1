import { kindText } from '@lukluk/domain/deals/wording';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useLanguage } from '../../stores/preferences';
import { Icon, Row, Skeleton, Stack, Text, Touchable, useLayout } from '../kit';
import { DealArt } from './DealArt';
import { DealSurface } from './DealSurface';
import { EndsBadge } from './EndsBadge';
import { useTitleOf } from './hooks';

const DEAL_BANNER = { height: 128, art: 96, titleSize: 19, titleLine: 23 };

/** In a window up to `maxWindow` wide, the picture and the letters give way to the title's words. */
const SMALL_BANNER = { maxWindow: 359, art: 76, titleSize: 16 };

export const linkToDeal = ({ id }) => ({ screen: 'Deal', params: { dealId: id } });

export const BannerSkeleton = () => <Skeleton height={DEAL_BANNER.height} radius="lg" />;

/** Among other shops' deals, `namesShop` says whose it is. `to` or `onPress` makes it pressable. */
export function DealBanner({ deal, namesShop, style, ...press }) {
  const styles = useStyles();
  const language = useLanguage();
  const titleOf = useTitleOf();
  const { art, titleSize } =
    useLayout().width > SMALL_BANNER.maxWindow ? DEAL_BANNER : SMALL_BANNER;
  const Frame = press.to || press.onPress ? Touchable : View;
  return (
    <Frame style={[styles.frame, style]} {...press}>
      <DealSurface style={styles.banner}>
        <Stack gap="xs" justify="space-between" grow style={styles.words}>
          <Row gap="xs">
            <Icon name="pricetag" size={12} color="onDeal" />
            <Text variant="caption" color="onDeal" numberOfLines={1} grow>
              {namesShop ? deal.shop.name : kindText(language, deal)}
            </Text>
          </Row>
          <Text
            variant="price"
            color="onDeal"
            numberOfLines={2}
            style={[styles.title, { fontSize: titleSize }]}
          >
            {titleOf(deal)}
          </Text>
          <EndsBadge deal={deal} timezone={deal.shop.timezone} />
        </Stack>
        <DealArt deal={deal} size={art} />
      </DealSurface>
    </Frame>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  frame: { borderRadius: radius.lg, overflow: 'hidden' },
  banner: {
    flexGrow: 1,
    minHeight: DEAL_BANNER.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  words: { alignSelf: 'stretch', paddingVertical: space.lg },
  title: { lineHeight: DEAL_BANNER.titleLine },
}));
