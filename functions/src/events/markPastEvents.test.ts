import type { EventDocument } from '@/domain/event';
import { buildDraftEvent, buildPublishedEvent } from '@/tests/support/builders';
import { createDeliveredEvent } from '@/tests/support/server/events';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe('a sent event that starts on May 15 at 18:00 UTC', () => {
  it.each([
    ['sent', '2027-05-15T19:59:00.000Z', '2027-05-15T20:00:00.000Z'],
    ['past', '2027-05-15T20:00:00.000Z', '2027-05-15T20:00:00.000Z'],
    ['sent', '2027-05-15T23:59:00.000Z', null],
    ['past', '2027-05-16T00:00:00.000Z', null],
  ])('is %s after a scheduler run at %s when its end is %s', async (status, now, endsAt) => {
    const event = await createDeliveredEvent(server, { endsAt });
    server.clock.now = now;

    await server.runScheduledTasks();

    expect(await event.readEvent()).toMatchObject({ status });
  });
});

describe('a scheduler run after the date of an event', () => {
  it.each<EventDocument>([
    buildDraftEvent(),
    buildPublishedEvent({ status: 'cancelled' }),
    buildPublishedEvent({ status: 'past' }),
  ])('leaves a $status event unchanged', async (event) => {
    const reference = server.database.events.doc(event.id);
    await reference.set(event);
    server.clock.now = '2027-06-01T00:00:00.000Z';

    await server.runScheduledTasks();

    expect((await reference.get()).data()).toEqual(event);
  });
});
