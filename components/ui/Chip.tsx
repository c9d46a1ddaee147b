import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

const SELECTED_COLORS = {
  radio: { foreground: 'onPrimary', background: 'primary' },
  checkbox: { foreground: 'primary', background: 'primaryTint' },
} as const;

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** A `checkbox` is independent of the chips around it. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const selected = SELECTED_COLORS[role];
  const foreground = isSelected ? selected.foreground : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors[selected.background], borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Pressable
      role={role}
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
