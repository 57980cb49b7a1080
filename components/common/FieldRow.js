import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../styles/tokens';

const MIN_FIELD_WIDTH = 120;

/** Fields side by side, which stack at large text sizes. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
