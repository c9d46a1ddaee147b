import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';

const TIMING = {
  duration: DURATIONS_MS.entrance,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface EntranceProps extends ViewProps {
  /** Each step delays the entrance, so that siblings appear in order. */
  staggerIndex?: number;
}

/** Fades and slides its children in. Under reduced motion it only fades. */
export function Entrance({ staggerIndex = 0, style, ...props }: EntranceProps): ReactElement {
  const distance = useReducedMotion() ? 0 : SPACING.md;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  useEffect(() => {
    progress.set(withDelay(staggerIndex * DURATIONS_MS.entranceStagger, withTiming(1, TIMING)));
  }, [progress, staggerIndex]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
