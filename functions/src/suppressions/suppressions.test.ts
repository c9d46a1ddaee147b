import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { createDeliveredEvent } from '@/tests/support/server/events';
import { createInvitation, exhaustFormLimit, postForm } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

async function isOptedOut(address = 'aisha@example.com') {
  return (await server.database.getSuppression(address).get()).exists;
}

describe('opting out', () => {
  it.each([
    ['aisha@example.com', buildEmailRecipient({ phoneE164: '+12025550112' })],
    ['+12025550112', buildSmsRecipient({ email: 'ben@example.com' })],
  ])('suppresses %s, the address of the guest’s channel', async (address, guest) => {
    const { pageUrl } = await createInvitation(server, { guests: [guest] });

    await postForm(`${pageUrl}/opt-out`, { intent: 'optOut' });

    expect(await isOptedOut(address)).toBe(true);
  });

  it('stops later invitations', async () => {
    const { pageUrl } = await createInvitation(server);
    await postForm(`${pageUrl}/opt-out`, { intent: 'optOut' });

    await createDeliveredEvent(server);

    expect(server.relay.messages).toEqual([]);
  });

  it('can be undone', async () => {
    const { pageUrl } = await createInvitation(server);
    await postForm(`${pageUrl}/opt-out`, { intent: 'optOut' });

    await postForm(`${pageUrl}/opt-out`, { intent: 'undo' });

    expect(await isOptedOut()).toBe(false);
  });

  it.each([
    ['optOut', 303],
    ['undo', 429],
  ])('answers the intent %s with %i at the rate limit', async (intent, expectedStatus) => {
    const { pageUrl } = await createInvitation(server);
    await exhaustFormLimit(server, pageUrl);

    const { status } = await postForm(`${pageUrl}/opt-out`, { intent });

    expect(status).toBe(expectedStatus);
  });
});

describe('a one-click POST of RFC 8058', () => {
  it.each([
    ['URL-encoded', new URLSearchParams()],
    ['multipart', new FormData()],
  ])('opts out without a redirect when it is %s', async (_encoding, body) => {
    const { pageUrl } = await createInvitation(server);
    body.set('List-Unsubscribe', 'One-Click');

    const { status } = await fetch(`${pageUrl}/opt-out`, {
      method: 'POST',
      body,
      redirect: 'manual',
    });

    expect([status, await isOptedOut()]).toEqual([200, true]);
  });
});
