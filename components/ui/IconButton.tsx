import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const ICON_COLORS = {
  surface: 'text',
  hero: 'onHero',
  plain: 'textMuted',
  primary: 'onPrimary',
  tint: 'primary',
  error: 'error',
} as const;

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' && {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          borderWidth: 1,
        },
        variant === 'hero' && { backgroundColor: colors.heroFill },
        variant === 'primary' && { backgroundColor: isDisabled ? colors.fill : colors.primary },
        variant === 'tint' && { backgroundColor: colors.primaryTint },
        variant === 'error' && { backgroundColor: colors.surface },
        style,
      ]}
    >
      <Icon icon={icon} color={isDisabled ? 'inputBorder' : ICON_COLORS[variant]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
