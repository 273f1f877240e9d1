import { formatNumber } from '@lukluk/domain/money/format';
import { pressedState } from '../../../platform/ariaStates';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { Card, IconTile, makeStyles, Picture, Text, useLayout } from '../../kit';
import { CATEGORY_TILE } from '../measures';

/** `icon` stands in where there is no `pictureUrl`, or it fails to load. */
export function CategoryTile({ name, count, pictureUrl, icon, isChosen, isPill, style, ...props }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { picture, widePicture, pillPicture } = CATEGORY_TILE;
  const tilePicture = isWide ? widePicture : picture;
  const size = isPill ? pillPicture : tilePicture;
  return (
    <Card
      label={name}
      {...pressedState(isChosen)}
      highlighted={isChosen}
      gap={isPill ? 'sm' : 'none'}
      style={[styles.tile, isPill && styles.pill, style]}
      {...props}
    >
      <Picture
        url={pictureUrl}
        size="thumb"
        fallback={<IconTile name={icon} size={size} tone={isChosen ? 'brand' : 'info'} />}
        style={[!isPill && styles.above, { width: size, height: size, borderRadius: size / 3 }]}
      />
      <Text
        variant={isWide || isPill ? 'label' : 'caption'}
        color={isChosen ? 'brandText' : 'ink'}
        align="center"
        numberOfLines={isPill ? 1 : 2}
        style={isPill && styles.shrinking}
      >
        {name}
      </Text>
      <Text variant="caption" color="muted" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  tile: { alignItems: 'center', padding: space.sm, borderRadius: radius.md },
  pill: {
    minHeight: TOUCH_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    paddingVertical: 0,
    paddingLeft: 6,
    paddingRight: space.md,
  },
  above: { marginBottom: space.xs },
  shrinking: { flexShrink: 1 },
  count: { fontWeight: '400' },
}));
