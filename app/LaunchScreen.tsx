import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { useTheme } from '@/hooks/useTheme';

/** Continues the native splash screen while fonts and the session load. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.screen, { backgroundColor: colors.backgroundMiddle }]}
    >
      <Wren width={150} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
