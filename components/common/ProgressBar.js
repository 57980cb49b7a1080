import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COLORS, RADII } from '../../styles/tokens';

/** @param {{ fraction: number }} props `fraction` is from 0 to 1. */
export default function ProgressBar({
  fraction,
  accessibilityLabel,
  color = COLORS.primary,
  style,
}) {
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.disabled,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill },
});
