import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, VARIANTS } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

export default function Tag({ label, variant = 'neutral', icon, iconColor, style }) {
  const { color, tint } = VARIANTS[variant];

  return (
    <View style={[styles.tag, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={iconColor ?? color} />}
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
