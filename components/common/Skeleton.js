import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { COLORS, RADII, SIZES, SPACING } from '../../styles/tokens';
import RowGroup from './RowGroup';

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, { width: '70%' }]} />
        <View style={[styles.line, { width: '42%' }]} />
      </View>
      <View style={[styles.line, { width: 52 }]} />
    </View>
  );
}

/** A loading placeholder in a screen's shape: a block for each of `blockHeights`, then list rows. */
export default function Skeleton({ blockHeights = [], rowCount = 3 }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <SkeletonRow key={index} />
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.section },
  block: { borderRadius: RADII.card, backgroundColor: COLORS.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.input,
    backgroundColor: COLORS.divider,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: COLORS.divider },
});
