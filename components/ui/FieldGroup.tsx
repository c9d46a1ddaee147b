import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

/** Draws one border around related fields, with a divider between them. */
export function FieldGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.inputBorder }]}
    >
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View style={index > 0 && [styles.nextRow, { borderColor: colors.divider }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

/** Places fields side by side, or stacks them when the system text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALE.constrained;
  const dividerStyle = [
    isStacked ? styles.nextRow : styles.nextCell,
    { borderColor: colors.divider },
  ];
  return (
    <View style={!isStacked && styles.row}>
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View style={[!isStacked && styles.cell, index > 0 && dividerStyle]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.md, borderWidth: 1 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  nextRow: { borderTopWidth: 1 },
  nextCell: { borderLeftWidth: 1 },
});
