import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const INTERFACE_FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof INTERFACE_FONT_ASSETS>;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  countdown: { fontFamily: bold, fontSize: 44, lineHeight: 48, letterSpacing: -1.8 },
  display: { fontFamily: bold, fontSize: 32, lineHeight: 37, letterSpacing: -1 },
  title1: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  title2: { fontFamily: bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.55 },
  title3: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.35 },
  headline: { fontFamily: semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.25 },
  input: { fontFamily: medium, fontSize: 16, letterSpacing: -0.25 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 18, letterSpacing: -0.15 },
  subhead: { fontFamily: regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.15 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.08 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = {
  default: 2,
  /** For text inside a shape of fixed size, and for text that is already large. */
  constrained: 1.3,
};
