import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS, PRESSED_OPACITY, PRESSED_SCALE } from '@/constants/motion';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  'aria-label': string;
  /** False for a row or a field that shares its edges with others. It then only dims. */
  shrinksOnPress?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

/** The base of every control: a labelled button that shows when it is pressed. */
export function Pressable({
  shrinksOnPress = true,
  style,
  ...props
}: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressedScale = shrinksOnPress && !isMotionReduced ? PRESSED_SCALE : 1;
  const progress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => progress.set(withTiming(1, { duration: DURATIONS_MS.press }))}
      onPressOut={() => progress.set(withTiming(0, { duration: DURATIONS_MS.press }))}
      style={[style, pressedStyle]}
      {...props}
    />
  );
}
