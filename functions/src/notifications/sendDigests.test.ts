import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@/domain/notification';
import { MINUTE_MS } from '@/domain/primitives';
import { isSuppressed } from '@/functions/src/suppressions/suppressions';
import { addCoHost } from '@/tests/support/server/coHosts';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { postForm } from '@/tests/support/server/guestPages';
import { createHostedEvent, deliverQueuedMessages } from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { notifyUser } from './notify';
import { sendDigests } from './sendDigests';

const DIGEST_DELAY_MS = 30 * MINUTE_MS;

const server = setUpTestServer();
const targetId = randomUUID();

async function deliverDigests(delayMs = DIGEST_DELAY_MS) {
  server.clock.advance(delayMs);
  await sendDigests(server.dependencies);
  return deliverQueuedMessages(server);
}

function notifyHost(bodies: string[], type: PushMessage['type'] = 'reply') {
  const batch = server.firestore.batch();
  for (const body of bodies)
    notifyUser(server.dependencies, batch, HOST.id, { type, targetId, title: 'Picnic', body });
  return batch.commit();
}

describe('a reply and a later post', () => {
  it('reach each host in one email', async () => {
    const event = await createHostedEvent(server);
    await addCoHost(server, event.eventId);
    await server.runDeliveryJobs();
    await event.sendReply('yes');
    server.clock.advance(DIGEST_DELAY_MS / 2);
    await event.sendPost('See you there');

    const messages = await deliverDigests(DIGEST_DELAY_MS / 2);

    expect(messages).toMatchObject(
      [HOST, STRANGER].map(({ email }) => ({
        to: email,
        subject: '2 updates: Theo is turning 4',
        text: expect.stringContaining('Aisha Bello replied: Yes · 1 adult\nAisha: “See you there”'),
      })),
    );
  });
});

describe('a digest', () => {
  beforeEach(() => notifyHost(['Ben replied']));

  it('waits for further updates', async () => {
    expect(await deliverDigests(DIGEST_DELAY_MS - 1)).toEqual([]);
  });

  it('is sent once by two overlapping runs', async () => {
    server.clock.advance(DIGEST_DELAY_MS);

    await Promise.all([sendDigests(server.dependencies), sendDigests(server.dependencies)]);

    expect(await deliverQueuedMessages(server)).toMatchObject([{ subject: '1 update: Picnic' }]);
  });

  it('lists a failed delivery first and counts the lines that it leaves out', async () => {
    await notifyHost(Array.from({ length: 29 }, (_, index) => `Guest ${index} replied`));
    server.clock.advance(MINUTE_MS);
    await notifyHost(['Not delivered'], 'deliveryFailure');

    const [{ text }] = await deliverDigests();

    expect(text).toMatch(/Picnic\nNot delivered\n(.* replied\n){24}…and 6 more/);
  });

  it('is not sent to a user who turned digests off', async () => {
    await server.database.users.doc(HOST.id).update({ receivesDigest: false });

    expect(await deliverDigests()).toEqual([]);
  });

  it('has an opt-out that turns off digests but not invitations', async () => {
    const [{ text }] = await deliverDigests();

    await postForm(/http\S+opt-out/.exec(text)![0], { intent: 'optOut' });

    expect([
      (await server.database.users.doc(HOST.id).get()).get('receivesDigest'),
      await isSuppressed(server.database, HOST.email),
    ]).toEqual([false, false]);
  });
});
