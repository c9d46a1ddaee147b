import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative. The control or the text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
