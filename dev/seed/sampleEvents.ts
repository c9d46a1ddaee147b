import type { EventContent } from '@/domain/event';
import type { RsvpStatus } from '@/domain/rsvp';

export interface SampleEvent extends Pick<
  EventContent,
  'designId' | 'title' | 'location' | 'details'
> {
  /** Negative for a past event. */
  daysUntilStart: number;
  guestCounts: Record<RsvpStatus, number>;
}

/** Its invitations go through the delivery queue, so they are in the inbox. */
export const NEXT_EVENT: SampleEvent = {
  designId: 'dino-roar',
  title: 'Theo is turning 4',
  location: '48 Fernhollow Lane',
  details: 'Dino dig in the garden, then cake. Brothers and sisters are welcome.',
  daysUntilStart: 12,
  guestCounts: { yes: 14, maybe: 2, no: 3, pending: 5 },
};

export const OTHER_SENT_EVENTS: SampleEvent[] = [
  {
    designId: 'over-the-moon',
    title: 'Priya’s baby shower',
    location: 'The Glasshouse, 5 Wren Street',
    details: 'Please bring a favourite picture book instead of a card.',
    daysUntilStart: 34,
    guestCounts: { yes: 11, maybe: 3, no: 1, pending: 7 },
  },
  {
    designId: 'lets-roll',
    title: 'Juno is turning 8',
    location: 'Moonbeam Roller Rink',
    details: 'Skates and pizza are on us. Bring socks!',
    daysUntilStart: 54,
    guestCounts: { yes: 4, maybe: 1, no: 1, pending: 10 },
  },
  {
    designId: 'give-thanks',
    title: 'Harvest supper',
    location: '48 Fernhollow Lane',
    details: '',
    daysUntilStart: -44,
    guestCounts: { yes: 9, maybe: 0, no: 2, pending: 1 },
  },
];

export const DRAFT_EVENT: SampleEvent = {
  designId: 'folk-garden',
  title: 'Street picnic',
  location: 'Elm Park',
  details: '',
  daysUntilStart: 80,
  guestCounts: { yes: 0, maybe: 0, no: 0, pending: 9 },
};

export const REPLY_NOTES = {
  yes: ['Yay! No peanuts for Zara.', '', 'We can’t wait!', '', ''],
  maybe: ['Depends on swim class!', ''],
  no: ['So sorry, we’re away that weekend.', ''],
};
