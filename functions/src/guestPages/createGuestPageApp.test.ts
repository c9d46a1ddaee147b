import { buildEmailRecipient, buildRecipients, buildSmsRecipient } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import {
  createInvitation,
  fetchPage,
  getText,
  getToken,
  listUrls,
  parseResponse,
  postReply,
} from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const UNKNOWN_TOKEN = '0'.repeat(32);
const server = setUpTestServer();
const readLogs = captureLogs();

async function readStatusAndHeading(response: Response) {
  return [response.status, getText(await parseResponse(response), 'h1')];
}

describe('GET /:token', () => {
  it('shows the event', async () => {
    const { pageUrl } = await createInvitation(server, {
      location: 'Hall 2, Elm Park',
      note: 'Do come!',
    });

    expect(getText(await fetchPage(pageUrl))).toMatch(
      /Theo is turning 4.*Saturday, May 15 2 to 4 PM · Eastern Time.*Hall 2, Elm Park.*From Dana.*Do come!.*Dino dig/,
    );
  });

  it.each([
    ['Aisha Bello', 'Aisha Bello', 'Can you come, Aisha?'],
    ['Ava & Mia', 'Ava & Mia', 'Can you come, Ava & Mia?'],
    ['', 'You’re invited', 'Can you come?'],
  ])('addresses the guest named %j', async (name, address, question) => {
    const { pageUrl } = await createInvitation(server, { guests: [buildEmailRecipient({ name })] });

    const page = await fetchPage(pageUrl);

    expect([getText(page, '.address'), getText(page, 'legend')]).toEqual([address, question]);
  });

  it.each(['yes', 'maybe', 'no'])('preselects ?rsvp=%s', async (answer) => {
    const { pageUrl } = await createInvitation(server);

    const page = await fetchPage(`${pageUrl}?rsvp=${answer}`);

    expect(page.querySelector('[checked]')?.getAttribute('value')).toBe(answer);
  });

  it('accepts a trailing slash', async () => {
    const { pageUrl } = await createInvitation(server);

    expect((await fetch(`${pageUrl}/`)).status).toBe(200);
  });

  it('has no relative URL', async () => {
    const { pageUrl } = await createInvitation(server);

    expect(listUrls(await fetchPage(pageUrl)).filter((url) => !URL.canParse(url))).toEqual([]);
  });
});

describe('privacy', () => {
  it('sends restrictive headers', async () => {
    const { pageUrl } = await createInvitation(server);

    const { headers } = await fetch(pageUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'private, no-store',
      'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*unsafe)/),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('shows nothing of another guest', async () => {
    const { pageUrl, readPageUrl } = await createInvitation(server, {
      guests: [buildEmailRecipient(), buildSmsRecipient()],
    });
    const otherUrl = await readPageUrl(1);
    await postReply(otherUrl, { note: 'Private note' });

    const html = await (await fetch(pageUrl)).text();

    expect(html).not.toMatch(
      new RegExp(`Ben Carter|2025550112|Private note|${getToken(otherUrl)}`),
    );
  });

  it('previews the link with the schedule and catalogue art', async () => {
    const { pageUrl } = await createInvitation(server);

    const tags = (await fetchPage(pageUrl)).querySelectorAll('meta[property]');

    expect(
      Object.fromEntries(tags.map(({ attributes }) => [attributes.property, attributes.content])),
    ).toMatchObject({
      'og:title': 'Theo is turning 4',
      'og:description': 'Saturday, May 15, 2 to 4 PM',
      'og:image': expect.stringMatching(/\/catalogue\/designs\/dino-roar\/\w+\/link-preview\.jpg$/),
    });
  });
});

describe('cost', () => {
  async function listPageReads(guestCount: number) {
    const { pageUrl } = await createInvitation(server, { guests: buildRecipients(guestCount) });
    await server.dependencies.loadDesign('dino-roar');
    // Every document read and every query of the SDK goes through this method.
    const spy = jest.spyOn(server.firestore, 'requestStream');
    await fetchPage(pageUrl);
    const requests = spy.mock.calls.map(([method, , request]) => [
      method,
      request.documents?.length,
    ]);
    spy.mockRestore();
    return requests;
  }

  it.each([5, 50])(
    'reads the link, the event and the guest, then the potluck, polls and board, at %i guests',
    async (guestCount) => {
      expect(await listPageReads(guestCount)).toEqual([
        ['batchGetDocuments', 1],
        ['batchGetDocuments', 2],
        ...Array(3).fill(['runQuery', undefined]),
      ]);
    },
  );

  it('keeps the compressed page within 14,000 bytes', async () => {
    const { pageUrl } = await createInvitation(server);

    const { headers } = await fetch(pageUrl, { headers: { 'Accept-Encoding': 'br' } });

    expect(parseInt(headers.get('Content-Length')!)).toBeLessThanOrEqual(14_000);
  });
});

describe('an invalid link', () => {
  const NOT_FOUND = [404, 'This link is no longer available'];

  it.each(['', 'abc', 'a%2Fb', UNKNOWN_TOKEN, `${UNKNOWN_TOKEN}/event.ics`])(
    'explains /%s',
    async (path) => {
      const response = await fetch(`${server.settings.GUEST_PAGE_URL}/${path}`);

      expect(await readStatusAndHeading(response)).toEqual(NOT_FOUND);
    },
  );

  it.each(['yes', 'invalid'])('refuses the answer %j of a removed guest', async (rsvp) => {
    const { pageUrl, eventId, guests } = await createInvitation(server);
    await server.database.getGuests(eventId).doc(guests[0].id).delete();

    expect(await readStatusAndHeading(await postReply(pageUrl, { rsvp }))).toEqual(NOT_FOUND);
  });
});

describe('an oversized form', () => {
  it('is refused', async () => {
    const { pageUrl } = await createInvitation(server);

    expect((await postReply(pageUrl, { note: 'a'.repeat(70_000) })).status).toBe(413);
  });
});

describe('a failed read', () => {
  function fetchWithFailure() {
    jest
      .spyOn(server.firestore, 'getAll')
      .mockRejectedValue(new Error(`UNAVAILABLE: links/${UNKNOWN_TOKEN}`));
    return fetch(`${server.settings.GUEST_PAGE_URL}/${UNKNOWN_TOKEN}`);
  }

  it('shows the error page', async () => {
    expect(await readStatusAndHeading(await fetchWithFailure())).toEqual([
      500,
      'Something went wrong',
    ]);
  });

  it('is logged without the token', async () => {
    await fetchWithFailure();

    expect(readLogs()).toContain('UNAVAILABLE: links/[token]');
  });
});
