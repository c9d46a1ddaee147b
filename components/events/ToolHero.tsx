import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { HeroGradient } from '@/components/ui/Gradients';
import { Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';

/** The summary at the top of an event's tool, beside a thumbnail of its card. */
export function ToolHero({
  event,
  children,
}: {
  event: PublishedEvent;
  children: ReactNode;
}): ReactElement {
  return (
    <HeroGradient style={styles.hero}>
      <Row fill gap="md">
        {children}
      </Row>
      <View style={styles.card}>
        <ItemThumbnail content={event} />
      </View>
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.lg,
  },
  card: { width: 60, transform: [{ rotate: '5deg' }] },
});
