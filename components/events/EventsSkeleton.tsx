import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { CARD_ASPECT_RATIO, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { EventRowFrame } from './EventRow';

const HERO_LINE_WIDTHS = ['40%', '70%', '90%', '100%'] as const;
const ROW_TITLE_WIDTHS = ['60%', '45%', '55%'] as const;

export function EventsSkeleton(): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface };
  return (
    <Skeleton style={styles.list}>
      <View style={[styles.hero, surfaceStyle]}>
        <Row gap="xxl" style={[styles.cover, { backgroundColor: colors.skeleton }]}>
          <View style={[styles.card, styles.translucent, surfaceStyle]}>
            <Wren width="50%" tintColor={colors.disabled} />
          </View>
          <Column fill gap="lg">
            {HERO_LINE_WIDTHS.map((width) => (
              <SkeletonBlock
                key={width}
                width={width}
                height={18}
                style={[styles.translucent, surfaceStyle]}
              />
            ))}
          </Column>
        </Row>
        <Column gap="md" style={styles.summary}>
          <SkeletonBlock height={8} />
          <SkeletonBlock width="80%" />
        </Column>
      </View>
      <SkeletonBlock width="30%" height={18} style={styles.sectionTitle} />
      {ROW_TITLE_WIDTHS.map((width) => (
        <EventRowFrame key={width} card={<SkeletonBlock height={70} radius={RADII.artwork} />}>
          <SkeletonBlock width={width} height={14} />
          <SkeletonBlock height={6} />
          <SkeletonBlock width="75%" height={10} />
        </EventRowFrame>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.xs },
  hero: { borderRadius: RADII.lg, overflow: 'hidden' },
  cover: { padding: SPACING.lg, paddingHorizontal: SPACING.xl },
  card: {
    width: '43%',
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-3deg' }],
  },
  translucent: { opacity: 0.7 },
  summary: { padding: SPACING.lg },
  sectionTitle: { marginVertical: SPACING.sm },
});
