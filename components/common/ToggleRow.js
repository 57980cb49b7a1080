import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COLORS, RADII } from '../../styles/tokens';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch, so the whole row is its touch target. */
export default function ToggleRow({ title, isOn, onChange, isDisabled, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.trackDisabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.inputBorder },
  trackOn: { backgroundColor: COLORS.primary },
  trackDisabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
});
