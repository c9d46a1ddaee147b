import { randomUUID } from 'node:crypto';
import type { CallableName } from '@/domain/callables';
import { buildContent, buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { addCoHost } from '@/tests/support/server/coHosts';
import {
  createTestServer,
  STRANGER,
  type TestServer,
} from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  CAKE_POLL,
  createHostedEvent,
  CUPS,
  type HostedEvent,
} from '@/tests/support/server/hostedEvents';

const id = randomUUID();
const postId = 'a'.repeat(64);
const guest = buildEmailRecipient();

type Request = [name: CallableName, action: string, fields: object];

const UPCOMING_EVENT_REQUESTS: Request[] = [
  ['followUp', '', { requestId: id, note: '' }],
  ['updateEvent', 'edit', { version: 2, content: buildContent(), notifiesGuests: false }],
  ['updateGuests', 'add', { guests: [buildSmsRecipient()] }],
  ['updateGuests', 'edit', { guest, previous: guest }],
  ['updatePotluck', 'add', { itemId: id, item: CUPS }],
  ['updatePolls', 'add', { pollId: id, poll: CAKE_POLL }],
  ['updateCoHosts', 'invite', { email: 'pat@example.com' }],
  ['updateCoHosts', 'resend', { coHostId: id, requestId: id }],
];
const MEMBER_REQUESTS: Request[] = [
  ...UPCOMING_EVENT_REQUESTS,
  ['getGuestLink', '', { guestId: guest.id }],
  ['updateEvent', 'cancel', { note: '', includesPending: false }],
  ['updateEvent', 'delete', {}],
  ['updateGuests', 'remove', { guestId: guest.id }],
  ['updateGuests', 'resend', { guestId: guest.id, channel: 'email' }],
  ['updateGuests', 'mute', { guestId: guest.id, isMuted: true }],
  ['updatePolls', 'remove', { pollId: id }],
  ['updateBoard', 'post', { requestId: id, body: 'Hello' }],
  ['updateBoard', 'remove', { postId }],
  ['updateBoard', 'report', { postId, reason: 'spam' }],
  ['updateCoHosts', 'remove', { coHostId: id }],
];

// A refused request writes nothing, so these tests share one server.
describe('a cancelled event whose co-host was removed', () => {
  let server: TestServer;
  let event: HostedEvent;

  beforeAll(async () => {
    server = await createTestServer();
    event = await createHostedEvent(server, { guests: [guest] });
    const coHostId = await addCoHost(server, event.eventId);
    await event.call('updateCoHosts', { action: 'remove', coHostId });
    await event.cancel();
  });
  afterAll(() => server.close());

  it.each(MEMBER_REQUESTS)(
    'is not found by the removed co-host’s %s %s',
    async (name, action, fields) => {
      await expectRefusal(event.call(name, { action, ...fields }, STRANGER), {
        reason: 'eventNotFound',
      });
    },
  );

  it.each(UPCOMING_EVENT_REQUESTS)(
    'is closed to the owner’s %s %s',
    async (name, action, fields) => {
      await expectRefusal(event.call(name, { action, ...fields }), { reason: 'eventClosed' });
    },
  );
});
