import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** @param {{ role?: 'radio' | 'checkbox' }} props */
export default function Chip({ label, isSelected, onPress, role = 'radio', isDisabled, style }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? COLORS.onDark : COLORS.textSecondary}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.navy, backgroundColor: COLORS.navy },
  disabled: { opacity: 0.5 },
});
