import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardFan } from '@/components/designs/CardFan';
import { AspectFit } from '@/components/ui/AspectFit';
import { Confetti } from '@/components/ui/Confetti';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { PaidFeature } from '@/domain/plans';

const DESIGN_IDS = { left: 'folk-garden', center: 'unicorn-tale', right: 'winter-village' };

interface PaywallHeroProps {
  /** The locked feature that the user tried to use, if any. */
  feature: PaidFeature | undefined;
  onClose: () => void;
}

export function PaywallHero({ feature, onClose }: PaywallHeroProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const headline = t(`headlines.${feature ?? 'general'}`, { returnObjects: true });

  return (
    <Column gap="xs" style={styles.hero}>
      <AspectFit aspectRatio={1.7} style={styles.artwork}>
        <Confetti arrangement="surround" />
        <Column style={styles.fan}>
          <CardFan designIds={DESIGN_IDS} />
        </Column>
      </AspectFit>
      <Text role="heading" variant="title1" align="center">
        {headline.start} <Span color="primary">{headline.end}</Span>
      </Text>
      <Text variant="subhead" color="textMuted" align="center">
        {t('subtitle')}
      </Text>
      <IconButton
        label={t('common:close')}
        icon={XIcon}
        onPress={onClose}
        style={styles.closeButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingTop: SPACING.sm },
  artwork: { minHeight: 84, marginHorizontal: SPACING.xxl * 2, marginBottom: SPACING.md },
  fan: { width: '76%', alignSelf: 'center' },
  closeButton: { position: 'absolute', top: SPACING.sm },
});
