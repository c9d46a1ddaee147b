import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Appearance {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'primary', background: 'surface', border: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  text: { foreground: 'primary' },
  hero: { foreground: 'onHero', background: 'heroFill' },
  destructive: { foreground: 'error', background: 'errorTint' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  /** Names the target for screen readers, where several rows have the same button. */
  hint?: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getDisabledAppearance({ background }: Appearance): Appearance {
  return { foreground: 'textMuted', background: background && 'disabled' };
}

export function Button({
  label,
  hint,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { foreground, background, border }: Appearance = isDisabled
    ? getDisabledAppearance(APPEARANCES[variant])
    : APPEARANCES[variant];
  const iconSize = size === 'small' ? SIZES.smallIcon : SIZES.icon;

  return (
    <Pressable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        border && { borderColor: colors[border], borderWidth: 1 },
        background === 'primary' && { boxShadow: shadows.button },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={iconSize} />}
      <Text
        variant={size === 'small' ? 'label' : 'headline'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={iconSize} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  regular: { minHeight: SIZES.button, borderRadius: RADII.md, gap: SPACING.sm },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.sm, gap: SPACING.xs },
  unfilled: { minWidth: SIZES.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
