import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../styles/tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RADIUS = 120;
const STROKE_WIDTH = 18;
const WIDTH = 2 * RADIUS + STROKE_WIDTH;
const HEIGHT = RADIUS + STROKE_WIDTH;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: `M${STROKE_WIDTH / 2} ${RADIUS + STROKE_WIDTH / 2} a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
};

/** A semicircular gauge for navy surfaces, with `children` inside it. `fraction` is from 0 to 1. */
export default function Gauge({ fraction, color = COLORS.accent, children }) {
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - filledFraction.get()),
  }));
  useEffect(() => {
    filledFraction.set(withTiming(fraction, { duration: 400 }));
  }, [filledFraction, fraction]);

  return (
    <View accessible style={styles.gauge}>
      <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Path {...ARC_PROPS} stroke={COLORS.onDarkFill} />
        {fraction > 0 && (
          <AnimatedPath
            {...ARC_PROPS}
            stroke={color}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: WIDTH,
    maxWidth: '100%',
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
