import { DAY_MS } from '@/domain/primitives';
import { buildEmailRecipient, buildRecipients, buildSmsRecipient } from '@/tests/support/builders';
import { HOST } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { createHostedEvent, deliverQueuedMessages } from '@/tests/support/server/hostedEvents';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe('cancelling an event', () => {
  it('sends the note once to those who said yes or maybe if the request is repeated', async () => {
    const event = await createHostedEvent(server, { guests: buildRecipients(4) });
    for (const [index, rsvp] of ['yes', 'maybe', 'no'].entries())
      await event.sendReply(rsvp, index);
    await event.cancel({ note: 'Theo has chickenpox.' });

    await event.cancel({ note: 'Theo has chickenpox.' });

    expect(await deliverQueuedMessages(server)).toMatchObject(
      ['guest0@example.com', 'guest1@example.com'].map((to) => ({
        to,
        subject: 'Cancelled: Theo is turning 4',
        text: expect.stringContaining('Theo has chickenpox.'),
      })),
    );
  });

  it('tells the guests of a save-the-date, who cannot reply', async () => {
    const event = await createHostedEvent(server);
    await server.database.events.doc(event.eventId).update({ kind: 'saveTheDate' });

    await event.cancel();

    expect(await deliverQueuedMessages(server)).toHaveLength(1);
  });

  it('emails but does not text an address that opted out', async () => {
    const event = await createHostedEvent(server, {
      guests: [buildEmailRecipient(), buildSmsRecipient()],
    });
    for (const index of event.guests.keys()) await event.sendOptOut('optOut', index);

    await event.cancel({ includesPending: true });

    expect(await deliverQueuedMessages(server)).toMatchObject([{ channel: 'email' }]);
  });

  it('is not stopped by the owner’s daily send limit', async () => {
    const event = await createHostedEvent(server);
    server.clock.advance(DAY_MS);
    await exhaustRateLimit(server, 'messagesPerOwner', HOST.id);

    await event.cancel({ includesPending: true });

    expect(await deliverQueuedMessages(server)).toHaveLength(1);
  });

  it('closes the potluck, the polls and the board to guests', async () => {
    const event = await createHostedEvent(server);
    await Promise.all([event.addItem(), event.addPoll()]);

    await event.cancel();

    const responses = [
      await event.claimItem(1),
      await event.castVote(0),
      await event.sendPost('Hello'),
    ];
    expect(responses.map(({ status }) => status)).toEqual([409, 409, 409]);
  });

  it('is refused after the event has ended', async () => {
    const event = await createHostedEvent(server);
    server.clock.advance(15 * DAY_MS);

    await expectRefusal(event.cancel(), { reason: 'eventClosed' });
  });
});
