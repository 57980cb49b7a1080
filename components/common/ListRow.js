import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * `leading` replaces the icon tile, `trailing` replaces the chevron of a pressable row, and
 * `children` go under the subtitle. Other props go to the container.
 */
export default function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  icon,
  variant,
  leading,
  trailing,
  children,
  onPress,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color={COLORS.inputBorder} />;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {leading ?? (icon && <IconTile icon={icon} variant={variant} />)}
      <View style={styles.text}>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
