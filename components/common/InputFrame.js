import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES } from '../../styles/tokens';

/** The border of an input in its resting, focused and invalid states. */
export default function InputFrame({ isFocused, hasError, style, children }) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: COLORS.surface,
  },
  focused: {
    borderColor: COLORS.primary,
    boxShadow: `0 0 0 1px ${COLORS.primary}, ${SHADOWS.focus}`,
  },
  invalid: { borderColor: COLORS.danger, boxShadow: `0 0 0 1px ${COLORS.danger}` },
});
