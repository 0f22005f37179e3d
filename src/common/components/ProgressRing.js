import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { HAS_NATIVE_DRIVER, useColors } from '../theme';
import { ProgressView } from './ProgressView';

const SIZE = 208;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const INDETERMINATE_FRACTION = 0.25;
const ROTATION_DURATION_MS = 1200;

function useRotation(isRotating) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isRotating) {
      const animation = Animated.loop(
        Animated.timing(progress, {
          toValue: 1,
          duration: ROTATION_DURATION_MS,
          easing: Easing.linear,
          useNativeDriver: HAS_NATIVE_DRIVER,
        }),
      );
      animation.start();
      return () => {
        animation.stop();
        progress.setValue(0);
      };
    }
  }, [isRotating, progress]);
  // SVG circles start at three o'clock.
  return progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['-90deg', '270deg'],
  });
}

/** `fraction` is 0 to 1, or null while the total is unknown. */
export function ProgressRing({ label, fraction, children }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const rotate = useRotation(fraction === null && !isMotionReduced);
  return (
    <ProgressView label={label} fraction={fraction} style={styles.ring}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
      >
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.ringTrack} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[
              (fraction ?? INDETERMINATE_FRACTION) * CIRCUMFERENCE,
              CIRCUMFERENCE,
            ]}
          />
        </Svg>
      </Animated.View>
      {children}
    </ProgressView>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
