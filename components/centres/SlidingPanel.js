import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../styles/tokens';
import Touchable from '../common/Touchable';

const VELOCITY_PROJECTION_SECONDS = 0.15;

/** Fills the space under the map. Dragging or pressing its handle raises it by `travel` points. */
export default function SlidingPanel({ travel, children }) {
  const [isRaised, setIsRaised] = useState(false);
  const offset = useSharedValue(0);
  const wasDragged = useSharedValue(false);
  const offsetStyle = useAnimatedStyle(() => ({ marginTop: travel - offset.get() }));

  function snapPanel(shouldRaise) {
    setIsRaised(shouldRaise);
    offset.set(withTiming(shouldRaise ? travel : 0));
  }

  // The handle follows the pointer, so releasing a drag can also complete a press.
  function handlePress() {
    if (!wasDragged.get()) snapPanel(!isRaised);
    wasDragged.set(false);
  }

  const dragGesture = Gesture.Pan()
    .onBegin(() => wasDragged.set(false))
    .onStart(() => wasDragged.set(true))
    .onChange(({ changeY }) => offset.set(Math.min(Math.max(offset.get() - changeY, 0), travel)))
    .onEnd(({ velocityY }) => {
      const projectedOffset = offset.get() - velocityY * VELOCITY_PROJECTION_SECONDS;
      scheduleOnRN(snapPanel, projectedOffset > travel / 2);
    });

  return (
    <Animated.View style={[styles.panel, offsetStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handleArea}>
          <Touchable
            aria-label={isRaised ? 'Show the map' : 'Expand the list'}
            onPress={handlePress}
            style={styles.handle}
          >
            <View style={styles.indicator} />
          </Touchable>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.page,
    boxShadow: SHADOWS.hero,
  },
  // The touch target overlaps the top of the list.
  handleArea: { zIndex: 1, marginBottom: -SPACING.lg },
  handle: { height: SIZES.touchTarget, alignItems: 'center', paddingTop: 10 },
  indicator: {
    width: 40,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onDarkSecondary,
  },
});
