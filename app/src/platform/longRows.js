import { Platform } from 'react-native';

/**
 * A style for the rows of a long form, which cannot be virtualised without losing Tab and focus.
 * The browser then lays out and paints only those in view. `height` is a guess for the others.
 */
export const drawnOnlyInView = (height) =>
  Platform.select({
    web: { contentVisibility: 'auto', containIntrinsicHeight: `auto ${height}px` },
  });

/** A style for what holds such rows. A flex column would measure them all at each key press. */
export const plainColumn = Platform.select({ web: { display: 'block' } });

/** Styles for a table's head that stays in view, and for the card that rounds its corners. */
export const stickyHead = Platform.select({ web: { position: 'sticky', top: 0, zIndex: 1 } });
export const holdingStickyHead = Platform.select({ web: { overflow: 'clip' } });

/**
 * A style for a paged list under a sticky head, which must not cover the row in focus. Nor may the
 * browser follow the list's end as pages arrive, since each would then ask for the next.
 */
export const scrollingUnder = (headHeight) =>
  Platform.select({ web: { scrollPaddingTop: headHeight, overflowAnchor: 'none' } });
