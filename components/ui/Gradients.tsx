import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function HeroGradient(props: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={[0, 0]}
      end={[1, 1]}
      {...props}
    />
  );
}

/** A rounded surface that fades from a tone's tint to the surface colour. */
export function TintGradient({ tone, style, ...props }: ViewProps & { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const tint = colors[`${tone}Tint`];
  return (
    <LinearGradient
      colors={[tint, colors.surface]}
      locations={[0.15, 1]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.tint, { borderColor: tint }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tint: { borderRadius: RADII.md, borderWidth: 1, overflow: 'hidden' },
});
