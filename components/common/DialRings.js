import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { COLORS } from '../../styles/tokens';

const TICK_COUNT = 48;

function createTickPath(index) {
  const angle = (index / TICK_COUNT) * 2 * Math.PI;
  const formatPoint = (radius) =>
    `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
  return `M${formatPoint(index % 4 === 0 ? 77 : 84)}L${formatPoint(91)}`;
}

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => createTickPath(index)).join('');

/** The faint speedometer dial behind navy surfaces. Position it with `style`. */
export default function DialRings({ size, style }) {
  return (
    <View aria-hidden style={[styles.dial, style]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" fill="none">
        <Circle r={99} stroke={COLORS.onDark} strokeOpacity={0.08} strokeWidth={1.2} />
        <Path
          d={TICKS_PATH}
          stroke={COLORS.onDark}
          strokeOpacity={0.1}
          strokeWidth={1.1}
          strokeLinecap="round"
        />
        <Circle r={55} stroke={COLORS.onDark} strokeOpacity={0.05} strokeWidth={19} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { position: 'absolute', pointerEvents: 'none' },
});
