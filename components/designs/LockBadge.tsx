import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** Overlaps the top left corner of a design's tile. */
export function LockBadge(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      <Icon icon={LockIcon} color="onPrimary" size={14} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    left: 2,
    width: 30,
    height: 30,
    borderRadius: RADII.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
