import { randomUUID } from 'node:crypto';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { addCoHost, createCoHostInvitation } from '@/tests/support/server/coHosts';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  createHostedEvent,
  deliverQueuedMessages,
  listUserNotifications,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { setSubscription } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();
let event: HostedEvent;

beforeEach(async () => {
  event = await createHostedEvent(server);
});

const inviteAddress = (email: string) => event.call('updateCoHosts', { action: 'invite', email });
const acceptAsInvitee = () => event.call('updateCoHosts', { action: 'accept' }, STRANGER);

async function readRoles() {
  return {
    memberIds: (await event.readEvent()).memberIds,
    coHosts: await queryDocuments(server.database.getCoHosts(event.eventId)),
    invitations: await queryDocuments(server.database.coHostInvitations),
  };
}

const OWNER_ONLY = { memberIds: [HOST.id], coHosts: [], invitations: [] };

describe('inviting a co-host', () => {
  it('is refused for a free owner', async () => {
    await expectRefusal(inviteAddress(STRANGER.email), { reason: 'subscriptionRequired' });
  });

  it('emails and notifies the invitee once if the request is repeated', async () => {
    await createCoHostInvitation(server, event.eventId);

    await inviteAddress(STRANGER.email);

    expect([
      await deliverQueuedMessages(server),
      await listUserNotifications(server, STRANGER),
    ]).toMatchObject([
      [{ to: STRANGER.email, subject: 'Dana asked you to co-host Theo is turning 4' }],
      [{ type: 'coHostInvitation', targetId: event.eventId }],
    ]);
  });

  it('is refused for the owner’s own address', async () => {
    await setSubscription(server, 'subscribed');

    await expectRefusal(inviteAddress(HOST.email), { reason: 'alreadyHost' });
  });

  it('stops at the two co-hosts of Plus under simultaneous requests', async () => {
    await createCoHostInvitation(server, event.eventId);

    const results = await Promise.allSettled(
      ['pat@example.com', 'jo@example.com'].map(inviteAddress),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'coHostLimitReached' } } },
    ]);
  });
});

describe('an invitation to "Sam@Example.com "', () => {
  it('is accepted by sam@example.com', async () => {
    await setSubscription(server, 'subscribed');
    await inviteAddress('Sam@Example.com ');

    await acceptAsInvitee();

    expect(await readRoles()).toMatchObject({
      memberIds: [HOST.id, STRANGER.id],
      coHosts: [{ status: 'accepted', userId: STRANGER.id, displayName: 'Sam Okafor' }],
      invitations: [],
    });
  });
});

describe('an invitation to another address', () => {
  it('cannot be accepted', async () => {
    await setSubscription(server, 'subscribed');
    await inviteAddress('pat@example.com');

    await expectRefusal(acceptAsInvitee(), { reason: 'coHostInvitationNotFound' });
  });
});

describe('a pending invitation', () => {
  let coHostId: string;

  beforeEach(async () => {
    coHostId = await createCoHostInvitation(server, event.eventId);
  });

  it('can be declined', async () => {
    await event.call('updateCoHosts', { action: 'leave' }, STRANGER);

    expect(await readRoles()).toEqual(OWNER_ONLY);
  });

  it('gives no access', async () => {
    await expectRefusal(event.call('getGuestLink', { guestId: event.guests[0].id }, STRANGER), {
      reason: 'eventNotFound',
    });
  });

  it('is sent again once if the resend request is repeated', async () => {
    const request = { action: 'resend', coHostId, requestId: randomUUID() };
    await server.runDeliveryJobs();
    await event.call('updateCoHosts', request);

    await event.call('updateCoHosts', request);

    expect(await deliverQueuedMessages(server)).toMatchObject([{ to: STRANGER.email }]);
  });

  it.each([
    ['it is revoked', () => event.call('updateCoHosts', { action: 'remove', coHostId })],
    ['the event is cancelled', () => event.cancel()],
  ])('cannot be accepted after %s', async (_variant, endInvitation) => {
    await endInvitation();

    await expectRefusal(acceptAsInvitee(), { reason: 'coHostInvitationNotFound' });
  });
});

describe('an accepted co-host', () => {
  it.each([
    ['remove', HOST],
    ['leave', STRANGER],
  ])('loses the membership and its notifications through the action %s', async (action, user) => {
    const coHostId = await addCoHost(server, event.eventId);
    await event.sendReply('yes');

    await event.call('updateCoHosts', { action, coHostId }, user);

    expect([await readRoles(), await listUserNotifications(server, STRANGER)]).toEqual([
      OWNER_ONLY,
      [],
    ]);
  });

  it('cannot remove the owner', async () => {
    await addCoHost(server, event.eventId);

    await event.call('updateCoHosts', { action: 'remove', coHostId: HOST.id }, STRANGER);

    expect((await event.readEvent()).memberIds).toEqual([HOST.id, STRANGER.id]);
  });
});
