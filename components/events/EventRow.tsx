import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemCard } from '@/components/designs/ItemCard';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { formatZonedDate } from '@/domain/dateFormat';
import type { DesignTemplate } from '@/domain/design';
import type { PublishedEvent } from '@/domain/event';
import { getCurrentStatus } from '@/domain/eventStatus';
import { joinLines } from '@/domain/joinLines';
import type { Instant } from '@/domain/primitives';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import { CompactRsvpSummary, describeSummary, SaveTheDateSummary } from './RsvpSummaryView';

export interface EventItemProps {
  event: PublishedEvent;
  template: DesignTemplate | undefined;
  summary: RsvpSummary | undefined;
  now: Instant;
  isCoHost: boolean;
  onPress: () => void;
}

/** The shape that event rows, draft rows and their skeletons share. */
export function EventRowFrame({
  card,
  children,
}: {
  card: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Surface style={styles.frame}>
      <View style={styles.card}>{card}</View>
      <Column fill gap="sm">
        {children}
      </Column>
    </Surface>
  );
}

export function EventRow({
  event,
  template,
  summary,
  now,
  isCoHost,
  onPress,
}: EventItemProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const isCancelled = event.status === 'cancelled';
  const Summary = event.kind === 'saveTheDate' ? SaveTheDateSummary : CompactRsvpSummary;
  const title = joinLines(event.title);
  const date = formatZonedDate(
    event.startsAt,
    event.timeZone,
    getCurrentStatus(event, now) === 'sent' ? 'short' : 'shortWithYear',
  );
  return (
    <Pressable
      aria-label={[
        title,
        date,
        ...(isCancelled ? [t('status.cancelled')] : describeSummary(event, summary)),
      ].join(', ')}
      onPress={onPress}
    >
      <EventRowFrame card={<ItemCard content={event} template={template} shadow="thumbnail" />}>
        <Row gap="sm">
          <Column fill>
            <Text variant="headline" numberOfLines={2}>
              {attachShortLastWord(title)}
            </Text>
          </Column>
          <Text
            variant="footnote"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {date}
          </Text>
        </Row>
        {!isCancelled && <Summary summary={summary} />}
        {(isCancelled || isCoHost) && (
          <Row gap="xs">
            {isCancelled && (
              <Badge label={t('status.cancelled')} tone="error" icon={CalendarXIcon} />
            )}
            {isCoHost && <Badge label={t('coHost')} tone="turquoise" icon={UsersIcon} />}
          </Row>
        )}
      </EventRowFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
    paddingLeft: SPACING.md,
    paddingRight: 14,
  },
  card: { width: 50 },
});
