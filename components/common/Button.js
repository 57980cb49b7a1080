import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, VARIANTS } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const APPEARANCES = {
  primary: { color: COLORS.onDark, backgroundColor: COLORS.primary },
  secondary: { color: COLORS.primary, backgroundColor: VARIANTS.info.tint },
  danger: { color: COLORS.onDark, backgroundColor: COLORS.danger },
  primaryOnDark: { color: COLORS.text, backgroundColor: COLORS.surface },
  secondaryOnDark: {
    color: COLORS.onDark,
    backgroundColor: COLORS.onDarkFill,
    borderColor: COLORS.onDarkBorder,
    borderWidth: 1,
  },
  disabled: { color: COLORS.textSecondary, backgroundColor: COLORS.disabled },
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}) {
  const { color, ...surfaceStyle } = APPEARANCES[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={Boolean(isLoading)}
      disabled={Boolean(isDisabled || isLoading)}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, style]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} size={19} color={color} />}
      <AppText
        variant={isCompact ? 'strong' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.compactButton, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
