import type { CardContent } from '@/domain/card';
import type { Recipient } from '@/domain/recipient';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { publishDesigns } from '@/scripts/catalogue/publishDesigns';
import {
  buildCardContent,
  buildEmailRecipient,
  buildUploadRequest,
} from '@/tests/support/builders';
import type { TestServer } from './createTestServer';
import { readLinkToken } from './readLinkToken';

type CardOptions = Partial<CardContent> & { recipients?: Recipient[] };

/** Uploads a card's draft as `HOST` and returns functions that act on it. */
export async function createCardDraft(
  server: TestServer,
  { recipients = [buildEmailRecipient()], ...overrides }: CardOptions = {},
) {
  const { database } = server;
  const content = buildCardContent(overrides);
  const request = buildUploadRequest({ content, guests: recipients });
  const cardId = request.draftId;
  await publishDesigns(server.firestore, [content.designId]);
  const { version } = await server.call('uploadDraft', request);

  return {
    cardId,
    content,
    recipients,
    send: () => server.call('sendCard', { cardId, version }),
    readCard: async () => (await database.cards.doc(cardId).get()).data()!,
    readRecipient: async (index = 0) =>
      (await database.getCardRecipients(cardId).doc(recipients[index].id).get()).data()!,
    readPageUrl: async (index = 0) =>
      getGuestPageUrl(
        server.settings,
        await readLinkToken(server, 'recipientId', recipients[index].id),
        'card',
      ),
  };
}
