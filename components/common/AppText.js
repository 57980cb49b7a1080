import { Text } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../styles/tokens';

const DEFAULT_COLORS = {
  body: COLORS.textSecondary,
  caption: COLORS.textMuted,
  label: COLORS.textMuted,
};

// Display sizes are already large, and would not fit a phone at 200%.
const MAX_FONT_SCALES = { amount: 1.2, title: 1.5 };

/** @param {{ variant?: keyof TYPOGRAPHY, color?: string, isCentered?: boolean }} props */
export default function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? DEFAULT_COLORS[variant] ?? COLORS.text },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
