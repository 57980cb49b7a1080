export const COLORS = {
  page: '#F5F7FF',
  surface: '#FFFFFF',
  surfaceSelected: '#F8FAFF',
  border: '#E1E6F3',
  divider: '#EEF1FA',
  inputBorder: '#8793AB',
  disabled: '#DDE3F2',
  text: '#0E1D3B',
  textSecondary: '#475569',
  textMuted: '#616E85',
  primary: '#1A56DB',
  navy: '#0E1D3B',
  accent: '#E8B65A',
  danger: '#B42318',
  success: '#0B7350',
  onDark: '#FFFFFF',
  onDarkSecondary: '#B9C6E4',
  onDarkSuccess: '#6EE7B7',
  onDarkFill: 'rgba(255, 255, 255, 0.12)',
  onDarkBorder: 'rgba(255, 255, 255, 0.24)',
};

export const HERO_GRADIENT = ['#0E1D3B', '#1A3270'];

/** Text colour on its tint. Each pair has a contrast of at least 4.5:1. */
export const VARIANTS = {
  info: { color: '#1A56DB', tint: '#EBF2FF' },
  success: { color: '#0B7350', tint: '#E3F8EE' },
  warning: { color: '#8A5A0B', tint: '#FCF3E1' },
  danger: { color: '#B42318', tint: '#FEECEB' },
  highlight: { color: '#6C3FCF', tint: '#F0EBFF' },
  neutral: { color: '#475569', tint: '#EEF1FA' },
  onDark: { color: COLORS.onDark, tint: COLORS.onDarkFill },
  accentOnDark: { color: COLORS.accent, tint: COLORS.onDarkFill },
  accent: { color: COLORS.navy, tint: COLORS.accent },
};

export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const TYPOGRAPHY = {
  amount: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.6 },
  section: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

export const RADII = { input: 12, button: 14, card: 18, hero: 24, sheet: 28, pill: 999 };

export const SPACING = { xs: 4, sm: 8, md: 12, section: 14, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const SIZES = { button: 54, compactButton: 48, input: 52, iconTile: 42, touchTarget: 44 };

export const SHADOWS = {
  card: '0 2px 10px rgba(14, 29, 59, 0.05)',
  hero: '0 10px 22px rgba(14, 29, 59, 0.2)',
  focus: '0 0 0 4px rgba(26, 86, 219, 0.14)',
};

export const PRESSED_STYLE = { opacity: 0.6 };
