import { DAY_MS } from '@/domain/primitives';
import { purgeDeletedItems } from '@/functions/src/deletion/purgeDeletedItems';
import { addCoHost, createCoHostInvitation } from '@/tests/support/server/coHosts';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { listDeliveries } from '@/tests/support/server/deliveries';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  createHostedEvent,
  deliverQueuedMessages,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe('deleting an event', () => {
  let event: HostedEvent;
  const requestDeletion = (user = HOST) => event.call('updateEvent', { action: 'delete' }, user);

  beforeEach(async () => {
    event = await createHostedEvent(server);
  });

  it('is refused while the event is upcoming', async () => {
    await expectRefusal(requestDeletion(), { reason: 'eventUpcoming' });
  });

  it('is refused for a co-host', async () => {
    await addCoHost(server, event.eventId);
    await event.cancel();

    await expectRefusal(requestDeletion(STRANGER), { reason: 'ownerOnly' });
  });

  it('closes the guest page at once, and can be repeated', async () => {
    await event.cancel();
    await requestDeletion();

    await requestDeletion();

    expect((await fetch(await event.readPageUrl())).status).toBe(404);
  });

  it('still sends a queued cancellation, and then erases it', async () => {
    await event.cancel({ includesPending: true });

    await requestDeletion();
    await purgeDeletedItems(server.dependencies);

    expect([await deliverQueuedMessages(server), await listDeliveries(server)]).toMatchObject([
      [{ subject: 'Cancelled: Theo is turning 4' }],
      [],
    ]);
  });

  it('leaves no document of a past event after the purge', async () => {
    const { events, links, deliveries, coHostInvitations, allNotifications } = server.database;
    await Promise.all([event.addItem(), event.addPoll(), event.sendPost('Hello')]);
    await createCoHostInvitation(server, event.eventId);
    await server.runDeliveryJobs();
    server.clock.advance(15 * DAY_MS);

    await requestDeletion();
    await purgeDeletedItems(server.dependencies);

    const snapshots = await Promise.all(
      [events, links, deliveries, coHostInvitations, allNotifications].map((query) => query.get()),
    );
    const references = [
      ...snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref)),
      ...(await events.doc(event.eventId).listCollections()),
    ];
    expect(references.map(({ path }) => path)).toEqual([]);
  });
});
