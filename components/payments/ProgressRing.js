import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { COLORS } from '../../styles/tokens';

/** An indeterminate spinner. Reanimated leaves it static under Reduce Motion. */
export default function ProgressRing() {
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    angle.set(withRepeat(withTiming(360, { duration: 1100, easing: Easing.linear }), -1));
  }, [angle]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Waiting for your bank"
      style={rotationStyle}
    >
      <Svg width={80} height={80} viewBox="-40 -40 80 80" fill="none">
        <Circle r={36} stroke={COLORS.disabled} strokeWidth={7} />
        <Path
          d="M0 -36A36 36 0 0 1 36 0"
          stroke={COLORS.primary}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
