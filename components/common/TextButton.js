import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../../styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

export default function TextButton({
  label,
  onPress,
  color = COLORS.primary,
  isDisabled,
  accessibilityLabel,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <AppText
        variant="strong"
        color={isDisabled ? COLORS.textMuted : color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  label: { fontSize: 14 },
});
