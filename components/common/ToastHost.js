import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLORS, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

// Clears the header, so that a toast never covers the back button.
const TOP_OFFSET = 62;
const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastMessage({ icon, iconColor, message }) {
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={iconColor} />
      <AppText variant="strong" color={COLORS.onDark} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_TYPES = {
  success: ({ text1 }) => (
    <ToastMessage icon="checkmark-circle" iconColor={COLORS.onDarkSuccess} message={text1} />
  ),
  error: ({ text1 }) => (
    <ToastMessage icon="alert-circle" iconColor={COLORS.accent} message={text1} />
  ),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_TYPES}
      topOffset={insets.top + TOP_OFFSET}
      visibilityTime={3000}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.onDarkBorder,
    borderRadius: RADII.button,
    backgroundColor: COLORS.navy,
    boxShadow: SHADOWS.card,
  },
  message: { flexShrink: 1 },
});
