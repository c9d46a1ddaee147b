import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '@/components/ui/Carousel';
import { TintGradient } from '@/components/ui/Gradients';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ACCENT_TONES, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import { DESIGN_COLLECTIONS, type DesignCollection } from '@/domain/designCategories';
import { DesignThumbnail } from './DesignThumbnail';

interface CollectionCarouselProps {
  designs: Design[];
  onSelect: (collection: DesignCollection) => void;
}

export function getCollectionTone(collection: DesignCollection): Tone {
  return ACCENT_TONES[DESIGN_COLLECTIONS.indexOf(collection) % ACCENT_TONES.length] ?? 'primary';
}

/** A tile for each collection that `designs` include. */
export function CollectionCarousel({ designs, onSelect }: CollectionCarouselProps): ReactElement {
  const { t } = useTranslation('catalogue');

  return (
    <Carousel>
      {DESIGN_COLLECTIONS.map((collection) => {
        const members = designs.filter((design) => design.collection === collection);
        if (members.length === 0) return null;
        const title = t(`collections.${collection}`);
        const caption = t('designCount', { count: members.length });

        return (
          <Pressable
            key={collection}
            aria-label={`${title}, ${caption}`}
            onPress={() => onSelect(collection)}
          >
            <TintGradient tone={getCollectionTone(collection)} style={styles.tile}>
              <Row>
                {members[1] && (
                  <View style={styles.backCard}>
                    <DesignThumbnail design={members[1]} />
                  </View>
                )}
                <View style={styles.frontCard}>
                  <DesignThumbnail design={members[0]} />
                </View>
              </Row>
              <Column>
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
              </Column>
            </TintGradient>
          </Pressable>
        );
      })}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 9,
    paddingHorizontal: SPACING.md,
  },
  backCard: { width: 32, marginRight: -14, transform: [{ rotate: '-8deg' }] },
  frontCard: { width: 34, transform: [{ rotate: '6deg' }] },
});
