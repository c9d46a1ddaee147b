import { randomUUID } from 'node:crypto';
import { buildRecipients } from '@/tests/support/builders';
import { addCoHost } from '@/tests/support/server/coHosts';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  CAKE_POLL,
  createHostedEvent,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { setSubscription } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();

function addAnotherPoll(event: HostedEvent, user = HOST) {
  return event.call('updatePolls', { action: 'add', pollId: randomUUID(), poll: CAKE_POLL }, user);
}

async function createEventWithPoll(guestCount = 1) {
  const event = await createHostedEvent(server, { guests: buildRecipients(guestCount) });
  await event.addPoll();
  return event;
}

describe('adding a poll', () => {
  it('is allowed for a free co-host of a subscribed owner', async () => {
    const event = await createHostedEvent(server);
    await addCoHost(server, event.eventId);

    await addAnotherPoll(event, STRANGER);

    expect(await event.listPolls()).toMatchObject([{ ...CAKE_POLL, votes: [] }]);
  });

  it('keeps the votes if the request is repeated', async () => {
    const event = await createEventWithPoll();
    await event.castVote(1);

    await event.addPoll();

    expect(await event.listPolls()).toMatchObject([{ votes: [{ optionIndex: 1 }] }]);
  });
});

describe('voting', () => {
  it('replaces the guest’s earlier vote', async () => {
    const event = await createEventWithPoll();
    await event.castVote(0);

    await event.castVote(1);

    expect(await event.listPolls()).toMatchObject([
      { votes: [{ guestId: event.guests[0].id, optionIndex: 1 }] },
    ]);
  });

  it('counts each of five simultaneous votes', async () => {
    const event = await createEventWithPoll(5);

    await Promise.all(event.guests.map((_, index) => event.castVote(index % 2, index)));

    expect((await event.listPolls())[0].votes).toHaveLength(5);
  });

  it('refuses an option that the poll does not have', async () => {
    const event = await createEventWithPoll();

    const { status } = await event.castVote(2);

    expect([status, await event.listPolls()]).toMatchObject([409, [{ votes: [] }]]);
  });

  it('tells the guest if the poll has been removed', async () => {
    const event = await createEventWithPoll();
    await event.call('updatePolls', { action: 'remove', pollId: event.pollId });

    const response = await event.castVote(0);

    expect(await response.text()).toContain('That poll has been removed.');
  });
});

describe('an expired subscriber with a poll and a co-host', () => {
  let event: HostedEvent;

  beforeEach(async () => {
    event = await createEventWithPoll();
    await addCoHost(server, event.eventId);
    await setSubscription(server, 'lapsed');
  });

  it.each([
    ['owner', 'subscriptionRequired', HOST],
    ['co-host', 'ownerSubscriptionRequired', STRANGER],
  ] as const)('refuses the %s a new poll with %s', async (_role, reason, user) => {
    await expectRefusal(addAnotherPoll(event, user), { reason });
  });

  it('still takes votes', async () => {
    await event.castVote(0);

    expect(await event.listPolls()).toMatchObject([{ votes: [{ optionIndex: 0 }] }]);
  });
});
