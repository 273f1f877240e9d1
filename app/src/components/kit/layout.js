import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_WIDTHS, space, WIDE_WINDOW } from '../../theme/tokens';
import { Footnote, Text } from './Text';

/** Around a card that is chosen or on deal. */
const RING = 1;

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

const flow = (gap, align, justify, grow) => [
  GAPS[gap],
  ALIGNMENTS[align],
  SPREADS[justify],
  grow && styles.grow,
];

/** A column. `gap` names a step of the spacing scale, or is 'none'. */
export function Stack({ gap = 'md', align, justify, grow, style, ...props }) {
  return <View style={[flow(gap, align, justify, grow), style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', justify, grow, wrap, style, ...props }) {
  const look = [flow(gap, align, justify, grow), styles.row, wrap && styles.wrap, style];
  return <View style={look} {...props} />;
}

/** A row that scrolls sideways, on a phone up to the screen's edges. */
export function SideScroll({ gap = 'sm', style, ...props }) {
  const { isWide, gutter } = useLayout();
  const bleed = isWide ? RING : gutter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -bleed }, style]}
      contentContainerStyle={[styles.scrolled, GAPS[gap], { paddingHorizontal: bleed }]}
      {...props}
    />
  );
}

export function Section({ title, hint, action, children, ...props }) {
  return (
    <Stack {...props}>
      <Row>
        <Stack gap="xxs" grow>
          <Text variant="heading">{title}</Text>
          {hint ? <Footnote>{hint}</Footnote> : null}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

// In a browser a style sheet is compiled once, and any other style at each render.
const sheetOf = (names, styleOf) =>
  StyleSheet.create(Object.fromEntries(names.map((name) => [name, styleOf(name)])));

const ENDS = ['flex-start', 'center', 'flex-end'];
export const GAPS = sheetOf(Object.keys(space), (step) => ({ gap: space[step] }));
const ALIGNMENTS = sheetOf([...ENDS, 'stretch', 'baseline'], (alignItems) => ({ alignItems }));
const SPREADS = sheetOf([...ENDS, 'space-between'], (justifyContent) => ({ justifyContent }));

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center' },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolled: { flexGrow: 1, paddingVertical: RING },
});
