import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { GUTTER, RADII, SIZES, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTabBarInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { Entrance } from './Entrance';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** Draws the toast that `showToast` set. */
export function ToastView(): ReactElement | null {
  const { colors, shadows } = useTheme();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { message, action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Entrance
      key={message}
      style={[
        styles.toast,
        !action && styles.passive,
        { backgroundColor: colors.toast, boxShadow: shadows.floating },
      ]}
    >
      <Text variant="subhead" color="onHero" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable aria-label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="label" color="heroAccent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </Entrance>
  );
}

/** Announces and dismisses each toast, and places it above a screen's last two rows of controls. */
export function ToastHost(): ReactElement {
  const bottom = useTabBarInset() + SIZES.touchTarget + SPACING.sm;
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView style={[styles.host, { bottom }]}>
      <ToastView />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.md },
  message: { flex: 1, padding: SPACING.lg },
  action: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, justifyContent: 'center' },
});
