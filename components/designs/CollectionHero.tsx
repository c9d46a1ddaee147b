import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TintGradient } from '@/components/ui/Gradients';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, RADII, SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import type { DesignCollection } from '@/domain/designCategories';
import { getCollectionTone } from './CollectionCarousel';
import { DesignThumbnail } from './DesignThumbnail';

export function CollectionHero({
  collection,
  designs,
}: {
  collection: DesignCollection;
  designs: Design[];
}): ReactElement {
  const { t } = useTranslation('catalogue');

  return (
    <TintGradient tone={getCollectionTone(collection)} style={styles.hero}>
      <Column fill gap="xs">
        <Text role="heading" variant="title2">
          {t(`collections.${collection}`)}
        </Text>
        <Text variant="subhead" color="textMuted">
          {t(`collectionDescriptions.${collection}`)}
        </Text>
      </Column>
      <Row aria-hidden>
        <View style={styles.backCard}>
          <DesignThumbnail design={designs.at(-1)} />
        </View>
        <View style={styles.frontCard}>
          <DesignThumbnail design={designs.at(-2) ?? designs[0]} />
        </View>
      </Row>
    </TintGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    padding: SPACING.xl,
    borderRadius: RADII.lg,
  },
  backCard: { width: 62, marginRight: -30, transform: [{ rotate: '-9deg' }] },
  frontCard: { width: 68, transform: [{ rotate: '6deg' }] },
});
