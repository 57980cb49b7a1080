import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Divider from './Divider';

/** One row of a virtualised list, drawn so that consecutive rows look like one RowGroup. */
export default function GroupedRow({ groupTitle, isFirst, isLast, children }) {
  return (
    <View style={isLast && styles.groupEnd}>
      {isFirst && groupTitle ? (
        <AppText role="heading" variant="label" style={styles.title}>
          {groupTitle}
        </AppText>
      ) : null}
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: SPACING.section },
  title: { marginBottom: 10 },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
