import { addDuration, MINUTE_MS } from '@/domain/primitives';
import { readDocument } from '@/functions/src/database/readDocuments';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import { buildContent, buildUploadRequest, buildUser } from '@/tests/support/builders';
import { exerciseEveryFeature, readAllDocuments } from '@/tests/support/server/accountData';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { createDraft, createQueuedEvent } from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { createInvitation, fetchPage, getText } from '@/tests/support/server/guestPages';
import { PHOTO_DESIGN_ID } from '@/tests/support/server/photos';
import { runSchedulerAt } from '@/tests/support/server/runSchedulerAt';
import {
  CARD_SEND_TIME,
  createDeliveredCard,
  createScheduledCard,
} from '@/tests/support/server/sentCards';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readUser, setSubscription } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();

captureLogs();

function requestDeletion(cancelsEvents = true) {
  return server.call('deleteAccount', { cancelsEvents });
}

async function finishDeletion() {
  for (let runCount = 0; runCount < 2; runCount++)
    await runSchedulerAt(server, addDuration(server.clock.now, 2 * MINUTE_MS));
}

async function createStrangerEvent() {
  const request = buildUploadRequest({
    content: buildContent({ hostName: 'Sam', designId: PHOTO_DESIGN_ID }),
    guests: [],
  });
  await publishDesigns(server.firestore, [PHOTO_DESIGN_ID]);
  await setSubscription(server, 'subscribed', STRANGER);
  await server.database.users.doc(STRANGER.id).update({ receivesDigest: false });
  const { version } = await server.call('uploadDraft', request, STRANGER);
  await server.call(
    'updateEventLink',
    { action: 'publish', eventId: request.draftId, version },
    STRANGER,
  );
  await server.runDeliveryJobs();
  return request.draftId;
}

describe('deleting the account of a user who has used every feature', () => {
  /** These hold only a count or a flag, and expire. */
  const EXPIRING_PATH = /^(rateLimits|deletedEvents|deletedCards)\//;

  it("leaves nothing of them in any collection or the media store, and keeps another user's data", async () => {
    const otherEventId = await createStrangerEvent();
    const unrelatedPaths = Object.keys(await readAllDocuments(server.firestore)).filter(
      (path) => path !== `users/${HOST.id}`,
    );
    await exerciseEveryFeature(server, otherEventId);
    const photos = await server.database.photos.listDocuments();

    await requestDeletion();
    await finishDeletion();

    const documents = Object.entries(await readAllDocuments(server.firestore)).filter(
      ([path]) => !path.startsWith('designs/') || unrelatedPaths.includes(path),
    );
    const identifiers = new RegExp([HOST.id, 'dana', ...photos.map(({ id }) => id)].join('|'), 'i');
    const { auth, mediaStore } = server.dependencies;
    expect(documents.filter((entry) => identifiers.test(entry.join()))).toEqual([]);
    expect(documents.map(([path]) => path)).toEqual(expect.arrayContaining(unrelatedPaths));
    // The opt-out link of a person whom the user invited to the other event still works.
    expect(
      documents
        .filter(([path]) => !unrelatedPaths.includes(path) && !EXPIRING_PATH.test(path))
        .map(([, json]) => JSON.parse(json)),
    ).toEqual([{ targetType: 'coHost', eventId: otherEventId, email: 'jo@example.com' }]);
    expect(await Promise.all(photos.map(({ id }) => mediaStore.get(id)))).toEqual(
      Array(4).fill(null),
    );
    expect((await auth.getUsers([{ uid: HOST.id }])).users).toEqual([]);
  });
});

describe('deleting an account', () => {
  it.each([
    [true, ['Cancelled: Theo is turning 4']],
    [false, []],
  ])('with cancelsEvents %s sends guests %j', async (cancelsEvents, subjects) => {
    await createQueuedEvent(server);

    await requestDeletion(cancelsEvents);
    await finishDeletion();

    expect(server.relay.messages.map(({ subject }) => subject)).toEqual(subjects);
  });

  it('makes their links say "no longer available" at once', async () => {
    const { pageUrl } = await createInvitation(server);
    const { linkUrl } = await createSharedEvent(server);
    const cardUrl = await (await createDeliveredCard(server)).readPageUrl();

    await requestDeletion();

    const pages = await Promise.all([pageUrl, linkUrl, cardUrl].map(fetchPage));
    expect(pages.map((page) => getText(page, 'h1'))).toEqual(
      Array(3).fill('This link is no longer available'),
    );
  });

  it('refuses their ID token from then on', async () => {
    await requestDeletion();

    await expectRefusal(createDraft(server), { reason: 'signedOut' });
  });

  it('keeps the membership of a new account with the same address', async () => {
    const eventId = await createStrangerEvent();
    const newUser = buildUser({ email: HOST.email });
    await requestDeletion();
    server.clock.advance(MINUTE_MS);
    await server.database.users.doc(newUser.id).create(newUser);
    await server.call('updateCoHosts', { action: 'invite', eventId, email: HOST.email }, STRANGER);
    await server.call('updateCoHosts', { action: 'accept', eventId }, newUser);

    await finishDeletion();

    expect((await readDocument(server.database.events.doc(eventId))).memberIds).toEqual([
      STRANGER.id,
      newUser.id,
    ]);
  });
});

describe('a deletion that is interrupted before it has removed anything', () => {
  async function interruptDeletion() {
    jest.spyOn(server.firestore, 'runTransaction').mockRejectedValueOnce(new Error('Unavailable'));
    await requestDeletion();
  }

  it('is finished by the scheduler, which tells the guests once', async () => {
    const event = await createQueuedEvent(server);
    await interruptDeletion();

    await finishDeletion();

    expect([await event.readEvent(), await readUser(server)]).toEqual([undefined, undefined]);
    expect(
      server.relay.messages.filter(({ subject }) => subject.startsWith('Cancelled')),
    ).toHaveLength(1);
  });

  it('sends no card that falls due before it resumes', async () => {
    await createScheduledCard(server);
    server.clock.now = addDuration(CARD_SEND_TIME, -MINUTE_MS);
    await interruptDeletion();

    await runSchedulerAt(server, CARD_SEND_TIME);

    expect(server.relay.messages).toEqual([]);
  });
});
