import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// pdfkit's built-in fonts drop letters such as Ł and ễ without an error.
export const FONT_PATHS = {
  regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
  monospace: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
};

export const COLORS = {
  navy: '#0E1D3B',
  textSecondary: '#475569',
  textMuted: '#616E85',
  primary: '#1A56DB',
  accent: '#E8B65A',
  success: '#0B7350',
  warning: '#8A5A0B',
  danger: '#B42318',
  border: '#D5DCEC',
  panel: '#F5F7FF',
  onDark: '#FFFFFF',
  onDarkTrack: '#48536A',
};

/** In points, like every other length in a PDF. */
export const MARGINS = { top: 54, bottom: 72, left: 54, right: 54 };

export const TEXT_STYLES = {
  title: { font: FONT_PATHS.bold, fontSize: 24, color: COLORS.navy },
  highlight: { font: FONT_PATHS.bold, fontSize: 13, color: COLORS.navy },
  heading: { font: FONT_PATHS.bold, fontSize: 12, color: COLORS.navy },
  strong: { font: FONT_PATHS.bold, fontSize: 9.5, color: COLORS.navy },
  body: { font: FONT_PATHS.regular, fontSize: 9.5, color: COLORS.navy },
  paragraph: { font: FONT_PATHS.regular, fontSize: 9.5, color: COLORS.textSecondary },
  caption: { font: FONT_PATHS.regular, fontSize: 8, color: COLORS.textMuted },
  label: { font: FONT_PATHS.bold, fontSize: 8, color: COLORS.textMuted },
  link: { font: FONT_PATHS.monospace, fontSize: 8, color: COLORS.primary },
};
