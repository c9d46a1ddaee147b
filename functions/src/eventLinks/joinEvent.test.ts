import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/domain/limits';
import { DAY_MS } from '@/domain/primitives';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { isSuppressed } from '@/functions/src/suppressions/suppressions';
import { buildRecipients, buildReplyOptions } from '@/tests/support/builders';
import { buildReply } from '@/tests/support/replyBuilders';
import { HOST } from '@/tests/support/server/createTestServer';
import { listDeliveries, listReceivedAddresses } from '@/tests/support/server/deliveries';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import {
  fetchPage,
  getText,
  getToken,
  parseResponse,
  postForm,
  postReply,
} from '@/tests/support/server/guestPages';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
let event;

beforeEach(async () => {
  event = await createSharedEvent(server, {
    rsvpDeadline: '2027-05-11T03:59:59.999Z',
    replyOptions: buildReplyOptions({ asksChildNames: true, asksAllergies: true }),
  });
});

function getRedirectUrl({ headers }) {
  return headers.get('Location').replace('#reply', '');
}

async function readRefusal(response) {
  return [response.status, getText(await parseResponse(response), '[role=alert]')];
}

describe('a parent who replies through the link', () => {
  it('becomes a guest with their reply', async () => {
    await event.postJoinForm({
      contact: '(202) 555-0143',
      kids: '1',
      childNames: 'Ava',
      allergies: 'Peanuts',
    });

    expect(await event.listGuests()).toMatchObject([
      {
        name: 'Priya Nair',
        phoneE164: '+12025550143',
        channel: 'sms',
        rsvp: 'yes',
        answers: { childNames: 'Ava', allergies: 'Peanuts' },
      },
    ]);
  });

  it('is taken to a personal page', async () => {
    const response = await event.postJoinForm();

    expect(getText(await fetchPage(getRedirectUrl(response)))).toContain('See you there, Priya!');
  });

  it('is added and emailed once if the form is submitted twice at once', async () => {
    const fields = { formId: randomUUID() };

    const [first, second] = await Promise.all([
      event.postJoinForm(fields),
      event.postJoinForm(fields),
    ]);
    await server.runDeliveryJobs();

    expect(getRedirectUrl(first)).toBe(getRedirectUrl(second));
    expect(listReceivedAddresses(server)).toEqual(['priya@example.com']);
  });

  it('can go back to the same form and add an allergy', async () => {
    const formId = randomUUID();
    await event.postJoinForm({ formId });

    await event.postJoinForm({ formId, allergies: 'Peanuts' });

    expect(await event.listGuests()).toMatchObject([{ answers: { allergies: 'Peanuts' } }]);
  });

  it('gets the form back as typed if the contact is invalid', async () => {
    const response = await event.postJoinForm({ contact: '555-0', allergies: '"Nuts" & <egg>' });

    const page = await parseResponse(response);
    expect(getText(page)).toContain('Enter an email address, or a mobile number');
    expect(page.querySelector('[name=allergies]').getAttribute('value')).toBe('"Nuts" & <egg>');
  });
});

describe('24 parents who reply at once', () => {
  it('are all counted', async () => {
    await Promise.all(
      buildRecipients(24).map(({ email }) => event.postJoinForm({ contact: email })),
    );

    expect(await event.readSummary()).toMatchObject({ yes: 24, adults: 24 });
  });
});

describe('a contact that is already on the list', () => {
  const fields = { name: 'Someone Else', contact: ' Priya@Example.com', rsvp: 'no' };

  beforeEach(() => event.postJoinForm({ allergies: 'Peanuts' }));

  it('neither shows nor changes the reply', async () => {
    const page = await parseResponse(await event.postJoinForm(fields));

    expect(getText(page, 'h1')).toBe('You’re already on the list');
    expect(page.toString()).not.toMatch(/Peanuts|Nair/);
    expect(await event.listGuests()).toMatchObject([{ name: 'Priya Nair', rsvp: 'yes' }]);
  });

  it("gets the guest's link again", async () => {
    await event.postJoinForm(fields);
    await server.runDeliveryJobs();

    const [{ text }] = server.relay.messages;
    expect(server.relay.messages).toMatchObject(Array(2).fill({ to: 'priya@example.com', text }));
  });

  it('is rate limited', async () => {
    const [{ id }] = await event.listGuests();
    await exhaustRateLimit(server, 'linkResendsPerGuest', id);

    expect((await event.postJoinForm(fields)).status).toBe(429);
  });
});

describe("the unverified link of someone who typed another person's address", () => {
  let unverifiedUrl;

  beforeEach(async () => {
    unverifiedUrl = getRedirectUrl(await event.postJoinForm());
  });

  it('is revoked when the real guest replies through the emailed link', async () => {
    const [{ linkToken }] = await listDeliveries(server);

    await postReply(getGuestPageUrl(server.settings, linkToken), { allergies: 'Peanuts' });

    expect((await fetch(unverifiedUrl)).status).toBe(404);
  });

  it('is revoked when a host records a reply', async () => {
    const [{ id: guestId, eventId, respondedAt }] = await event.listGuests();

    await server.call('updateGuests', {
      action: 'recordReply',
      eventId,
      guestId,
      respondedAt,
      reply: buildReply(),
    });

    expect((await fetch(unverifiedUrl)).status).toBe(404);
  });

  it('cannot opt the address out', async () => {
    const { status } = await postForm(`${unverifiedUrl}/opt-out`);

    expect([status, await isSuppressed(server.database, 'priya@example.com')]).toEqual([
      403,
      false,
    ]);
  });
});

describe("the link's limits", () => {
  it('admit one of two parents who ask for the last of 500 entries at once', async () => {
    const batch = server.firestore.batch();
    for (const recipient of buildRecipients(LIMITS.guestsPerEvent - 1))
      batch.create(server.database.getGuests(event.eventId).doc(recipient.id), recipient);
    await batch.commit();

    const responses = await Promise.all([
      event.postJoinForm(),
      event.postJoinForm({ contact: 'lee@example.com' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  it("do not reveal that the owner's send limit is the reason", async () => {
    await exhaustRateLimit(server, 'messagesPerOwner', HOST.id);

    expect(await readRefusal(await event.postJoinForm())).toEqual([
      409,
      expect.stringContaining('can’t take more guests'),
    ]);
  });

  it('refuse too many replies in an hour', async () => {
    await exhaustRateLimit(server, 'joinsPerEventLink', getToken(event.linkUrl));

    expect(await readRefusal(await event.postJoinForm())).toEqual([
      429,
      expect.stringContaining('try again in 60 minutes'),
    ]);
  });

  it('refuse a reply after the deadline', async () => {
    server.clock.advance(10 * DAY_MS);

    expect(await readRefusal(await event.postJoinForm())).toEqual([
      409,
      expect.stringContaining('replies had already closed'),
    ]);
  });
});
