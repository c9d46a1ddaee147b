import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/constants/layout';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** Returns the padding that keeps a screen's last control clear of the home bar or the keyboard. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? SPACING.md : Math.max(bottom + SPACING.xs, SPACING.lg);
}

/** Returns the padding that keeps a tab's last content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + SIZES.tabBar + SPACING.lg;
}

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}
