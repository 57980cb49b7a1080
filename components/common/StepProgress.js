import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../styles/tokens';

/** @param {{ segments: boolean[] }} props Whether each step's segment is filled. */
export default function StepProgress({ segments, accessibilityLabel, isOnDark, style }) {
  const filledColor = isOnDark ? COLORS.accent : COLORS.primary;
  const emptyColor = isOnDark ? COLORS.onDarkBorder : COLORS.disabled;

  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel} style={[styles.row, style]}>
      {segments.map((isFilled, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: isFilled ? filledColor : emptyColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});
