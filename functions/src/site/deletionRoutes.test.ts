import { sign } from 'hono/jwt';
import { addDuration, MINUTE_MS } from '@/domain/primitives';
import { TEST_NOW } from '@/tests/support/builders';
import { HOST } from '@/tests/support/server/createTestServer';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { createQueuedEvent } from '@/tests/support/server/events';
import { getText, parseResponse, postForm } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readUser } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();

async function submitStep(step, fields) {
  return parseResponse(await postForm(`${server.origin}/site/delete-account`, { step, ...fields }));
}

/** Returns the page that follows a correct code. */
async function verifyAddress(typedEmail = ' Dana@Example.com') {
  const page = await submitStep('email', { email: typedEmail });
  return submitStep('code', {
    email: page.querySelector('[name=email]').getAttribute('value'),
    code: server.relay.messages.at(-1).subject.slice(0, 6),
  });
}

async function requestTicket() {
  return (await verifyAddress()).querySelector('[name=ticket]').getAttribute('value');
}

describe('the account deletion page', () => {
  it('lists upcoming events and warns about store billing', async () => {
    await createSharedEvent(server);

    expect(getText(await verifyAddress())).toMatch(
      /the store will keep billing you.*Theo is turning 4/s,
    );
  });

  it('deletes the account and cancels its events once, although the form is submitted twice', async () => {
    await createQueuedEvent(server);
    const fields = { ticket: await requestTicket(), confirmation: ' delete', cancelsEvents: 'on' };

    await submitStep('confirmation', fields);
    const page = await submitStep('confirmation', fields);
    await server.runDeliveryJobs();

    expect(getText(page, 'h1')).toBe('Your account has been deleted');
    expect(server.relay.messages.slice(1)).toMatchObject([
      { subject: 'Cancelled: Theo is turning 4' },
    ]);
  });

  it('gives no ticket for a wrong code', async () => {
    await submitStep('email', { email: HOST.email });

    const page = await submitStep('code', { email: HOST.email, code: '12' });

    expect(getText(page, '[role=alert]')).toContain('That code isn’t right');
    expect(page.querySelector('[name=ticket]')).toBeNull();
  });

  it('tells a verified address that it has no account', async () => {
    expect(getText(await verifyAddress('nobody@example.com'), 'h1')).toBe(
      'There’s nothing to delete',
    );
  });

  it('deletes nothing without the typed confirmation', async () => {
    const page = await submitStep('confirmation', {
      ticket: await requestTicket(),
      confirmation: 'yes',
    });

    expect(getText(page)).toContain('Nothing has been deleted yet');
    expect((await readUser(server)).deletion).toBeNull();
  });

  it('deletes nothing with an expired ticket', async () => {
    const ticket = await requestTicket();
    server.clock.advance(15 * MINUTE_MS);

    await submitStep('confirmation', { ticket, confirmation: 'DELETE' });

    expect((await readUser(server)).deletion).toBeNull();
  });

  it('deletes nothing with a ticket that is signed with another key', async () => {
    const ticket = await sign(
      { userId: HOST.id, expiresAt: addDuration(TEST_NOW, MINUTE_MS) },
      'another-key',
    );

    await submitStep('confirmation', { ticket, confirmation: 'DELETE' });

    expect((await readUser(server)).deletion).toBeNull();
  });
});
