import { randomUUID } from 'node:crypto';
import type { Photo } from '@/domain/photo';
import { DAY_MS, HOUR_MS } from '@/domain/primitives';
import { buildContent, buildUploadRequest } from '@/tests/support/builders';
import { STRANGER } from '@/tests/support/server/createTestServer';
import { createDeliveredEvent } from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { buildPhoto, createPhoto, putPhoto } from '@/tests/support/server/photos';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { setSubscription } from '@/tests/support/server/subscriptions';

const EVENT_ID = randomUUID();
const server = setUpTestServer();
let photo: Photo;

beforeEach(async () => {
  await setSubscription(server, 'subscribed');
  photo = await createPhoto(server);
});

async function readEvent(eventId: string = EVENT_ID) {
  return (await server.database.events.doc(eventId).get()).data();
}

async function saveDraft(nextPhoto: Photo | null, eventId: string = EVENT_ID) {
  const baseVersion = (await readEvent(eventId))?.version ?? 0;
  const content = buildContent({ photo: nextPhoto });
  return server.call('uploadDraft', buildUploadRequest({ draftId: eventId, baseVersion, content }));
}

function runSchedulerAfter(durationMs: number) {
  server.clock.advance(durationMs);
  return server.runScheduledTasks();
}

async function isStored({ key }: Photo) {
  return (await server.dependencies.mediaStore.get(key)) !== null;
}

describe('uploadDraft with a photo that is new to the event', () => {
  it('stores the photo of a subscriber', async () => {
    await saveDraft(photo);

    expect(await readEvent()).toMatchObject({ photo });
  });

  it.each(['free', 'lapsed'] as const)('refuses a %s owner', async (state) => {
    await setSubscription(server, state);

    await expectRefusal(saveDraft(photo), { reason: 'subscriptionRequired' });
  });

  it('refuses a photo that was never uploaded', async () => {
    await expectRefusal(saveDraft(buildPhoto()), { reason: 'photoNotFound' });
  });

  it('refuses a photo that another user uploaded', async () => {
    await server.database.photos.doc(photo.key).update({ uploaderId: STRANGER.id });

    await expectRefusal(saveDraft(photo), { reason: 'photoNotFound' });
  });
});

describe('uploadDraft after a lapse', () => {
  beforeEach(async () => {
    await saveDraft(photo);
    await setSubscription(server, 'lapsed');
  });

  it('crops the existing photo again', async () => {
    const crop = { centerX: 0.2, centerY: 0.5, zoom: 2 };

    await saveDraft({ ...photo, crop });

    expect(await readEvent()).toMatchObject({ photo: { crop } });
  });

  it('removes the existing photo', async () => {
    await saveDraft(null);

    expect(await readEvent()).toMatchObject({ photo: null });
  });

  it('refuses to replace the existing photo', async () => {
    await expectRefusal(saveDraft(buildPhoto()), { reason: 'subscriptionRequired' });
  });
});

describe('the scheduler', () => {
  it('keeps an unused upload for a day', async () => {
    await runSchedulerAfter(DAY_MS - 1);

    expect(await isStored(photo)).toBe(true);
  });

  it('leaves nothing of an abandoned upload', async () => {
    await runSchedulerAfter(DAY_MS);

    const { photos, media } = server.database;
    expect([...(await photos.listDocuments()), ...(await media.listDocuments())]).toEqual([]);
  });

  it.each([
    ['was replaced', async () => saveDraft(await createPhoto(server))],
    ['was removed', () => saveDraft(null)],
    [
      'belonged to a deleted draft',
      () => server.call('deleteDraft', { draftId: EVENT_ID, kind: 'invitation' }),
    ],
  ])('deletes a photo that %s', async (_, releasePhoto) => {
    await saveDraft(photo);
    await releasePhoto();

    await runSchedulerAfter(DAY_MS);

    expect(await isStored(photo)).toBe(false);
  });

  it('keeps the photo of a deleted draft while a copy of the draft uses it', async () => {
    await saveDraft(photo);
    await saveDraft(photo, randomUUID());
    await server.call('deleteDraft', { draftId: EVENT_ID, kind: 'invitation' });

    await runSchedulerAfter(30 * DAY_MS);

    expect(await isStored(photo)).toBe(true);
  });

  it('either keeps a photo or refuses the draft that takes it at the same moment', async () => {
    const [, save] = await Promise.allSettled([runSchedulerAfter(DAY_MS), saveDraft(photo)]);

    expect(await isStored(photo)).toBe(save.status === 'fulfilled');
  });

  it('lets a phone that was offline for weeks upload a deleted key again', async () => {
    await runSchedulerAfter(21 * DAY_MS);
    await putPhoto(server, photo.key);

    await saveDraft(photo);

    expect(await isStored(photo)).toBe(true);
  });
});

describe('a deletion that was interrupted', () => {
  beforeEach(async () => {
    jest
      .spyOn(server.dependencies.mediaStore, 'delete')
      .mockRejectedValueOnce(new Error('Timeout'));
    await Promise.allSettled([runSchedulerAfter(DAY_MS)]);
  });

  it('stops a draft from taking the photo', async () => {
    await expectRefusal(saveDraft(photo), { reason: 'photoNotFound' });
  });

  it('defers a new upload of the key', async () => {
    expect((await putPhoto(server, photo.key)).status).toBe(503);
  });

  it('is finished by a later run', async () => {
    await runSchedulerAfter(HOUR_MS);

    expect(await isStored(photo)).toBe(false);
  });
});

describe('sending a draft that has a photo', () => {
  it.each([
    ['keeps it for a design with a slot', 'say-cheese', true],
    ['deletes it for a design without a slot', 'dino-roar', false],
  ])('%s', async (_title, designId, expected) => {
    await createDeliveredEvent(server, { designId, photo });

    await runSchedulerAfter(DAY_MS);

    expect(await isStored(photo)).toBe(expected);
  });
});
