import sharp from 'sharp';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { buildEmailRecipient, buildSmsRecipient, TEST_NOW } from '@/tests/support/builders';
import { createCardDraft } from '@/tests/support/server/cards';
import { fetchPage, getText, getToken, postForm } from '@/tests/support/server/guestPages';
import { readBytes } from '@/tests/support/server/photos';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

describe("a card's page", () => {
  const message = 'Ava & Mia <3 <script>alert(1)</script>';
  let card;

  beforeEach(async () => {
    card = await createCardDraft(server, {
      message,
      recipients: [buildEmailRecipient(), buildSmsRecipient({ name: '' })],
    });
    await card.send();
  });

  it('shows the message as text, addressed to its recipient', async () => {
    const page = await fetchPage(await card.readPageUrl());

    expect([getText(page, 'h1'), getText(page, '.prose')]).toEqual(['Dear Aisha,', message]);
  });

  it("uses the card's name for an unnamed recipient, and holds nothing of the other", async () => {
    const page = await fetchPage(await card.readPageUrl(1));

    expect(getText(page, 'h1')).toBe('Dear Ivy,');
    expect(page.toString()).not.toMatch(
      new RegExp(`aisha|${getToken(await card.readPageUrl())}`, 'i'),
    );
  });

  it('is opened by a POST, and not by a GET', async () => {
    await postForm(`${await card.readPageUrl(0)}/opened`);
    await fetch(await card.readPageUrl(1));

    expect([await card.readRecipient(0), await card.readRecipient(1)]).toMatchObject([
      { openedAt: TEST_NOW },
      { openedAt: null },
    ]);
  });

  it('saves the card as a JPEG', async () => {
    const page = await fetchPage(await card.readPageUrl());

    const bytes = await readBytes(fetch(page.querySelector('[download]').getAttribute('href')));

    expect((await sharp(bytes).metadata()).format).toBe('jpeg');
  });

  it('is gone with its images once the card is deleted', async () => {
    const pageUrl = await card.readPageUrl();

    await server.call('updateCard', { action: 'delete', cardId: card.cardId });

    const responses = await Promise.all(
      ['', '/card.jpg', '/images/0/card.jpg'].map((path) => fetch(pageUrl + path)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('has a token that opens no other kind of page', async () => {
    const token = getToken(await card.readPageUrl());

    const responses = await Promise.all(
      ['invitation', 'event'].map((kind) => fetch(getGuestPageUrl(server.settings, token, kind))),
    );

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });
});
