import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function Surface({ style, ...props }: ViewProps): ReactElement {
  const { colors, shadows } = useTheme();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    boxShadow: shadows.surface,
  };
  return <View style={[styles.surface, themedStyle, style]} {...props} />;
}

/** A surface that rises from the bottom edge of the screen. */
export function BottomPanel({ style, ...props }: ViewProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, boxShadow: shadows.floating },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.md, borderWidth: 1 },
  panel: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
});
