import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Card, Divider } from './Card';
import { Icon, IconTile } from './Icon';
import { Stack } from './layout';
import { Footnote, Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a menu. With `to` or `onPress` it can be pressed, and ends in a chevron. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  danger,
  chevron = !danger,
  ...props
}) {
  const styles = useStyles();
  const isPressable = Boolean(props.to || props.href || props.onPress);
  const Surface = isPressable ? Touchable : View;
  return (
    <Surface style={styles.row} {...props}>
      {icon ? <IconTile name={icon} size={36} tone={danger ? 'danger' : 'info'} /> : leading}
      <Stack gap="xxs" grow>
        <Text variant="strong" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? <Footnote>{subtitle}</Footnote> : null}
      </Stack>
      {trailing}
      {isPressable && chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Surface>
  );
}

/** A card of rows with a line between them. */
export function ListGroup({ children }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -4,
  },
}));
