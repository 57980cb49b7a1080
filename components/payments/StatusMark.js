import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADII, VARIANTS } from '../../styles/tokens';
import Icon from '../common/Icon';

const SPRING = { mass: 1, stiffness: 180, damping: 12 };

/** A large icon in two rings. It springs in on mount, except under Reduce Motion. */
export default function StatusMark({ icon, variant }) {
  const { color, tint } = VARIANTS[variant];
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);

  return (
    <Animated.View style={[styles.mark, scaleStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.outerRing, { backgroundColor: tint }]} />
      <View style={[styles.innerRing, { backgroundColor: tint }]}>
        <Icon name={icon} size={54} color={color} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { padding: 12 },
  outerRing: { borderRadius: RADII.pill, opacity: 0.5 },
  innerRing: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
