import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} strokeWidth={2.5} />}
      <Text
        variant="caption"
        weight="semiBold"
        color={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, paddingHorizontal: 9, borderRadius: RADII.full },
});
