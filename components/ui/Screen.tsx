import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  /** The children then apply the top inset themselves. */
  extendsUnderStatusBar?: boolean;
  children?: ReactNode;
}

/** The background of every screen. It keeps content clear of the status bar and the keyboard. */
export function Screen({ extendsUnderStatusBar = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.backgroundMiddle, colors.backgroundBottom]}
      locations={[0, 0.7, 1]}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, !extendsUnderStatusBar && { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
