import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from '@/constants/colors';
import { SHADOWS, type Shadows } from '@/constants/shadows';
import { usePreferenceStore } from '@/stores/preferenceStore';

interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: Shadows;
}

const LIGHT_THEME: Theme = { isDark: false, colors: COLORS.light, shadows: SHADOWS.light };
const DARK_THEME: Theme = { isDark: true, colors: COLORS.dark, shadows: SHADOWS.dark };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = usePreferenceStore((preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
