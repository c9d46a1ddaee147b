import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/brand/Wren';
import { CardFan } from '@/components/designs/CardFan';
import { AspectFit } from '@/components/ui/AspectFit';
import { Confetti } from '@/components/ui/Confetti';
import { Entrance } from '@/components/ui/Entrance';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Row } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';

const DESIGN_IDS = { left: 'main-squeeze', center: 'blast-off', right: 'lets-roll' };

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <Row gap="sm" style={styles.brand}>
        <AppIcon size={36} />
        <Text variant="title2">{t('common:appName')}</Text>
      </Row>
      <AspectFit aspectRatio={1.1}>
        {!isKeyboardVisible && (
          <Entrance style={styles.artwork}>
            <Confetti arrangement="surround" />
            <CardFan designIds={DESIGN_IDS} />
          </Entrance>
        )}
      </AspectFit>
      <Entrance staggerIndex={1} style={styles.headline}>
        <Text role="heading" variant="display" align="center">
          {t('signIn.headlineStart')}
          {'\n'}
          <Span color="primary">{t('signIn.headlineEnd')}</Span>
        </Text>
        <Text color="textMuted" align="center" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </Entrance>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  brand: { justifyContent: 'center' },
  artwork: { flex: 1, justifyContent: 'center' },
  headline: { alignItems: 'center', gap: SPACING.sm },
  tagline: { maxWidth: 260 },
});
