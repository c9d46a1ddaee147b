import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { createFakeMediaStore } from '@/dev/media/fakeMediaStore';
import { setMediaFault } from '@/dev/media/mediaFault';
import { startMediaServer } from '@/dev/media/mediaServer';
import { LOOPBACK_HOST } from '@/dev/stack/stack';
import { PHOTO_LIMITS } from '@/domain/photo';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { createFirestoreMediaStore } from './firestoreMediaStore';
import type { MediaStore } from './mediaStore';

const photosUrl = 'https://example.com/photos';
const BYTES = Buffer.from('photo');
const server = setUpTestServer();
let mediaServer: Awaited<ReturnType<typeof startMediaServer>>;
let serverUrl: string;

beforeEach(async () => {
  mediaServer = await startMediaServer({ hostname: LOOPBACK_HOST, port: 0 });
  serverUrl = `http://${LOOPBACK_HOST}:${(mediaServer.address() as AddressInfo).port}`;
});
afterEach(() => void mediaServer.close());

describe.each([
  ['the Firestore store', () => createFirestoreMediaStore(server.database, photosUrl)],
  ['the fake store', () => createFakeMediaStore({ serverUrl, photosUrl })],
])('%s', (_, createStore) => {
  let store: MediaStore;
  beforeEach(() => {
    store = createStore();
  });

  it.each([1, 1_000_000, PHOTO_LIMITS.byteCount - 1])(
    'returns the same %d bytes',
    async (byteCount) => {
      const bytes = randomBytes(byteCount);

      await store.put('key', bytes);

      expect((await store.get('key'))?.equals(bytes)).toBe(true);
    },
  );

  it('returns null for an unknown key', async () => {
    expect(await store.get('key')).toBeNull();
  });

  it('replaces a larger file completely', async () => {
    await store.put('key', randomBytes(2_500_000));

    await store.put('key', BYTES);

    expect(await store.get('key')).toEqual(BYTES);
  });

  it('deletes only the given key', async () => {
    await Promise.all([store.put('key', randomBytes(1_500_000)), store.put('key-1', BYTES)]);

    await store.delete('key');

    expect([await store.get('key'), await store.get('key-1')]).toEqual([null, BYTES]);
  });

  it('deletes an unknown key without an error', async () => {
    await expect(store.delete('key')).resolves.toBeUndefined();
  });

  it('gives the address of the photos function', () => {
    expect(store.getUrl('key')).toBe('https://example.com/photos/key');
  });
});

describe('a fault of the fake store', () => {
  it.each([
    ['refusal', { message: expect.stringContaining('503') }],
    ['timeout', { name: 'TimeoutError' }],
  ] as const)('makes put reject with a %s', async (fault, expectedError) => {
    const store = createFakeMediaStore({ serverUrl, photosUrl, timeoutMs: 2000 });
    await setMediaFault(serverUrl, fault);

    await expect(store.put('key', BYTES)).rejects.toMatchObject(expectedError);
  });
});
