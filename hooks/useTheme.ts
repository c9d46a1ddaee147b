import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from '@/constants/colors';
import { SHADOWS, type Shadows } from '@/constants/shadows';

interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: Shadows;
}

const LIGHT_THEME: Theme = { isDark: false, colors: COLORS.light, shadows: SHADOWS.light };
const DARK_THEME: Theme = { isDark: true, colors: COLORS.dark, shadows: SHADOWS.dark };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
