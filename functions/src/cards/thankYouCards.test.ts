import { DAY_MS } from '@/domain/primitives';
import { buildRecipients } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { STRANGER } from '@/tests/support/server/createTestServer';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { fetchPage, getText } from '@/tests/support/server/guestPages';
import { createDeliveredCard } from '@/tests/support/server/sentCards';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
let event;

captureLogs();
beforeEach(async () => {
  event = await createSharedEvent(server, { guests: buildRecipients(2) });
  server.clock.advance(20 * DAY_MS);
});

function sendThankYous() {
  const { eventId, guests } = event;
  return createDeliveredCard(server, {
    message: 'Thank you for coming!',
    recipients: guests,
    thankYou: {
      eventId,
      lines: { [guests[0].id]: 'He loves the kite.', [guests[1].id]: 'We read it nightly.' },
    },
  });
}

describe('thank-yous for two families', () => {
  it("show a family its own line, and neither the other's nor the gift note", async () => {
    await server.call('updateGuests', {
      action: 'noteGift',
      eventId: event.eventId,
      guestId: event.guests[1].id,
      giftNote: 'Book, already had it',
    });

    const card = await sendThankYous();

    const page = await fetchPage(await card.readPageUrl(1));
    expect(getText(page, '.prose')).toBe('Thank you for coming!\n\nWe read it nightly.');
    expect(page.toString()).not.toMatch(/the kite|already had it/);
  });

  it('mark only the family whose card was delivered as thanked', async () => {
    server.relay.refusals.set('guest1@example.com', '550 5.1.1 No such user');

    const { cardId } = await sendThankYous();

    expect([await event.readGuest(0), await event.readGuest(1)]).toMatchObject([
      { thankYouCardIds: [cardId] },
      { thankYouCardIds: [] },
    ]);
  });

  it('mark no guest of an event that the sender does not host', async () => {
    await server.database.events
      .doc(event.eventId)
      .update({ ownerId: STRANGER.id, memberIds: [STRANGER.id] });

    await sendThankYous();

    expect((await event.readGuest()).thankYouCardIds).toEqual([]);
  });
});
