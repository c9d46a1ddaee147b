import ICAL from 'ical.js';
import PostalMime from 'postal-mime';
import type { ReceivedMessage } from '@/dev/inbox/smtpInbox';
import { changeSchedule } from '@/domain/eventSchedule';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { buildSchedule } from '@/tests/support/buildSchedule';
import { addCoHost } from '@/tests/support/server/coHosts';
import { STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { createHostedEvent, deliverQueuedMessages } from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

async function readAttachedEntry({ source }: ReceivedMessage) {
  const { attachments } = await PostalMime.parse(source, { attachmentEncoding: 'utf8' });
  const entry = ICAL.Component.fromString(attachments[0].content as string).getFirstSubcomponent(
    'vevent',
  )!;
  return ['uid', 'sequence', 'location', 'status'].map((name) => entry.getFirstPropertyValue(name));
}

describe('editing a sent event', () => {
  it('tells guests the old and the new value on each channel', async () => {
    const event = await createHostedEvent(server, {
      guests: [buildSmsRecipient(), buildEmailRecipient()],
    });

    await event.edit({ location: 'Elm Park' }, { notifiesGuests: true });

    const text = expect.stringContaining('Where: Elm Park (was 48 Fernhollow Lane)');
    expect(await deliverQueuedMessages(server)).toMatchObject([
      { channel: 'sms', text },
      { channel: 'email', text },
    ]);
  });

  it('records only a major change and sends nothing without "notify guests"', async () => {
    const event = await createHostedEvent(server);

    await event.edit({ location: 'Elm Park', title: 'Theo is 4' });

    expect([await event.readEvent(), await deliverQueuedMessages(server)]).toMatchObject([
      { title: 'Theo is 4', changes: [{ field: 'location', oldValue: '48 Fernhollow Lane' }] },
      [],
    ]);
  });

  it('keeps a postponed event upcoming after its old end', async () => {
    const event = await createHostedEvent(server);
    await event.edit({ startsAt: '2027-05-22T18:00:00.000Z', endsAt: null });
    server.clock.now = '2027-05-20T00:00:00.000Z';

    await server.runScheduledTasks();

    expect(await event.readEvent()).toMatchObject({ status: 'sent' });
  });

  it('sends one notice if the request is repeated', async () => {
    const event = await createHostedEvent(server);
    await event.edit({ location: 'Elm Park ' }, { notifiesGuests: true });

    await event.edit({ location: 'Elm Park ' }, { notifiesGuests: true });

    expect(await deliverQueuedMessages(server)).toHaveLength(1);
  });

  it('is refused if another host has saved an edit of the same version', async () => {
    const event = await createHostedEvent(server);
    await addCoHost(server, event.eventId);
    await event.edit({ location: 'Elm Park' }, { user: STRANGER });

    await expectRefusal(event.edit({ title: 'Theo is 4' }), { reason: 'versionConflict' });
  });

  it.each([
    [{ startsAt: '2027-04-30T18:00:00.000Z' }, 'eventIncomplete'],
    [{ kind: 'saveTheDate' }, 'invalidRequest'],
  ] as const)('refuses %j with %s', async (changes, reason) => {
    const event = await createHostedEvent(server);

    await expectRefusal(event.edit(changes), { reason });
  });
});

describe('2027-03-20 10:00 in Denver, created in February and saved again on March 15', () => {
  it('stays at 16:00Z and sends no change notice', async () => {
    server.clock.now = '2027-02-10T16:00:00.000Z';
    const schedule = buildSchedule({
      date: '2027-03-20',
      startTime: '10:00',
      timeZone: 'America/Denver',
    });
    const event = await createHostedEvent(server, schedule);
    server.clock.now = '2027-03-15T16:00:00.000Z';

    await event.edit(changeSchedule(schedule, {}), { notifiesGuests: true });

    expect([await event.readEvent(), await deliverQueuedMessages(server)]).toMatchObject([
      { startsAt: '2027-03-20T16:00:00.000Z', changes: [] },
      [],
    ]);
  });
});

describe('the location changes twice, then the event is cancelled', () => {
  it('attaches one UID with a rising SEQUENCE, then STATUS:CANCELLED', async () => {
    const event = await createHostedEvent(server);
    const { id, version } = await event.readEvent();
    for (const [editCount, location] of ['Elm Park', 'Oak Hall'].entries()) {
      await event.edit({ location }, { notifiesGuests: true, editCount });
      await server.runDeliveryJobs();
    }

    await event.cancel({ includesPending: true });
    await server.runDeliveryJobs();

    expect(await Promise.all(server.relay.messages.map(readAttachedEntry))).toEqual([
      [id, version + 1, 'Elm Park', 'CONFIRMED'],
      [id, version + 2, 'Oak Hall', 'CONFIRMED'],
      [id, version + 3, 'Oak Hall', 'CANCELLED'],
    ]);
  });
});
