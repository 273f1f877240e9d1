// Lukluk's own colours. The app, the server's first screen and the PDFs all start from these.

export const BRAND_COLOR = '#0b7570';
export const WHITE = '#ffffff';
export const BLACK = '#000000';

const IN_BOTH_SCHEMES = {
  deal: '#d1264a',
  dealGradient: ['#c81e45', '#cf420e'],
  onDeal: WHITE,
  white: WHITE,
  scrim: 'rgba(5, 14, 17, 0.6)',
  shadow: 'rgba(5, 14, 17, 0.2)',
};

/** The colours that stay the same in every shop. Each `xSoft` is a ground for the text colour `x`. */
export const BASE_COLORS = {
  light: {
    ...IN_BOTH_SCHEMES,
    ink: '#0f1f24',
    muted: '#55686e',
    ground: '#f5f8f8',
    card: WHITE,
    well: '#ecf1f1',
    line: '#e0e8e9',
    outline: '#84969b',
    dealText: '#c41f42',
    dealSoft: '#ffe6eb',
    success: '#11683a',
    successSoft: '#dcf5e5',
    warning: '#7d4a00',
    warningSoft: '#ffefd0',
    danger: '#b3261e',
    dangerSoft: '#fde8e6',
  },
  dark: {
    ...IN_BOTH_SCHEMES,
    ink: '#edf4f4',
    muted: '#9fb2b7',
    ground: '#0b1518',
    card: '#142226',
    well: '#1e3035',
    line: '#283c42',
    outline: '#657b81',
    dealText: '#ff8fa5',
    dealSoft: '#41161f',
    success: '#7fdca4',
    successSoft: '#133524',
    warning: '#f5c570',
    warningSoft: '#3b2b0c',
    danger: '#ff9c94',
    dangerSoft: '#421a17',
  },
};

/** The usual gradient would pass for more of a red shop's header. */
export const DEAL_GRADIENT_IN_RED_SHOP = {
  light: ['#0f1f24', '#5c1030'],
  dark: ['#5b21b6', '#a3155f'],
};
