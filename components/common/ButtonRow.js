import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, which stack when their labels do not fit on one line. */
export default function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
