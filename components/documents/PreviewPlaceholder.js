import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Takes the place of a document image that cannot be drawn. */
export default function PreviewPlaceholder({ icon, message, minHeight = 180, children }) {
  return (
    <View style={[styles.frame, { minHeight }]}>
      {icon && <Icon name={icon} size={36} color={COLORS.textMuted} />}
      {message && (
        <AppText variant="caption" color={COLORS.textSecondary} isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: COLORS.divider,
  },
});
