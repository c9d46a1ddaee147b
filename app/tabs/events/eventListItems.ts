import type { Draft } from '@/domain/draft';
import type { EventDocument, PublishedEvent } from '@/domain/event';
import { partitionEvents } from '@/domain/eventStatus';
import type { Instant } from '@/domain/primitives';

type SectionName = 'upcoming' | 'drafts' | 'past';

export type EventListItem =
  | { type: 'header'; id: SectionName }
  | { type: 'planPrompt'; id: 'planPrompt' }
  | { type: 'draft'; id: string; draft: Draft }
  | { type: 'next' | 'upcoming' | 'past'; id: string; event: PublishedEvent };

function createSection(name: SectionName, items: EventListItem[]): EventListItem[] {
  return items.length > 0 ? [{ type: 'header', id: name }, ...items] : [];
}

/** Orders the Events tab: the next event, then upcoming events, drafts and past events. */
export function listEventItems(
  events: EventDocument[],
  drafts: Draft[],
  now: Instant,
): EventListItem[] {
  const { upcoming, past } = partitionEvents(
    events.filter((event) => event.status !== 'draft'),
    now,
  );
  if (upcoming.length + drafts.length + past.length === 0) return [];

  const [nextEvent, ...laterEvents] = upcoming;
  const upcomingItems = laterEvents.map((event): EventListItem => ({
    type: 'upcoming',
    id: event.id,
    event,
  }));
  return [
    ...(nextEvent ? [{ type: 'next', id: nextEvent.id, event: nextEvent } as const] : []),
    ...createSection(
      'upcoming',
      upcomingItems.length > 0 ? upcomingItems : [{ type: 'planPrompt', id: 'planPrompt' }],
    ),
    ...createSection(
      'drafts',
      drafts.map((draft) => ({ type: 'draft', id: `draft-${draft.id}`, draft })),
    ),
    ...createSection(
      'past',
      past.map((event) => ({ type: 'past', id: event.id, event })),
    ),
  ];
}
