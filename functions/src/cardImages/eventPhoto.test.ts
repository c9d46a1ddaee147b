import { parse } from 'node-html-parser';
import { DEFAULT_CROP } from '@/domain/photo';
import { createInvitation, fetchPage, listUrls } from '@/tests/support/server/guestPages';
import { createPhoto, PHOTO_DESIGN_ID, readBytes, readColor } from '@/tests/support/server/photos';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { setSubscription } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();

describe('an invitation whose photo is cropped to its red half', () => {
  let invitation: Awaited<ReturnType<typeof createInvitation>>;

  beforeEach(async () => {
    await setSubscription(server, 'subscribed');
    const photo = await createPhoto(server, { crop: { ...DEFAULT_CROP, centerX: 0 } });
    invitation = await createInvitation(server, { designId: PHOTO_DESIGN_ID, photo });
  });

  async function readSlotColor(urls: string[], file = 'card.jpg') {
    return readColor(await readBytes(fetch(urls.find((url) => url.endsWith(file))!)), 0.5, 0.3);
  }

  async function readPageSlotColor(file?: string) {
    return readSlotColor(listUrls(await fetchPage(invitation.pageUrl)), file);
  }

  it('shows it on the guest page', async () => {
    expect(await readPageSlotColor('card.avif')).toBe('red');
  });

  it('shows it in the email', async () => {
    await server.runDeliveryJobs();

    expect(await readSlotColor(listUrls(parse(server.relay.messages[0].html)))).toBe('red');
  });

  it('still shows it after a lapse', async () => {
    await setSubscription(server, 'lapsed');

    expect(await readPageSlotColor()).toBe('red');
  });

  it.each([
    ['cropped again', { 'photo.crop.centerX': 1 }, 'blue'],
    ['removed', { photo: null }, 'other'],
  ])('draws the card again after the photo is %s', async (_, changes, expectedColor) => {
    await readPageSlotColor();

    await server.database.events.doc(invitation.eventId).update(changes);

    expect(await readPageSlotColor()).toBe(expectedColor);
  });

  it('leaves it out of the link preview', async () => {
    const page = await fetchPage(invitation.pageUrl);
    const url = page.querySelector('meta[property="og:image"]')!.getAttribute('content')!;

    expect(await readColor(await readBytes(fetch(url)), 0.56, 0.3)).toBe('other');
  });
});
