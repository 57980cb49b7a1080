import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/** @param {{ variant?: 'outlined' | 'tinted' | 'plain' }} props */
export default function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={isDisabled ? COLORS.inputBorder : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  outlined: { borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.surface },
  tinted: { backgroundColor: COLORS.divider },
});
