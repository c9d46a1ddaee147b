import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface ListCellProps {
  index: number;
  itemCount: number;
  /** The divider starts after a row's leading avatar or icon. */
  hasLeading?: boolean;
  children: ReactNode;
}

/** One row's share of a rounded list surface, so that a virtualised list looks like one panel. */
export function ListCell({
  index,
  itemCount,
  hasLeading = true,
  children,
}: ListCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {children}
      {index > 0 && (
        <View
          style={[
            styles.divider,
            hasLeading && styles.afterLeading,
            { backgroundColor: colors.divider },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.md, borderTopRightRadius: RADII.md },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.md,
    borderBottomRightRadius: RADII.md,
  },
  divider: { position: 'absolute', top: 0, left: 14, right: 0, height: 1 },
  afterLeading: { left: 64 },
});
