import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TintGradient } from '@/components/ui/Gradients';
import { List } from '@/components/ui/List';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ACCENT_TONES, type Tone } from '@/constants/colors';
import { GUTTER, SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import { DESIGN_COLLECTIONS, type DesignCollection } from '@/domain/designCategories';
import { DesignThumbnail } from './DesignThumbnail';

interface CollectionTileProps {
  collection: DesignCollection;
  members: Design[];
  onSelect: (collection: DesignCollection) => void;
}

export function getCollectionTone(collection: DesignCollection): Tone {
  return ACCENT_TONES[DESIGN_COLLECTIONS.indexOf(collection) % ACCENT_TONES.length] ?? 'primary';
}

function CollectionTile({ collection, members, onSelect }: CollectionTileProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const title = t(`collections.${collection}`);
  const caption = t('designCount', { count: members.length });

  return (
    <Pressable aria-label={`${title}, ${caption}`} onPress={() => onSelect(collection)}>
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
}

/** A tile for each collection that `designs` include. Distant tiles load no thumbnails. */
export function CollectionCarousel({
  designs,
  onSelect,
}: Pick<CollectionTileProps, 'onSelect'> & { designs: Design[] }): ReactElement {
  const collections = DESIGN_COLLECTIONS.map((id) => ({
    id,
    members: designs.filter(({ collection }) => collection === id),
  })).filter(({ members }) => members.length > 0);

  return (
    <List
      horizontal
      data={collections}
      initialNumToRender={3}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      horizontalInset={GUTTER - SPACING.xs}
      bottomInset={0}
      renderItem={({ item }) => (
        <CollectionTile collection={item.id} members={item.members} onSelect={onSelect} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.xs,
    paddingVertical: 9,
    paddingHorizontal: SPACING.md,
  },
  backCard: { width: 32, marginRight: -14, transform: [{ rotate: '-8deg' }] },
  frontCard: { width: 34, transform: [{ rotate: '6deg' }] },
});
