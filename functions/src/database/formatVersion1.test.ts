// The fixture is data that a release has stored. A change that fails here needs a migration.
import { z } from 'zod';
import { cardRecipientSchema, cardSchema } from '@/domain/card';
import { coHostInvitationSchema, coHostSchema } from '@/domain/coHost';
import { eventSchema } from '@/domain/event';
import { guestSchema } from '@/domain/guest';
import { pollSchema } from '@/domain/poll';
import { postSchema } from '@/domain/post';
import { potluckItemSchema } from '@/domain/potluck';
import { addDuration, DAY_MS } from '@/domain/primitives';
import { userSchema } from '@/domain/user';
import { getGuestPageUrl, type PageKind } from '@/functions/src/links/links';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import dump from '@/tests/fixtures/formatVersion1/firestore.json';
import { TEST_NOW } from '@/tests/support/builders';
import { loadDatabaseDump } from '@/tests/support/server/databaseDump';
import { getPhoto, PHOTO_DESIGN_ID } from '@/tests/support/server/photos';
import { runSchedulerAt } from '@/tests/support/server/runSchedulerAt';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { queryDocuments } from './readDocuments';

const server = setUpTestServer();

beforeEach(async () => {
  await loadDatabaseDump(server, dump);
  await publishDesigns(server.firestore, [
    'dino-roar',
    'hand-tied',
    'cake-for-you',
    PHOTO_DESIGN_ID,
  ]);
});

async function listPageUrls(targetType: string, pageKind: PageKind) {
  const { docs } = await server.database.links.where('targetType', '==', targetType).get();
  return docs.map(({ id }) => getGuestPageUrl(server.settings, id, pageKind));
}

describe('Firestore data of format version 1', () => {
  it.each(
    Object.entries({
      users: userSchema,
      events: eventSchema,
      guests: guestSchema,
      coHosts: coHostSchema,
      coHostInvitations: coHostInvitationSchema,
      potluckItems: potluckItemSchema,
      polls: pollSchema,
      posts: postSchema,
      cards: cardSchema,
      recipients: cardRecipientSchema,
    }),
  )('has %s that the app reads whole', async (name, schema) => {
    const documents = await queryDocuments(server.firestore.collectionGroup(name));

    expect(z.array(schema).min(1).parse(documents)).toEqual(documents);
  });

  it.each([
    ['guest', 'invitation', ''],
    ['eventTest', 'invitation', ''],
    ['event', 'event', ''],
    ['card', 'card', ''],
    ['cardTest', 'card', ''],
    ['coHost', 'invitation', '/opt-out'],
    ['digest', 'invitation', '/opt-out'],
  ] as const)('has %s links that still open', async (targetType, pageKind, path) => {
    const urls = await listPageUrls(targetType, pageKind);

    const responses = await Promise.all(urls.map((url) => fetch(url + path)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('has photos that their uploader can download', async () => {
    const photos = await server.database.photos.listDocuments();

    const responses = await Promise.all(photos.map(({ id }) => getPhoto(server, id)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('has a queued message and a scheduled card that still go out', async () => {
    await runSchedulerAt(server, addDuration(TEST_NOW, 2 * DAY_MS));

    expect(server.relay.messages.map(({ subject }) => subject)).toEqual(
      expect.arrayContaining(['Save the date: Kate and Rob', 'Auntie Dana sent you a card']),
    );
  });
});
