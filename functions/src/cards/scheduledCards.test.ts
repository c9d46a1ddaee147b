import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { buildEmailRecipient, buildRecipients, TEST_NOW } from '@/tests/support/builders';
import { createCardDraft } from '@/tests/support/server/cards';
import { listReceivedAddresses } from '@/tests/support/server/deliveries';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { runSchedulerAt } from '@/tests/support/server/runSchedulerAt';
import { CARD_SEND_TIME, createScheduledCard } from '@/tests/support/server/sentCards';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readUser, setSubscription } from '@/tests/support/server/subscriptions';

const NEXT_DAY = addDuration(CARD_SEND_TIME, DAY_MS);
const server = setUpTestServer();

describe('scheduling a card', () => {
  it.each([
    ['free', 10 * MINUTE_MS, 'subscriptionRequired'],
    ['subscribed', 2 * MINUTE_MS, 'sendTimeTooSoon'],
    ['subscribed', 367 * DAY_MS, 'sendTimeTooLate'],
  ])('as a %s user, %d ms ahead, is refused with %s', async (state, delayMs, reason) => {
    await setSubscription(server, state);
    const card = await createCardDraft(server, { sendAt: addDuration(TEST_NOW, delayMs) });

    await expectRefusal(card.send(), { reason });
  });
});

describe('a card that is scheduled 10 minutes ahead', () => {
  let card;

  beforeEach(async () => {
    card = await createScheduledCard(server);
  });

  it('has no message and no link just before its time', async () => {
    await runSchedulerAt(server, addDuration(CARD_SEND_TIME, -1));

    expect(server.relay.messages).toEqual([]);
    expect(await queryDocuments(server.database.links)).toEqual([]);
  });

  it.each([
    ['at its time', CARD_SEND_TIME],
    ['after a day of downtime', NEXT_DAY],
  ])('is delivered by one scheduler run %s', async (_name, now) => {
    server.clock.now = now;

    await server.runScheduledTasks();

    expect((await card.readCard()).status).toBe('sent');
    expect(listReceivedAddresses(server)).toEqual(['aisha@example.com']);
  });

  it('goes with the edits of a sender whose plan has lapsed', async () => {
    await setSubscription(server, 'lapsed');

    await card.edit({ senderName: 'Gran' }, { recipients: buildRecipients(1) });
    await runSchedulerAt(server, CARD_SEND_TIME);

    expect(server.relay.messages).toMatchObject([
      { to: 'guest0@example.com', subject: 'Gran sent you a card' },
    ]);
  });

  it('can still be edited in its last five minutes', async () => {
    server.clock.advance(9 * MINUTE_MS);

    await card.edit({ message: 'Hooray' });

    expect(await card.readCard()).toMatchObject({ status: 'scheduled', message: 'Hooray' });
  });

  it('does not go at its old time once it is rescheduled', async () => {
    await card.edit({ sendAt: NEXT_DAY });

    await runSchedulerAt(server, CARD_SEND_TIME);

    expect(await card.readCard()).toMatchObject({ status: 'scheduled', sendAt: NEXT_DAY });
  });

  it('cannot be rescheduled to two minutes ahead', async () => {
    await expectRefusal(card.edit({ sendAt: addDuration(TEST_NOW, 2 * MINUTE_MS) }), {
      reason: 'sendTimeTooSoon',
    });
  });

  it('goes at once when its time is removed', async () => {
    await card.edit({ sendAt: null });
    await server.runDeliveryJobs();

    expect(listReceivedAddresses(server)).toEqual(['aisha@example.com']);
  });

  it('refuses an edit of a stale version', async () => {
    await card.edit({ message: 'First' });

    await expectRefusal(card.edit({ message: 'Second' }), { reason: 'versionConflict' });
  });

  it('sends nothing once it is cancelled', async () => {
    await card.cancel();

    await runSchedulerAt(server, CARD_SEND_TIME);

    expect((await card.readCard()).status).toBe('cancelled');
    expect(server.relay.messages).toEqual([]);
  });

  it('cannot be cancelled once it has gone', async () => {
    await runSchedulerAt(server, CARD_SEND_TIME);

    await expectRefusal(card.cancel(), { reason: 'cardNotScheduled' });
  });

  it('cannot be deleted before it is cancelled', async () => {
    await expectRefusal(server.call('updateCard', { action: 'delete', cardId: card.cardId }), {
      reason: 'cardScheduled',
    });
  });
});

describe('the monthly usage of a scheduled card with 2 recipients', () => {
  let card;

  beforeEach(async () => {
    card = await createScheduledCard(server, { recipients: buildRecipients(2) });
  });

  it.each([
    [0, 'it is cancelled', () => card.cancel()],
    [2, 'it is rescheduled', () => card.edit({ sendAt: NEXT_DAY })],
    [
      1,
      'one recipient replaces both',
      () => card.edit({}, { recipients: [buildEmailRecipient()] }),
    ],
  ])('is %i after %s', async (count, _name, changeCard) => {
    await changeCard();

    expect((await readUser(server)).recipientUsage.count).toBe(count);
  });

  it('is not subtracted from a later month by a cancellation', async () => {
    server.clock.advance(31 * DAY_MS);
    await (await createCardDraft(server)).send();

    await card.cancel();

    expect((await readUser(server)).recipientUsage.count).toBe(1);
  });
});

describe('two scheduler runs find one due card with 2 recipients', () => {
  it('sends 2 messages', async () => {
    await createScheduledCard(server, { recipients: buildRecipients(2) });
    server.clock.now = CARD_SEND_TIME;

    await Promise.all([server.runScheduledTasks(), server.runScheduledTasks()]);

    expect(listReceivedAddresses(server)).toEqual(['guest0@example.com', 'guest1@example.com']);
  });
});

describe('a card is cancelled as it becomes due', () => {
  it('is cancelled with nothing sent, or sent with the cancellation refused', async () => {
    const card = await createScheduledCard(server);
    server.clock.now = CARD_SEND_TIME;

    const [refusalReason] = await Promise.all([
      card.cancel().catch(({ details }) => details.reason),
      server.runScheduledTasks(),
    ]);

    expect([
      ['cancelled', 0, null],
      ['sent', 1, 'cardNotScheduled'],
    ]).toContainEqual([
      (await card.readCard()).status,
      server.relay.messages.length,
      refusalReason,
    ]);
  });
});

describe('more due cards than one transaction takes', () => {
  it('are all delivered by one run', async () => {
    const stored = await (await createScheduledCard(server)).readCard();
    const batch = server.firestore.batch();
    for (const recipient of buildRecipients(44)) {
      const id = randomUUID();
      batch.create(server.database.cards.doc(id), { ...stored, id, recipients: [recipient] });
    }
    await batch.commit();
    server.clock.now = CARD_SEND_TIME;

    await server.runScheduledTasks();

    expect(server.relay.messages).toHaveLength(45);
  });
});
