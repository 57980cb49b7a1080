import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import Chip from '../common/Chip';

/** Chips that share the full width. Each item of `chips` holds the props of one Chip. */
export default function ChipRow({ chips, style, ...viewProps }) {
  return (
    <View style={[styles.row, style]} {...viewProps}>
      {chips.map((chipProps) => (
        <Chip key={chipProps.label} {...chipProps} style={styles.chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
