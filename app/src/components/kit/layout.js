import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_WIDTHS, space, WIDE_WINDOW } from '../../theme/tokens';
import { Text } from './Text';

export const ContentWidthContext = createContext('wide');

/** A `{ width, height }` to lay out for in place of the window's, as in a preview of a phone. */
export const WindowContext = createContext(null);

/** `contentWidth` is the room between the gutters, in the enclosing <Screen> unless one is named. */
export function useLayout(widthName) {
  const realWindow = useWindowDimensions();
  const { width, height } = useContext(WindowContext) ?? realWindow;
  const enclosing = useContext(ContentWidthContext);
  const isWide = width >= WIDE_WINDOW;
  const gutter = isWide ? space.xl : space.lg;
  const maxWidth = CONTENT_WIDTHS[widthName ?? enclosing] + 2 * gutter;
  const contentWidth = Math.min(width, maxWidth) - 2 * gutter;
  return { width, height, isWide, gutter, maxWidth, contentWidth };
}

/** The screen's centred column, with its gutters. */
export function Content({ style, ...props }) {
  const { gutter, maxWidth } = useLayout();
  return (
    <View style={[styles.content, { maxWidth, paddingHorizontal: gutter }, style]} {...props} />
  );
}

/** A column. `gap` names a step of the spacing scale, or is 'none'. */
export function Stack({ gap = 'md', align, justify, grow, style, ...props }) {
  const flow = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

export function Section({ title, hint, action, children, ...props }) {
  return (
    <Stack {...props}>
      <Row>
        <Stack gap="xxs" grow>
          <Text variant="heading">{title}</Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center' },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
