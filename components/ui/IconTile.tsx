import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  background?: ColorName;
  size?: number;
}

export function IconTile({
  icon,
  tone,
  background = `${tone}Tint`,
  size = 36,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.max(RADII.sm, size / 3),
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
