import { randomUUID } from 'node:crypto';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { addCoHost } from '@/tests/support/server/coHosts';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import {
  createHostedEvent,
  deliverQueuedMessages,
  listUserNotifications,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
let event: HostedEvent;

beforeEach(async () => {
  event = await createHostedEvent(server);
});

async function createGuestPost() {
  await event.sendPost('Can we park outside?');
  return (await event.listPosts())[0].id;
}

describe('a guest’s post', () => {
  it('has their public name and notifies the host once if the form is sent twice', async () => {
    const requestId = randomUUID();
    await event.sendPost('Ava & Mia <3\ncake', requestId);

    await event.sendPost('Ava & Mia <3\ncake', requestId);

    expect([await event.listPosts(), await listUserNotifications(server)]).toMatchObject([
      [{ authorGuestId: event.guests[0].id, authorName: 'Aisha', body: 'Ava & Mia <3\ncake' }],
      [{ type: 'post', targetId: event.eventId, body: 'Aisha: “Ava & Mia <3 cake”' }],
    ]);
  });

  it('is a new post if the same form is sent with other text', async () => {
    const requestId = randomUUID();
    await event.sendPost('First', requestId);

    await event.sendPost('Second', requestId);

    expect(await event.listPosts()).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  it('is refused while the guest is muted', async () => {
    await event.call('updateGuests', {
      action: 'mute',
      guestId: event.guests[0].id,
      isMuted: true,
    });

    const { status } = await event.sendPost('Hello');

    expect([status, await event.listPosts()]).toEqual([409, []]);
  });
});

describe('a host’s post', () => {
  it('notifies only the other hosts', async () => {
    await addCoHost(server, event.eventId);

    await event.call('updateBoard', {
      action: 'post',
      requestId: randomUUID(),
      body: 'Bring boots',
    });

    expect([
      await listUserNotifications(server),
      await listUserNotifications(server, STRANGER),
    ]).toMatchObject([
      [],
      [{ type: 'coHostInvitation' }, { type: 'post', body: 'Dana: “Bring boots”' }],
    ]);
  });
});

describe('deleting a post', () => {
  it('also deletes the notification that quotes it', async () => {
    const postId = await createGuestPost();

    await event.call('updateBoard', { action: 'remove', postId });

    expect([await event.listPosts(), await listUserNotifications(server)]).toEqual([[], []]);
  });

  it('has no effect through another event', async () => {
    const postId = await createGuestPost();
    const otherEvent = await createHostedEvent(server);

    await otherEvent.call('updateBoard', { action: 'remove', postId });

    expect([await event.listPosts(), await listUserNotifications(server)]).toMatchObject([
      [{ id: postId }],
      [{ postId }],
    ]);
  });
});

describe('reporting a post', () => {
  it('keeps a copy after the post is deleted', async () => {
    const postId = await createGuestPost();
    await event.call('updateBoard', { action: 'report', postId, reason: 'spam' });

    await event.call('updateBoard', { action: 'remove', postId });

    expect(await queryDocuments(server.database.reports)).toMatchObject([
      { userId: HOST.id, reason: 'spam', post: { body: 'Can we park outside?' } },
    ]);
  });

  it('emails the operator once if it is reported twice', async () => {
    const postId = await createGuestPost();
    await event.call('updateBoard', { action: 'report', postId, reason: 'spam' });

    await event.call('updateBoard', { action: 'report', postId, reason: 'abusive' });

    expect(await deliverQueuedMessages(server)).toMatchObject([
      { to: server.settings.SUPPORT_EMAIL, subject: 'New report: post' },
    ]);
  });
});
