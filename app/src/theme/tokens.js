export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 10, md: 16, lg: 24, xl: 32, pill: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** From this window width on, the tabs move to the top and sheets become dialogs. */
export const WIDE_WINDOW = 900;

/** Of the top bar, and of the tabs at the foot of a phone. */
export const BAR_HEIGHT = 60;

export const CONTENT_WIDTHS = { narrow: 480, regular: 760, wide: 1200 };

export const WEB_FONT_FAMILY = 'system-ui, sans-serif';

export const LARGEST_FONT_SCALE = 1.8;

const style = (fontSize, lineHeight, fontWeight, more) => ({
  fontSize,
  lineHeight,
  fontWeight,
  ...more,
});

export const type = {
  display: style(30, 36, '900', { letterSpacing: -0.6 }),
  title: style(24, 30, '900', { letterSpacing: -0.4 }),
  heading: style(18, 24, '800', { letterSpacing: -0.2 }),
  price: style(18, 24, '900', { letterSpacing: -0.3 }),
  subheading: style(16, 22, '700'),
  body: style(15, 21, '400'),
  strong: style(15, 21, '700'),
  label: style(14, 19, '600'),
  small: style(13, 18, '400'),
  caption: style(12, 16, '700'),
  overline: style(12, 16, '700', { letterSpacing: 0.3, textTransform: 'uppercase' }),
};
