import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';

/** A label with its `value`, or with `children` in place of the value. */
export default function DetailRow({ label, value, children }) {
  return (
    <View accessible style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {children ?? (
        <AppText variant="strong" style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
