import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getDeliveryProgress } from '@/domain/delivery';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { useTheme } from '@/hooks/useTheme';

interface DeliveryProgressCardProps {
  event: PublishedEvent;
  guests: Guest[];
  isUpcoming: boolean;
}

/** Shows messages going out, and confirms the invitations until the first reply arrives. */
export function DeliveryProgressCard({
  event,
  guests,
  isUpcoming,
}: DeliveryProgressCardProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { colors } = useTheme();
  const deliveries = guests.map(({ delivery }) => delivery);
  const { queuedCount, sentCount, undeliveredCount, totalCount } = getDeliveryProgress(deliveries);

  if (queuedCount === 0) {
    const isAwaitingFirstReply =
      isUpcoming && sentCount > 0 && guests.every(({ rsvp }) => rsvp === 'pending');
    return isAwaitingFirstReply ? (
      <Banner
        tone="success"
        icon={CircleCheckIcon}
        title={t(`delivery.done.${event.kind}`, { count: sentCount })}
        message={t('delivery.doneMessage')}
      />
    ) : null;
  }

  const title = t(event.status === 'cancelled' ? 'delivery.cancelling' : 'delivery.sending');
  const isRetrying = deliveries.some(
    ({ status, failureReason }) => status === 'queued' && failureReason,
  );
  return (
    <Surface
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuenow={sentCount}
      aria-valuemax={totalCount}
      style={styles.card}
    >
      <Row gap="sm">
        <ActivityIndicator color={colors.primary} />
        <Column fill>
          <Text variant="label">{title}</Text>
        </Column>
        <Text variant="footnote" color="textMuted">
          {t('delivery.progress', { count: queuedCount })}
        </Text>
      </Row>
      <SegmentBar
        height={6}
        segments={[
          { color: 'primary', count: sentCount },
          { color: 'rsvpNo', count: undeliveredCount },
          { color: 'rsvpPending', count: queuedCount },
        ]}
      />
      <Text variant="caption" color="textMuted">
        {t(isRetrying ? 'delivery.retrying' : 'delivery.background')}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
