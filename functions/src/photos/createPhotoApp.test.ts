import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PHOTO_LIMITS } from '@/domain/photo';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { RATE_LIMITS } from '@/functions/src/rateLimits/rateLimits';
import { buildUser } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { createDraft } from '@/tests/support/server/events';
import {
  createPhoto,
  createTwoColorImage,
  getPhoto,
  putPhoto,
  readBytes,
  readColor,
} from '@/tests/support/server/photos';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { setSubscription } from '@/tests/support/server/subscriptions';

const KEY = randomUUID();
const server = setUpTestServer();
captureLogs();
beforeEach(() => setSubscription(server, 'subscribed'));

async function expectRefused(request: Promise<Response>, status: number, reason: string) {
  const response = await request;
  expect({ status: response.status, ...(await response.json()) }).toMatchObject({ status, reason });
}

function createJpeg(width?: number, height?: number) {
  return createTwoColorImage(width, height).jpeg().toBuffer();
}

function setRemainingUploadCount(remainingCount: number) {
  const count = RATE_LIMITS.photosPerUser.maxCount - remainingCount;
  return consumeRateLimits(server.dependencies, [
    { limitName: 'photosPerUser', subject: HOST.id, count },
  ]);
}

describe('a 4000 × 3000 JPEG with orientation 6 and GPS tags', () => {
  it('is stored upright at 1536 × 2048, under 5 MB and without metadata', async () => {
    const bytes = await createTwoColorImage(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    await putPhoto(server, KEY, { bytes });

    const stored = await readBytes(getPhoto(server, KEY));
    const { format, width, height, exif, orientation } = await sharp(stored).metadata();
    expect({ format, width, height, exif, orientation }).toEqual({
      format: 'jpeg',
      width: 1536,
      height: 2048,
    });
    expect(await readColor(stored, 0.9, 0.1)).toBe('red');
    expect(stored.length).toBeLessThan(PHOTO_LIMITS.byteCount);
  });
});

describe('PUT /:key', () => {
  it('does not enlarge a small photo', async () => {
    await putPhoto(server, KEY, { bytes: await createJpeg(40, 30) });

    expect(await sharp(await readBytes(getPhoto(server, KEY))).metadata()).toMatchObject({
      width: 40,
      height: 30,
    });
  });

  it.each(['free', 'lapsed'] as const)('refuses a %s user', async (state) => {
    await setSubscription(server, state);

    await expectRefused(putPhoto(server, KEY), 403, 'subscriptionRequired');
  });

  it('refuses a caller who is signed out', async () => {
    await expectRefused(putPhoto(server, KEY, { user: null }), 401, 'signedOut');
  });

  it('refuses a key that is not a UUID', async () => {
    await expectRefused(putPhoto(server, 'a%2Fb'), 400, 'invalidRequest');
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['a PNG', () => createTwoColorImage().png().toBuffer()],
    ['a truncated JPEG', async () => (await createJpeg(2000, 2000)).subarray(0, 2000)],
    ['a JPEG of 5 MB', async () => Buffer.concat([await createJpeg()], PHOTO_LIMITS.byteCount)],
  ])('refuses %s', async (_, createBytes) => {
    await expectRefused(putPhoto(server, KEY, { bytes: await createBytes() }), 422, 'photoInvalid');
  });

  it('keeps the first bytes when a key is uploaded again', async () => {
    await putPhoto(server, KEY, { bytes: await createJpeg(40, 30) });

    const { status } = await putPhoto(server, KEY, { bytes: await createJpeg(80, 60) });

    const { width } = await sharp(await readBytes(getPhoto(server, KEY))).metadata();
    expect({ status, width }).toEqual({ status: 201, width: 40 });
  });

  it('refuses the key of another user', async () => {
    await putPhoto(server, KEY);
    await server.database.users.doc(STRANGER.id).set(buildUser(STRANGER));
    await setSubscription(server, 'subscribed', STRANGER);

    await expectRefused(putPhoto(server, KEY, { user: STRANGER }), 404, 'photoNotFound');
  });

  it('refuses an upload over the daily limit', async () => {
    await setRemainingUploadCount(1);
    await createPhoto(server);

    await expectRefused(putPhoto(server, KEY), 429, 'rateLimited');
  });

  describe('when the media store fails once', () => {
    beforeEach(() => {
      jest.spyOn(server.dependencies.mediaStore, 'put').mockRejectedValueOnce(new Error('Timeout'));
    });

    it('reports that the store is unavailable', async () => {
      await expectRefused(putPhoto(server, KEY), 503, 'mediaUnavailable');
    });

    it('accepts a retry without counting the failed attempt', async () => {
      await setRemainingUploadCount(1);
      await putPhoto(server, KEY);

      expect((await putPhoto(server, KEY)).status).toBe(201);
    });
  });
});

describe('GET /:key', () => {
  let eventId: string;

  beforeEach(async () => {
    ({ eventId } = await createDraft(server, { photo: await createPhoto(server, { key: KEY }) }));
  });

  it('serves the uploader after a lapse', async () => {
    await setSubscription(server, 'lapsed');

    expect((await getPhoto(server, KEY)).status).toBe(200);
  });

  it('serves a member of an event that uses the photo', async () => {
    await server.database.events.doc(eventId).update({ memberIds: [HOST.id, STRANGER.id] });

    expect((await getPhoto(server, KEY, STRANGER)).status).toBe(200);
  });

  it('answers a stranger as if the photo did not exist', async () => {
    await expectRefused(getPhoto(server, KEY, STRANGER), 404, 'photoNotFound');
  });

  it('refuses a caller who is signed out', async () => {
    await expectRefused(getPhoto(server, KEY, null), 401, 'signedOut');
  });
});
