import { formatNumber } from '@lukluk/domain/money/format';
import { pressedState } from '../../../platform/ariaStates';
import { Card, IconTile, makeStyles, Picture, Text, useLayout } from '../../kit';
import { CATEGORY_TILE } from '../measures';

/** `icon` stands in where there is no `pictureUrl`, or it fails to load. */
export function CategoryTile({ name, count, pictureUrl, icon, isChosen, style, ...props }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const size = isWide ? CATEGORY_TILE.widePicture : CATEGORY_TILE.picture;
  return (
    <Card
      label={name}
      {...pressedState(isChosen)}
      highlighted={isChosen}
      gap="none"
      style={[styles.tile, style]}
      {...props}
    >
      <Picture
        url={pictureUrl}
        size="thumb"
        fallback={<IconTile name={icon} size={size} tone={isChosen ? 'brand' : 'info'} />}
        style={[styles.picture, { width: size, height: size, borderRadius: size / 3 }]}
      />
      <Text
        variant={isWide ? 'label' : 'caption'}
        color={isChosen ? 'brandText' : 'ink'}
        align="center"
        numberOfLines={2}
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
  picture: { marginTop: space.xxs, marginBottom: space.xs },
  count: { fontWeight: '400' },
}));
