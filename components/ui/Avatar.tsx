import UserIcon from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT_TONES, type ColorName, type Tone } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/layout';
import { getInitials } from '@/domain/personNames';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Span } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to an accent that is always the same for one name. */
  tone?: Tone;
  background?: ColorName;
}

export function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ACCENT_TONES[checksum % ACCENT_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  size = SIZES.avatar,
  tone = selectTone(name),
  background = `${tone}Tint`,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initials ? (
        <Span
          color={tone}
          weight="semiBold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36 }}
        >
          {initials}
        </Span>
      ) : (
        <Icon icon={UserIcon} color={tone} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
