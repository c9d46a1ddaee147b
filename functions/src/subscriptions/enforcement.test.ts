import { PLAN_LIMITS } from '@/domain/plans';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { buildContent, buildRecipients, buildUploadRequest } from '@/tests/support/builders';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { createDraft, createQueuedEvent } from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readUser, setSubscription } from '@/tests/support/server/subscriptions';

const UNSUBSCRIBED_STATES = ['free', 'lapsed'] as const;
const server = setUpTestServer();

function uploadEdit(eventId: string, designId: string, user = HOST) {
  const content = buildContent({ designId, title: 'Edited' });
  return server.call(
    'uploadDraft',
    buildUploadRequest({ draftId: eventId, baseVersion: 1, content }),
    user,
  );
}

describe('a premium design', () => {
  const designId = 'make-a-wish';
  beforeEach(() => publishDesigns(server.firestore, [designId, 'give-thanks']));

  async function createDraftBeforeLapse() {
    await setSubscription(server, 'subscribed');
    const draft = await createDraft(server, { designId });
    await setSubscription(server, 'lapsed');
    return draft;
  }

  it.each(UNSUBSCRIBED_STATES)('is refused in a new draft of a %s user', async (state) => {
    await setSubscription(server, state);

    await expectRefusal(createDraft(server, { designId }), { reason: 'subscriptionRequired' });
  });

  it.each(UNSUBSCRIBED_STATES)('cannot replace the free design of a %s user', async (state) => {
    await setSubscription(server, state);
    const { eventId } = await createDraft(server);

    await expectRefusal(uploadEdit(eventId, designId), { reason: 'subscriptionRequired' });
  });

  it('is accepted from a member when the owner is subscribed', async () => {
    await setSubscription(server, 'subscribed');
    const { eventId } = await createDraft(server);
    await server.database.events.doc(eventId).update({ memberIds: [HOST.id, STRANGER.id] });

    expect(await uploadEdit(eventId, designId, STRANGER)).toEqual({ version: 2 });
  });

  it('can still be edited after a lapse', async () => {
    const { eventId } = await createDraftBeforeLapse();

    expect(await uploadEdit(eventId, designId)).toEqual({ version: 2 });
  });

  it('can still be sent after a lapse', async () => {
    const draft = await createDraftBeforeLapse();

    await draft.send();

    expect(await draft.readEvent()).toMatchObject({ designId, status: 'sent' });
  });

  it('cannot be changed to another premium design after a lapse', async () => {
    const { eventId } = await createDraftBeforeLapse();

    await expectRefusal(uploadEdit(eventId, 'give-thanks'), { reason: 'subscriptionRequired' });
  });
});

describe('sending with two recipients left of the free allowance', () => {
  const limit = PLAN_LIMITS.free.recipientsPerMonth;
  beforeEach(() =>
    server.database.users
      .doc(HOST.id)
      .update({ recipientUsage: { month: '2027-05', count: limit - 2 } }),
  );

  it.each(UNSUBSCRIBED_STATES)('refuses three guests of a %s user', async (state) => {
    await setSubscription(server, state);
    const draft = await createDraft(server, { guests: buildRecipients(3) });

    await expectRefusal(draft.send(), { reason: 'recipientLimitReached' });
  });

  it('counts three guests of a subscriber', async () => {
    await setSubscription(server, 'subscribed');

    await createQueuedEvent(server, { guests: buildRecipients(3) });

    expect((await readUser(server)).recipientUsage?.count).toBe(limit + 1);
  });

  it('counts the last two guests once when the request is repeated', async () => {
    const event = await createQueuedEvent(server, { guests: buildRecipients(2) });

    await event.send();

    expect((await readUser(server)).recipientUsage?.count).toBe(limit);
  });
});

describe('the daily limit on new events', () => {
  it('refuses another event', async () => {
    await exhaustRateLimit(server, 'newDraftsPerUser', HOST.id);

    await expectRefusal(createDraft(server), { reason: 'rateLimited' });
  });

  it('does not count an edit', async () => {
    const { eventId } = await createDraft(server);

    await uploadEdit(eventId, 'dino-roar');

    const counter = await server.database.getRateLimitCounter(`newDraftsPerUser:${HOST.id}`).get();
    expect(counter.data()?.count).toBe(1);
  });
});
