import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { Column } from './Stack';

interface ActionBarProps {
  /** Separates the bar from a list that scrolls above it. */
  hasSurface?: boolean;
  children: ReactNode;
}

/** Pins a screen's main actions within reach of the thumb. */
export function ActionBar({ hasSurface = false, children }: ActionBarProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  };
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }, hasSurface && surfaceStyle]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER, paddingTop: SPACING.md } });
