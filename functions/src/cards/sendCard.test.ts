import { setSuppressed } from '@/functions/src/suppressions/suppressions';
import {
  buildEmailRecipient,
  buildRecipients,
  buildSmsRecipient,
  TEST_NOW,
} from '@/tests/support/builders';
import { createReport, createReturnedHeaders } from '@/tests/support/server/bounceMessages';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { createCardDraft } from '@/tests/support/server/cards';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import {
  listDeliveries,
  listReceivedAddresses,
  runAllRetries,
} from '@/tests/support/server/deliveries';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { runSchedulerAt } from '@/tests/support/server/runSchedulerAt';
import {
  CARD_SEND_TIME,
  createDeliveredCard,
  createScheduledCard,
} from '@/tests/support/server/sentCards';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const BAD_MAILBOX = '550 5.1.1 No such user';
const server = setUpTestServer();

captureLogs();

describe('a card that a free user sends now', () => {
  it('goes once to each recipient although Send is pressed twice', async () => {
    const card = await createCardDraft(server, {
      recipients: [buildEmailRecipient(), buildSmsRecipient()],
    });

    await Promise.all([card.send(), card.send()]);
    await server.runDeliveryJobs();

    expect(listReceivedAddresses(server)).toEqual(['+12025550112', 'aisha@example.com']);
  });

  it('merges duplicate recipients', async () => {
    const card = await createDeliveredCard(server, {
      recipients: [
        buildEmailRecipient({ name: 'Ava' }),
        buildEmailRecipient({ name: 'Mia', email: ' Aisha@Example.com' }),
      ],
    });

    expect(await card.readCard()).toMatchObject({
      status: 'sent',
      recipients: [{ name: 'Ava & Mia' }],
    });
  });

  it.each([
    ['email', buildEmailRecipient()],
    ['text', buildSmsRecipient()],
  ])('has the link but not the message in its %s', async (_channel, recipient) => {
    const card = await createDeliveredCard(server, { recipients: [recipient] });

    const [{ text, html }] = server.relay.messages;
    expect(text).toContain(await card.readPageUrl());
    expect(text + html).not.toContain(card.content.message);
  });

  it.each([
    ['no recipients', { recipients: [] }],
    ["no sender's name", { senderName: ' ' }],
  ])('is refused with %s', async (_name, options) => {
    const card = await createCardDraft(server, options);

    await expectRefusal(card.send(), { reason: 'cardIncomplete' });
  });

  it('is refused if the draft has changed since it was reviewed', async () => {
    const { cardId } = await createCardDraft(server);

    await expectRefusal(server.call('sendCard', { cardId, version: 0 }), {
      reason: 'versionConflict',
    });
  });

  it('is refused beyond the daily send limit', async () => {
    const card = await createCardDraft(server);
    await exhaustRateLimit(server, 'messagesPerOwner', HOST.id);

    await expectRefusal(card.send(), { reason: 'sendLimitReached' });
  });
});

describe("another user's card", () => {
  it('is not found by any action', async () => {
    const { cardId, content, recipients } = await createScheduledCard(server);
    const request = { cardId, content, recipients, version: 2 };

    const results = await Promise.allSettled([
      server.call('sendCard', request, STRANGER),
      ...['edit', 'resend', 'cancel', 'delete'].map((action) =>
        server.call('updateCard', { ...request, action }, STRANGER),
      ),
    ]);

    expect(results).toMatchObject(
      Array(5).fill({ reason: { details: { reason: 'cardNotFound' } } }),
    );
  });
});

describe('a card with one bad address of two', () => {
  let card;
  const resendToFixedAddress = async () => {
    const recipients = [card.recipients[0], { ...card.recipients[1], email: 'new@example.com' }];
    await server.call('updateCard', { action: 'resend', cardId: card.cardId, recipients });
    await server.runDeliveryJobs();
  };

  beforeEach(async () => {
    server.relay.refusals.set('guest1@example.com', BAD_MAILBOX);
    card = await createDeliveredCard(server, { recipients: buildRecipients(2) });
  });

  it('stays sent, and marks the failed recipient', async () => {
    expect(await card.readCard()).toMatchObject({
      status: 'sent',
      failedRecipientIds: [card.recipients[1].id],
    });
    expect((await card.readRecipient(1)).delivery.status).toBe('bounced');
  });

  it('causes one email to the sender, even if their update emails are off', async () => {
    await server.database.users.doc(HOST.id).update({ receivesDigest: false });

    await runSchedulerAt(server, TEST_NOW);
    await runSchedulerAt(server, CARD_SEND_TIME);

    expect(server.relay.messages.filter(({ to }) => to === HOST.email)).toMatchObject([
      {
        subject: 'Your card wasn’t delivered',
        text: expect.stringContaining('Guest 1. Not delivered: no such address.'),
      },
    ]);
  });

  it('is retried once, and only for the failure', async () => {
    await resendToFixedAddress();
    await resendToFixedAddress();

    expect(listReceivedAddresses(server)).toEqual(['guest0@example.com', 'new@example.com']);
  });

  it('revokes only the link of the bad address when it is retried', async () => {
    const pageUrls = [await card.readPageUrl(0), await card.readPageUrl(1)];

    await resendToFixedAddress();

    const responses = await Promise.all(pageUrls.map((url) => fetch(url)));
    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  });
});

describe('a card whose every delivery fails', () => {
  it('is failed after the last attempt at a relay that defers', async () => {
    const recipients = buildRecipients(2);
    for (const { email } of recipients) server.relay.refusals.set(email, '451 4.3.0 Try later');
    const card = await createDeliveredCard(server, { recipients });

    await runAllRetries(server);

    expect((await card.readCard()).status).toBe('failed');
  });

  it('is failed by a bounce that arrives later', async () => {
    const card = await createDeliveredCard(server);
    const [{ id }] = await listDeliveries(server);
    const report = createReport({
      returnedHeaders: createReturnedHeaders({ 'Message-ID': `<${id}@app.example>` }),
    });
    server.dependencies.bounceSource = {
      pollMessages: (handleMessage) => handleMessage(Buffer.from(report)),
    };

    await server.runScheduledTasks();

    expect((await card.readCard()).status).toBe('failed');
  });

  it('is failed without a message if the recipient has opted out', async () => {
    await setSuppressed(
      server.dependencies,
      { channel: 'email', address: 'aisha@example.com' },
      true,
    );

    const card = await createDeliveredCard(server);

    expect((await card.readCard()).status).toBe('failed');
    expect(server.relay.messages).toEqual([]);
  });

  it('is sent after a retry that succeeds', async () => {
    server.relay.refusals.set('aisha@example.com', BAD_MAILBOX);
    const { cardId, recipients, readCard } = await createDeliveredCard(server);
    server.relay.refusals.clear();

    await server.call('updateCard', { action: 'resend', cardId, recipients });
    await server.runDeliveryJobs();

    expect(await readCard()).toMatchObject({ status: 'sent', failedRecipientIds: [] });
  });
});
