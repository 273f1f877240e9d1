import { keepTogether } from '@lukluk/domain/text/units';
import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { systemFont } from '../../theme/font';
import { LARGEST_FONT_SCALE } from '../../theme/tokens';

const HEADING_LEVELS = { title: 1, heading: 2 };

const typeset = (child) => (typeof child === 'string' ? keepTogether(child) : child);

/** `variant` names a type style and `color` a colour of the palette. `level` makes it a heading. */
export function Text({
  variant = 'body',
  color = 'ink',
  level = HEADING_LEVELS[variant],
  align,
  grow,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level || undefined}
      maxFontSizeMultiplier={LARGEST_FONT_SCALE}
      style={[
        styles.font,
        styles[variant],
        colors[color],
        styles[align],
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {Array.isArray(children) ? Children.map(children, typeset) : typeset(children)}
    </NativeText>
  );
}

/** Small, quiet text: a hint, a detail or a date. */
export const Footnote = (props) => <Text variant="small" color="muted" {...props} />;

const useStyles = makeStyles(({ type }) => ({
  ...type,
  font: systemFont,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // In a browser a long word would otherwise push its neighbours out of the row.
  grow: { flex: 1, minWidth: 0 },
}));

const useColors = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors)
      .filter(([, color]) => typeof color === 'string')
      .map(([name, color]) => [name, { color }]),
  ),
);
