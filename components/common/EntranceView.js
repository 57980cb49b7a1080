import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SLIDE_DISTANCE = 10;

/** Fades and slides in on mount. Reanimated skips the animation under Reduce Motion. */
export default function EntranceView({ style, children }) {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useEffect(() => progress.set(withTiming(1, { duration: 240 })), [progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
