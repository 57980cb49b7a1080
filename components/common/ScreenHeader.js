import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back or close button, a centred `title` or `children` in its place, and an optional `action`. */
export default function ScreenHeader({ title, hasCloseButton, onBack, action, children }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={hasCloseButton ? 'close' : 'chevron-back'}
        accessibilityLabel={hasCloseButton ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {children ??
          (title && (
            <AppText role="heading" variant="section" isCentered maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          ))}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
});
