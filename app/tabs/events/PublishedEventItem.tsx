import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { MainNavigation } from '@/app/navigation/routes';
import { EventHero } from '@/components/events/EventHero';
import { EventRow } from '@/components/events/EventRow';
import type { PublishedEvent } from '@/domain/event';
import type { Instant } from '@/domain/primitives';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useRsvpSummary } from '@/hooks/useEvents';
import { useGuestPrefetch } from '@/hooks/useGuests';
import { useSession } from '@/hooks/useSession';

interface PublishedEventItemProps {
  event: PublishedEvent;
  now: Instant;
  isNext: boolean;
}

/**
 * Each item loads its own summary, so only the events on screen have a listener. It is memoized
 * because the list renders at every keystroke in a draft.
 */
export const PublishedEventItem = memo(function PublishedEventItem({
  event,
  now,
  isNext,
}: PublishedEventItemProps): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const template = useDesignTemplate(event.designId).data;
  const summary = useRsvpSummary(event.id).data;
  const { userId } = useSession();
  useGuestPrefetch(event, now);
  const Item = isNext ? EventHero : EventRow;

  return (
    <Item
      event={event}
      template={template}
      summary={summary}
      now={now}
      isCoHost={event.ownerId !== userId}
      onPress={() => navigation.navigate('EventDashboard', { eventId: event.id })}
    />
  );
});
