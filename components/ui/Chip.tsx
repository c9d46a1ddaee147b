import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a set of exclusive filters. */
export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.chip, colorStyle]}>
        {icon && <Icon icon={icon} color={foreground} size={15} />}
        <Text variant="label" weight={isSelected ? 'semiBold' : 'medium'} color={foreground}>
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACING.xs },
  chip: { gap: 6, minHeight: 36, paddingHorizontal: 14, borderRadius: RADII.full, borderWidth: 1 },
});
