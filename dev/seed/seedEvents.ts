import { randomUUID } from 'node:crypto';
import { EMPTY_ANSWERS } from '@/domain/answers';
import type { DraftEvent } from '@/domain/event';
import { changeSchedule } from '@/domain/eventSchedule';
import { createInvitedGuest, type Guest } from '@/domain/guest';
import { addCalendarDays, toLocalDateTime } from '@/domain/localDateTime';
import { getFirstName } from '@/domain/personNames';
import { addDuration, DAY_MS, HOUR_MS, type Instant } from '@/domain/primitives';
import { createDefaultReplyOptions } from '@/domain/replyOptions';
import { RSVP_STATUSES, type RsvpStatus } from '@/domain/rsvp';
import { summarizeReplies } from '@/domain/rsvpSummary';
import type { Dependencies } from '@/functions/src/dependencies';
import { publishDraft } from '@/functions/src/invitations/publishDraft';
import { sendInvitations } from '@/functions/src/invitations/sendInvitations';
import { ALLERGIES, CHILD_NAMES, REPLY_NOTES, type SampleEvent } from './sampleEvents';
import { SAMPLE_PEOPLE } from './samplePeople';
import type { TestAccount } from './testAccounts';

const EMPTY_SCHEDULE = {
  startsAt: null,
  endsAt: null,
  timeZone: 'America/New_York',
  rsvpDeadline: null,
  allDayDate: null,
};

type SampleReply = Pick<Guest, 'rsvp' | 'adults' | 'kids' | 'note' | 'respondedAt'> &
  Partial<Guest>;

function listStatuses({ guestCounts }: SampleEvent): RsvpStatus[] {
  return RSVP_STATUSES.flatMap((status) => Array<RsvpStatus>(guestCounts[status]).fill(status));
}

function createReply(
  rsvp: RsvpStatus,
  index: number,
  { createdAt: sentAt, replyOptions }: DraftEvent,
): SampleReply {
  const openedAt = addDuration(sentAt, HOUR_MS);
  if (rsvp === 'pending')
    return {
      rsvp,
      adults: 0,
      kids: 0,
      note: '',
      respondedAt: null,
      openedAt: index % 2 === 0 ? openedAt : null,
    };

  const { [index]: allergies = '' } = ALLERGIES;
  const notes = REPLY_NOTES[rsvp];
  return {
    rsvp,
    adults: rsvp === 'no' ? 0 : 2 - (index % 2),
    kids: rsvp === 'no' ? 0 : 1 + Number(index % 4 === 2),
    note: notes[index % notes.length] ?? '',
    answers: replyOptions.asksChildNames
      ? {
          ...EMPTY_ANSWERS,
          childNames: CHILD_NAMES[index] ?? '',
          allergies,
          dayPhone: allergies ? `+12025550${160 + index}` : null,
        }
      : EMPTY_ANSWERS,
    openedAt,
    respondedAt: addDuration(sentAt, (40 - ((index * 11) % 19)) * HOUR_MS),
  };
}

function createDraftEvent(sample: SampleEvent, host: TestAccount, now: Instant): DraftEvent {
  const {
    daysUntilStart,
    guestCounts,
    state,
    isChildParty,
    kind = 'invitation',
    ...content
  } = sample;
  const date = addCalendarDays(toLocalDateTime(now, EMPTY_SCHEDULE.timeZone).date, daysUntilStart);
  const createdAt = addDuration(now, Math.min(-2, daysUntilStart - 14) * DAY_MS);
  return {
    ...content,
    ...changeSchedule(EMPTY_SCHEDULE, {
      date,
      startTime: '14:00',
      endTime: '16:00',
      isAllDay: kind === 'saveTheDate',
      deadlineDate: kind === 'invitation' ? addCalendarDays(date, -7) : null,
    }),
    kind,
    replyOptions: createDefaultReplyOptions(isChildParty ? 'childBirthday' : undefined),
    hostName: getFirstName(host.displayName),
    wording: {},
    photo: null,
    note: '',
    id: randomUUID(),
    ownerId: host.id,
    memberIds: [host.id],
    status: 'draft',
    version: 1,
    createdAt,
    updatedAt: createdAt,
    draftGuests: SAMPLE_PEOPLE.slice(0, listStatuses(sample).length).map((person) => ({
      ...person,
      id: randomUUID(),
    })),
    draftRevision: { copyId: randomUUID(), editCount: 1 },
  };
}

async function recordReplies(
  { database }: Dependencies,
  draft: DraftEvent,
  sample: SampleEvent,
): Promise<void> {
  const replies = listStatuses(sample).map((status, index) => createReply(status, index, draft));
  const batch = database.firestore
    .batch()
    .set(database.getRsvpSummary(draft.id), summarizeReplies(replies));
  draft.draftGuests.forEach(({ id }, index) =>
    batch.update(database.getGuests(draft.id).doc(id), { ...replies[index] }),
  );
  await batch.commit();
}

async function sendThroughQueue(
  dependencies: Dependencies,
  draft: DraftEvent,
  host: TestAccount,
): Promise<void> {
  await sendInvitations(
    { ...dependencies, getNow: () => draft.createdAt },
    { eventId: draft.id, version: draft.version },
    host,
  );
}

async function writeAsDelivered(
  { database }: Dependencies,
  draft: DraftEvent,
  host: TestAccount,
): Promise<void> {
  const batch = database.firestore
    .batch()
    .set(database.events.doc(draft.id), publishDraft(draft, host.email, draft.createdAt));
  for (const recipient of draft.draftGuests) {
    const guest = createInvitedGuest(recipient, draft.id, draft.createdAt);
    batch.set(database.getGuests(draft.id).doc(guest.id), {
      ...guest,
      delivery: { status: 'sent', failureReason: null },
    });
  }
  await batch.commit();
}

/** Returns the event as it was before it was sent. */
export async function seedEvent(
  dependencies: Dependencies,
  host: TestAccount,
  sample: SampleEvent,
): Promise<DraftEvent> {
  const draft = createDraftEvent(sample, host, dependencies.getNow());
  const reference = dependencies.database.events.doc(draft.id);
  await reference.set(draft);
  if (sample.state === 'draft') return draft;

  const sendDraft = sample.state === 'queued' ? sendThroughQueue : writeAsDelivered;
  await sendDraft(dependencies, draft, host);
  await recordReplies(dependencies, draft, sample);
  if (sample.state === 'cancelled') await reference.update({ status: 'cancelled' });
  return draft;
}
