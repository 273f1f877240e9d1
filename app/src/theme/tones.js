/** The palette's names for the ground and the text of badges, notices and icon tiles. */
export const TONES = {
  neutral: { ground: 'well', text: 'muted' },
  plain: { ground: 'card', text: 'muted' },
  info: { ground: 'brandSoft', text: 'brandText' },
  brand: { ground: 'brand', text: 'onBrand' },
  success: { ground: 'successSoft', text: 'success' },
  warning: { ground: 'warningSoft', text: 'warning' },
  danger: { ground: 'dangerSoft', text: 'danger' },
  deal: { ground: 'deal', text: 'onDeal' },
  dealSoft: { ground: 'dealSoft', text: 'dealText' },
  onDeal: { ground: 'onDeal', text: 'deal' },
};
