import sharp from 'sharp';
import { createInvitation, fetchPage, getToken, listUrls } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
let invitation: Awaited<ReturnType<typeof createInvitation>>;

beforeEach(async () => {
  invitation = await createInvitation(server);
});

async function readImageUrl(file = 'card.jpg') {
  return listUrls(await fetchPage(invitation.pageUrl)).find((url) => url.endsWith(file))!;
}

async function fetchBytes(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

describe('prepareEventImages', () => {
  it('stores every variant', async () => {
    const [job] = (await server.database.deliveryJobs.get()).docs;

    await server.functions.prepareEventImages.run({ data: job });

    const { docs } = await server.database.getEventImages(invitation.eventId).get();
    const entries = docs.map(async (image) => [
      image.id,
      await sharp(image.data().bytes).metadata(),
    ]);
    expect(Object.fromEntries(await Promise.all(entries))).toMatchObject({
      'card.avif': { format: 'heif', width: 640, height: 896 },
      'card-large.avif': { format: 'heif', width: 1000, height: 1400 },
      'card.jpg': { format: 'jpeg', width: 720, height: 1008 },
    });
  });
});

describe('GET /:token/images/:contentHash/:file', () => {
  it('renders a missing image', async () => {
    const bytes = await fetchBytes(await readImageUrl('card.avif'));

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'heif', width: 640 });
  });

  it('serves a stored image without rendering it again', async () => {
    const url = await readImageUrl();
    const stored = { contentHash: url.split('/').at(-2)!, bytes: Buffer.from('stored') };
    await server.database.getEventImages(invitation.eventId).doc('card.jpg').set(stored);

    expect(await fetchBytes(url)).toEqual(stored.bytes);
  });

  it('allows only private caching', async () => {
    const { headers } = await fetch(await readImageUrl(), { method: 'HEAD' });

    expect(headers.get('Cache-Control')).toBe('private, max-age=31536000, immutable');
  });

  it('serves the new card at the old URL after the title has changed', async () => {
    const url = await readImageUrl();
    const previousBytes = await fetchBytes(url);
    await server.database.events.doc(invitation.eventId).update({ title: 'Ava & Mia <3 🎉' });

    const bytes = await fetchBytes(url);

    expect({
      format: (await sharp(bytes).metadata()).format,
      isUnchanged: bytes.equals(previousBytes),
    }).toEqual({ format: 'jpeg', isUnchanged: false });
  });

  it('keeps its URL after a change that is not on the card', async () => {
    const url = await readImageUrl();

    await server.database.events.doc(invitation.eventId).update({ details: 'Boots', version: 9 });

    expect(await readImageUrl()).toBe(url);
  });

  it('refuses a cached image once the link is revoked', async () => {
    const url = await readImageUrl();
    await fetchBytes(url);
    await server.database.links.doc(getToken(invitation.pageUrl)).delete();

    expect((await fetch(url)).status).toBe(404);
  });
});
