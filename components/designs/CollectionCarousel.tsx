import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '@/components/ui/Carousel';
import { TintGradient } from '@/components/ui/Gradients';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ACCENT_TONES } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { filterCompositions } from '@/domain/catalogueSearch';
import { DESIGN_COLLECTIONS } from '@/domain/designCategories';
import { useTheme } from '@/hooks/useTheme';
import type { FilterProps } from './CatalogueFilters';
import { DesignThumbnail } from './DesignThumbnail';

/** A tile for each collection that has matching designs. Pressing the selected one clears it. */
export function CollectionCarousel({ designs, filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { colors } = useTheme();
  const compositions = filterCompositions(designs, { ...filter, collection: null });

  return (
    <Carousel>
      {DESIGN_COLLECTIONS.map((collection, index) => {
        const members = compositions.filter((design) => design.collection === collection);
        const isSelected = collection === filter.collection;
        if (members.length === 0 && !isSelected) return null;
        const title = t(`collections.${collection}`);
        const caption = t('designCount', { count: members.length });

        return (
          <Pressable
            key={collection}
            role="checkbox"
            aria-label={`${title}, ${caption}`}
            aria-checked={isSelected}
            onPress={() => onChange({ ...filter, collection: isSelected ? null : collection })}
          >
            <TintGradient
              tone={ACCENT_TONES[index % ACCENT_TONES.length] ?? 'primary'}
              style={[styles.tile, isSelected && { borderColor: colors.primary }]}
            >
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
              {isSelected && <Icon icon={XIcon} color="primary" size={16} />}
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
