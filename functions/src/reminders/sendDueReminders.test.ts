import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, HOUR_MS } from '@/domain/primitives';
import { createDefaultReplyOptions } from '@/domain/replyOptions';
import { buildContent, buildRecipients, buildReplyOptions } from '@/tests/support/builders';
import { HOST } from '@/tests/support/server/createTestServer';
import { listReceivedAddresses } from '@/tests/support/server/deliveries';
import { createDeliveredEvent } from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { postForm, postReply } from '@/tests/support/server/guestPages';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { runSchedulerAt } from '@/tests/support/server/runSchedulerAt';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { sendDueReminders } from './sendDueReminders';

// Both are at 10 AM in New York: two days before the deadline, and the day before the party.
const PENDING_TIME = '2027-05-08T14:00:00.000Z';
const ATTENDING_TIME = '2027-05-14T14:00:00.000Z';
const CONTENT = {
  rsvpDeadline: '2027-05-11T03:59:59.999Z',
  replyOptions: createDefaultReplyOptions(),
};
const server = setUpTestServer();
let event;

/** Guest 0 has said yes and guest 1 is pending. */
beforeEach(async () => {
  event = await createDeliveredEvent(server, { ...CONTENT, guests: buildRecipients(2) });
  await postReply(await event.readPageUrl(0));
  server.relay.messages.length = 0;
});

async function sendRemindersAt(...times) {
  for (const time of times) {
    server.clock.now = time;
    await sendDueReminders(server.dependencies);
    await server.runDeliveryJobs();
  }
}

async function editContent(changes) {
  const { id: eventId, version } = await event.readEvent();
  await server.call('updateEvent', {
    action: 'edit',
    eventId,
    version,
    content: buildContent({ ...CONTENT, ...changes }),
    notifiesGuests: false,
  });
}

function sendFollowUp() {
  return server.call('followUp', { eventId: event.eventId, requestId: randomUUID(), note: '' });
}

describe('the reminder before the deadline', () => {
  it('goes once to the pending guest, although scheduler runs overlap and repeat', async () => {
    await Promise.all([runSchedulerAt(server, PENDING_TIME), runSchedulerAt(server, PENDING_TIME)]);
    await sendRemindersAt(addDuration(PENDING_TIME, DAY_MS));

    expect(server.relay.messages.filter(({ to }) => to !== HOST.email)).toMatchObject([
      { to: 'guest1@example.com', subject: 'Can you come? Theo is turning 4' },
    ]);
  });

  it('skips a guest who had a follow-up in the last 24 hours', async () => {
    server.clock.now = addDuration(PENDING_TIME, -23 * HOUR_MS);
    await sendFollowUp();

    await sendRemindersAt(PENDING_TIME);

    expect(listReceivedAddresses(server)).toEqual(['guest1@example.com']);
  });

  it('blocks a follow-up for 24 hours', async () => {
    await sendRemindersAt(PENDING_TIME);

    await expectRefusal(sendFollowUp(), { reason: 'followUpTooSoon' });
  });

  it('is dropped if downtime lasts past the deadline', async () => {
    await sendRemindersAt('2027-05-11T14:00:00.000Z');

    expect(server.relay.messages).toEqual([]);
  });
});

describe('the reminder on the day before', () => {
  it('goes once to the guest who is coming, also if the event is then edited', async () => {
    await sendRemindersAt(ATTENDING_TIME);
    await editContent({ startsAt: '2027-05-15T19:00:00.000Z' });

    await sendRemindersAt(addDuration(ATTENDING_TIME, HOUR_MS));

    expect(server.relay.messages).toMatchObject([
      { to: 'guest0@example.com', subject: 'See you soon: Theo is turning 4' },
    ]);
  });

  it('waits for the morning if downtime ends at night', async () => {
    await sendRemindersAt('2027-05-15T03:00:00.000Z');

    expect(server.relay.messages).toEqual([]);
    expect((await event.readEvent()).reminderTimes.attending).toBe('2027-05-15T14:00:00.000Z');
  });

  it("waits while the owner's send limit is reached", async () => {
    server.clock.now = addDuration(ATTENDING_TIME, -23 * HOUR_MS);
    await exhaustRateLimit(server, 'messagesPerOwner', HOST.id);

    await sendRemindersAt(ATTENDING_TIME, addDuration(ATTENDING_TIME, HOUR_MS));

    expect(listReceivedAddresses(server)).toEqual(['guest0@example.com']);
  });

  it.each([
    ['the guest has opted out', async () => postForm(`${await event.readPageUrl(0)}/opt-out`)],
    ['it is switched off', () => editContent({ replyOptions: buildReplyOptions() })],
    [
      'the party has moved',
      () => editContent({ startsAt: '2027-05-22T18:00:00.000Z', endsAt: null }),
    ],
    [
      'the party is cancelled',
      () =>
        server.call('updateEvent', {
          action: 'cancel',
          eventId: event.eventId,
          note: '',
          includesPending: false,
        }),
    ],
  ])('does not go if %s', async (_name, applyChange) => {
    await applyChange();

    await sendRemindersAt(ATTENDING_TIME);

    expect(server.relay.messages.filter(({ subject }) => !subject.startsWith('Cancelled'))).toEqual(
      [],
    );
  });
});
