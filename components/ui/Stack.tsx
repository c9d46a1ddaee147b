import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Centres its children vertically. */
export function Row({ style, ...props }: StackProps): ReactElement {
  return <Column style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
