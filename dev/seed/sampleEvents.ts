import type { EventContent } from '@/domain/event';
import type { RsvpStatus } from '@/domain/rsvp';

export interface SampleEvent extends Pick<
  EventContent,
  'designId' | 'title' | 'location' | 'details'
> {
  /** Negative for a past event. */
  daysUntilStart: number;
  guestCounts: Record<RsvpStatus, number>;
  /** `queued` invitations reach the inbox. By default they are only recorded as sent. */
  state?: 'draft' | 'queued' | 'cancelled';
  kind?: EventContent['kind'];
  /** Its replies name children and allergies. */
  isChildParty?: boolean;
}

export const FREE_HOST_EVENTS: SampleEvent[] = [
  {
    designId: 'dino-roar',
    title: 'Theo is turning 4',
    location: '48 Fernhollow Lane',
    details: 'Dino dig in the garden, then cake. Brothers and sisters are welcome.',
    daysUntilStart: 12,
    guestCounts: { yes: 14, maybe: 2, no: 3, pending: 5 },
    state: 'queued',
    isChildParty: true,
  },
  {
    designId: 'over-the-moon',
    title: 'Priya’s baby shower',
    location: 'The Glasshouse, 5 Wren Street',
    details: 'Please bring a favorite picture book instead of a card.',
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
    designId: 'harvest-wreath',
    title: 'Harvest supper',
    location: '48 Fernhollow Lane',
    details: '',
    daysUntilStart: -44,
    guestCounts: { yes: 9, maybe: 0, no: 2, pending: 1 },
  },
  {
    designId: 'hand-tied',
    kind: 'saveTheDate',
    title: 'Kate and Rob',
    location: '',
    details: '',
    daysUntilStart: 240,
    guestCounts: { yes: 0, maybe: 0, no: 0, pending: 18 },
  },
  {
    designId: 'under-the-sea',
    title: 'Splash park playdate',
    location: 'Heron Lake',
    details: '',
    daysUntilStart: 20,
    guestCounts: { yes: 3, maybe: 1, no: 0, pending: 2 },
    state: 'cancelled',
  },
  {
    designId: 'folk-garden',
    title: 'Street picnic',
    location: 'Elm Park',
    details: '',
    daysUntilStart: 80,
    guestCounts: { yes: 0, maybe: 0, no: 0, pending: 9 },
    state: 'draft',
  },
];

export const SUBSCRIBED_HOST_EVENTS: SampleEvent[] = [
  {
    designId: 'make-a-wish',
    title: 'Amara is turning 6',
    location: 'Maple Hall, 12 Orchard Road',
    details: 'A magic show at three, then candles and cake.',
    daysUntilStart: 9,
    isChildParty: true,
    guestCounts: { yes: 12, maybe: 2, no: 2, pending: 4 },
  },
  {
    designId: 'rose-arbor',
    title: 'Nana and Pop’s 40th',
    location: 'Larkspur Gardens',
    details: 'Tea and toasts under the roses. No gifts, please.',
    daysUntilStart: 47,
    guestCounts: { yes: 8, maybe: 1, no: 1, pending: 12 },
  },
  {
    designId: 'give-thanks',
    title: 'Friendsgiving',
    location: '7 Alder Court',
    details: '',
    daysUntilStart: -51,
    guestCounts: { yes: 11, maybe: 0, no: 3, pending: 0 },
  },
];

/** Their premium designs were chosen before the plan ended. */
export const LAPSED_HOST_EVENTS: SampleEvent[] = [
  {
    designId: 'ships-ahoy',
    title: 'Mateo is turning 5',
    location: 'The Boathouse, Heron Lake',
    details: 'A treasure hunt by the water. Bring boots!',
    daysUntilStart: 16,
    isChildParty: true,
    guestCounts: { yes: 7, maybe: 2, no: 1, pending: 5 },
  },
  {
    designId: 'al-fresco',
    title: 'Class potluck lunch',
    location: '23 Juniper Street',
    details: '',
    daysUntilStart: 40,
    guestCounts: { yes: 0, maybe: 0, no: 0, pending: 6 },
    state: 'draft',
  },
];

export const REPLY_NOTES = {
  yes: ['Yay! No peanuts for Zara.', '', 'We can’t wait!', '', ''],
  maybe: ['Depends on swim class!', ''],
  no: ['So sorry, we’re away that weekend.', ''],
};

/** By guest index. */
export const CHILD_NAMES = [
  'Zara',
  'Finn',
  'Léa and Hugo',
  'Nico',
  'Luca',
  'Sami',
  'Noah and Mia',
  'Ada',
  'Kai',
  'Isla',
  'Hana and Ren',
  'Gia',
  'Rhea',
  'Otis',
  'Layla',
  'Dev',
];

/** By guest index. Other guests answered "none". */
export const ALLERGIES: Record<number, string | null> = {
  0: 'Peanuts',
  6: 'Dairy (Noah)',
  11: null,
};
