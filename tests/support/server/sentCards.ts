import type { CardContent } from '@/domain/card';
import { addDuration, MINUTE_MS } from '@/domain/primitives';
import { TEST_NOW } from '@/tests/support/builders';
import { createCardDraft } from './cards';
import type { TestServer } from './createTestServer';
import { setSubscription } from './subscriptions';

type CardOptions = Parameters<typeof createCardDraft>[1];

/** Ten minutes after the time at which a test server's clock starts. */
export const CARD_SEND_TIME = addDuration(TEST_NOW, 10 * MINUTE_MS);

/** Sends a card and makes the first attempt at each delivery. */
export async function createDeliveredCard(server: TestServer, options?: CardOptions) {
  const card = await createCardDraft(server, options);
  await card.send();
  await server.runDeliveryJobs();
  return card;
}

/** Subscribes `HOST`, who schedules a card for `CARD_SEND_TIME`. */
export async function createScheduledCard(server: TestServer, options?: CardOptions) {
  await setSubscription(server, 'subscribed');
  const card = await createCardDraft(server, { sendAt: CARD_SEND_TIME, ...options });
  await card.send();
  const { cardId, content, recipients } = card;
  const { version } = await card.readCard();
  return {
    ...card,
    cancel: () => server.call('updateCard', { action: 'cancel', cardId }),
    edit: (changes: Partial<CardContent>, overrides = {}) =>
      server.call('updateCard', {
        action: 'edit',
        cardId,
        version,
        content: { ...content, ...changes },
        recipients,
        ...overrides,
      }),
  };
}
