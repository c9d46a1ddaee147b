import { randomUUID } from 'node:crypto';
import type { CallableRequest } from '@/domain/callables';
import type { CardContent } from '@/domain/card';
import type { DraftEvent, EventContent, PublishedEvent } from '@/domain/event';
import { getPastAt } from '@/domain/eventStatus';
import { createInvitedGuest, type Guest } from '@/domain/guest';
import type { Recipient } from '@/domain/recipient';
import { createDefaultReplyOptions, type ReplyOptions } from '@/domain/replyOptions';
import type { User } from '@/domain/user';
import { FREE_TIER } from '@/functions/src/subscriptions/deriveTier';

/** The time at which a test server's clock starts. */
export const TEST_NOW = '2027-05-01T16:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'dana@example.com',
    displayName: 'Dana Whitlock',
    ...FREE_TIER,
    recipientUsage: null,
    receivesDigest: true,
    boardReadTimes: {},
    favoriteDesignIds: [],
    deletion: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

/** Everything is off by default, the reminders too. */
export function buildReplyOptions(overrides: Partial<ReplyOptions> = {}): ReplyOptions {
  return {
    ...createDefaultReplyOptions(),
    reminders: { pending: false, attending: false },
    ...overrides,
  };
}

export function buildCardContent(overrides: Partial<CardContent> = {}): CardContent {
  return {
    kind: 'card',
    designId: 'cake-for-you',
    recipientName: 'Ivy',
    senderName: 'Auntie Dana',
    message: 'One whole year of you!',
    wording: {},
    photo: null,
    sendAt: null,
    timeZone: 'America/New_York',
    thankYou: null,
    ...overrides,
  };
}

/** Saturday, May 15, 2027, 2 to 4 PM in New York. */
export function buildContent(overrides: Partial<EventContent> = {}) {
  return {
    kind: 'invitation',
    designId: 'dino-roar',
    title: 'Theo is turning 4',
    hostName: 'Dana',
    startsAt: '2027-05-15T18:00:00.000Z',
    endsAt: '2027-05-15T20:00:00.000Z',
    timeZone: 'America/New_York',
    location: '48 Fernhollow Lane',
    details: 'Dino dig in the garden, then cake.',
    rsvpDeadline: null,
    allDayDate: null,
    replyOptions: buildReplyOptions(),
    wording: {},
    photo: null,
    note: '',
    ...overrides,
  } as EventContent & { startsAt: string };
}

export function buildEmailRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: randomUUID(),
    name: 'Aisha Bello',
    email: 'aisha@example.com',
    phoneE164: null,
    channel: 'email',
    ...overrides,
  };
}

export function buildSmsRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: randomUUID(),
    name: 'Ben Carter',
    email: null,
    phoneE164: '+12025550112',
    channel: 'sms',
    ...overrides,
  };
}

export function buildRecipients(count: number): Recipient[] {
  return Array.from({ length: count }, (_, index) =>
    buildEmailRecipient({ name: `Guest ${index}`, email: `guest${index}@example.com` }),
  );
}

export function buildGuest(overrides: Partial<Guest> = {}): Guest {
  return { ...createInvitedGuest(buildEmailRecipient(), randomUUID(), TEST_NOW), ...overrides };
}

export function buildUploadRequest(
  overrides: Partial<CallableRequest<'uploadDraft'>> = {},
): CallableRequest<'uploadDraft'> {
  return {
    draftId: randomUUID(),
    baseVersion: 0,
    revision: { copyId: randomUUID(), editCount: 1 },
    content: buildContent(),
    guests: [buildEmailRecipient()],
    ...overrides,
  };
}

function buildStoredEvent() {
  const ownerId = randomUUID();
  return {
    ...buildContent(),
    id: randomUUID(),
    ownerId,
    memberIds: [ownerId],
    version: 1,
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
  };
}

export function buildDraftEvent(overrides: Partial<DraftEvent> = {}): DraftEvent {
  return {
    ...buildStoredEvent(),
    status: 'draft',
    draftGuests: [],
    draftRevision: { copyId: randomUUID(), editCount: 1 },
    ...overrides,
  };
}

export function buildPublishedEvent(overrides: Partial<PublishedEvent> = {}): PublishedEvent {
  const event = { ...buildStoredEvent(), ...overrides };
  return {
    status: 'sent',
    sentAt: TEST_NOW,
    pastAt: getPastAt(event),
    hostEmail: 'dana@example.com',
    changes: [],
    cancellationNote: '',
    shareLink: null,
    reminderTimes: { pending: null, attending: null },
    ...event,
  };
}
