import { randomUUID } from 'node:crypto';
import { TOKEN_PATTERN } from '@/functions/src/links/links';
import { createCardDraft } from '@/tests/support/server/cards';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { createDraft } from '@/tests/support/server/events';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import {
  fetchPage,
  getText,
  parseResponse,
  postForm,
  postReply,
} from '@/tests/support/server/guestPages';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { CARD_SEND_TIME } from '@/tests/support/server/sentCards';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { setSubscription } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();

/** Returns the URL of the test's page. */
async function requestTest(draftId, kind, user = HOST) {
  await server.call('sendTest', { draftId, kind }, user);
  return new RegExp(`http\\S+${TOKEN_PATTERN}`).exec(server.relay.messages[0].text)[0];
}

describe('a test of an invitation', () => {
  let event;

  beforeEach(async () => {
    event = await createDraft(server);
  });

  it('goes only to the host', async () => {
    await requestTest(event.eventId, 'invitation');
    await server.runDeliveryJobs();

    expect(server.relay.messages).toMatchObject([
      { to: HOST.email, subject: '[Test] You’re invited: Theo is turning 4' },
    ]);
  });

  it('has a page that saves no reply, also after the event is sent', async () => {
    const pageUrl = await requestTest(event.eventId, 'invitation');
    await event.send();

    const page = await parseResponse(await postReply(pageUrl));

    expect(getText(page, '[role=alert]')).toBe('This is your test copy, so nothing is saved.');
    expect((await event.readGuest()).rsvp).toBe('pending');
  });

  it("does not show the first guest's vote as its own", async () => {
    const { eventId } = event;
    const pollId = randomUUID();
    const pageUrl = await requestTest(eventId, 'invitation');
    await event.send();
    await setSubscription(server, 'subscribed');
    await server.call('updatePolls', {
      action: 'add',
      eventId,
      pollId,
      poll: { question: 'Lunch?', options: ['Pizza', 'Pasta'] },
    });

    await postForm(`${await event.readPageUrl()}/polls`, { pollId, optionIndex: '1' });

    expect(getText(await fetchPage(pageUrl))).toContain('Pick one.');
  });

  it('is refused for another user', async () => {
    await expectRefusal(requestTest(event.eventId, 'invitation', STRANGER), {
      reason: 'eventNotFound',
    });
  });

  it('is rate limited', async () => {
    await exhaustRateLimit(server, 'testsPerUser', HOST.id);

    await expectRefusal(requestTest(event.eventId, 'invitation'), { reason: 'rateLimited' });
  });
});

describe('a test of a card', () => {
  it("shows the draft as the first recipient's copy", async () => {
    const { cardId, content } = await createCardDraft(server);

    const page = await fetchPage(await requestTest(cardId, 'card'));

    expect([getText(page, 'h1'), getText(page, '.prose')]).toEqual([
      'Dear Aisha,',
      content.message,
    ]);
  });

  it("does not mark the recipient's copy as opened", async () => {
    const card = await createCardDraft(server);
    const pageUrl = await requestTest(card.cardId, 'card');
    await card.send();

    await postForm(`${pageUrl}/opened`);

    expect((await card.readRecipient()).openedAt).toBeNull();
  });

  it('shows nothing once the card is cancelled', async () => {
    await setSubscription(server, 'subscribed');
    const { cardId, send } = await createCardDraft(server, { sendAt: CARD_SEND_TIME });
    const pageUrl = await requestTest(cardId, 'card');
    await send();

    await server.call('updateCard', { action: 'cancel', cardId });

    expect((await fetch(pageUrl)).status).toBe(404);
  });
});
