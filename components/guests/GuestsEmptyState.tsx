import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { Confetti } from '@/components/ui/Confetti';
import { MessageText } from '@/components/ui/Message';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function GuestsEmptyState(): ReactElement {
  const { t } = useTranslation('guests');
  const { colors } = useTheme();
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <View style={styles.illustration}>
        <Confetti arrangement="surround" />
        <View style={[styles.halo, { backgroundColor: colors.primaryTint }]}>
          <Wren width="74%" />
        </View>
      </View>
      <MessageText title={t('empty.title')} message={t('empty.message')} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  illustration: { width: '72%', alignItems: 'center' },
  halo: {
    width: '70%',
    aspectRatio: 1,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
