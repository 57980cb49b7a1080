import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, VARIANTS } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const DEFAULT_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/** An inline message. With `actionLabel`, the whole notice is the action's touch target. */
export default function Notice({ message, variant = 'info', icon, actionLabel, onAction }) {
  const { color, tint } = VARIANTS[variant];
  const Container = actionLabel ? Touchable : View;

  return (
    <Container onPress={onAction} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon ?? DEFAULT_ICONS[variant] ?? 'information-circle'} color={color} />
      <View style={styles.content}>
        <AppText color={color} style={styles.text}>
          {message}
        </AppText>
        {actionLabel && (
          <AppText variant="strong" color={color} style={[styles.text, styles.action]}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  content: { flex: 1 },
  text: { fontSize: 14, lineHeight: 20 },
  action: { textDecorationLine: 'underline' },
});
