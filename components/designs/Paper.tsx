import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_ASPECT_RATIO, RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export interface PaperProps {
  shadow?: 'artwork' | 'thumbnail';
  children?: ReactNode;
}

/** A 5:7 sheet with a paper shadow. It takes the width of its parent. */
export function Paper({ shadow = 'artwork', children }: PaperProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.paper, { backgroundColor: colors.skeleton, boxShadow: shadows[shadow] }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: '100%', aspectRatio: CARD_ASPECT_RATIO, borderRadius: RADII.artwork },
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.artwork,
    overflow: 'hidden',
  },
});
