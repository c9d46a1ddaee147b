import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useTheme } from '@/hooks/useTheme';

interface SegmentProps {
  color: ColorName;
  count: number;
}

function Segment({ color, count }: SegmentProps): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(count, { duration: DURATIONS_MS.bar }),
  }));
  return (
    <Animated.View style={[styles.segment, { backgroundColor: colors[color] }, animatedStyle]} />
  );
}

interface SegmentBarProps {
  segments: SegmentProps[];
  height?: number;
}

/** Shows proportions. The counts must also appear as text beside it. */
export function SegmentBar({ segments, height = 8 }: SegmentBarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {segments.map((segment) => segment.count > 0 && <Segment key={segment.color} {...segment} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 6, borderRadius: RADII.full },
});
