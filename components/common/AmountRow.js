import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A list row with `amount` beside `title`, and the `amountCaption` element beside `subtitle`.
 * Other props go to the container.
 */
export default function AmountRow({
  icon,
  variant,
  title,
  subtitle,
  amount,
  amountCaption,
  onPress,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={styles.row} {...containerProps}>
      <IconTile icon={icon} variant={variant} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="strong">{amount}</AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" style={styles.subtitle}>
            {subtitle}
          </AppText>
          {amountCaption}
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1 },
  // The trailing text moves to its own line when it would leave the leading text less than its basis.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  subtitle: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
