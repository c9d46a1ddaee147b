import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui/List';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CARD_ASPECT_RATIO, GUTTER, RADII, SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import { DesignThumbnail } from './DesignThumbnail';
import { LockBadge } from './LockBadge';

const SKELETON_TILE_COUNT = 6;

interface DesignGridProps {
  designs: Design[];
  /** The grid scrolls to its top when this changes. */
  resultKey?: string;
  header: ReactElement;
  emptyState?: ReactElement;
  isSubscribed: boolean;
  bottomInset: number;
  onSelect: (design: Design) => void;
}

export function DesignGrid({
  designs,
  resultKey,
  header,
  emptyState,
  isSubscribed,
  bottomInset,
  onSelect,
}: DesignGridProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const isLocked = (design: Design): boolean => design.premium && !isSubscribed;

  return (
    <List
      scrollResetKey={resultKey}
      data={designs}
      numColumns={2}
      initialNumToRender={2}
      horizontalInset={GUTTER / 2}
      bottomInset={bottomInset}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: design }) => (
        <Pressable
          aria-label={isLocked(design) ? t('lockedDesign', { title: design.title }) : design.title}
          onPress={() => onSelect(design)}
          style={styles.tile}
        >
          <DesignThumbnail design={design} />
          {isLocked(design) && <LockBadge />}
          <Row gap="xs">
            <Column fill>
              <Text variant="label" numberOfLines={1}>
                {design.title}
              </Text>
            </Column>
            {!isLocked(design) && (
              <Text variant="caption" color={design.premium ? 'primary' : 'textMuted'}>
                {t(design.premium ? 'premium' : 'free')}
              </Text>
            )}
          </Row>
        </Pressable>
      )}
    />
  );
}

export function DesignGridSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Column gap="md" style={styles.skeletonFilters}>
        <SkeletonBlock height={36} />
        <SkeletonBlock height={66} radius={RADII.md} />
      </Column>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock height="auto" radius={RADII.artwork} style={styles.skeletonCard} />
          <SkeletonBlock width="60%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -GUTTER / 2 },
  tile: { width: '50%', gap: 10, paddingHorizontal: GUTTER / 2, paddingBottom: SPACING.xl },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER / 2 },
  skeletonFilters: { width: '100%', paddingHorizontal: GUTTER / 2, paddingVertical: SPACING.lg },
  skeletonCard: { aspectRatio: CARD_ASPECT_RATIO },
});
