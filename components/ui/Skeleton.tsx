import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useTheme } from '@/hooks/useTheme';

const DIMMED_OPACITY = 0.55;

/** Pulses the blocks inside it, and reads to a screen reader as one "Loading" element. */
export function Skeleton({ style, ...props }: ViewProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(DIMMED_OPACITY, { duration: DURATIONS_MS.skeletonPulse }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}

interface SkeletonBlockProps extends ViewProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  width,
  height = 12,
  radius = RADII.full,
  style,
  ...props
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
      {...props}
    />
  );
}
