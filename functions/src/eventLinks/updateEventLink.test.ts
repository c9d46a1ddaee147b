import { getGuestPageUrl } from '@/functions/src/links/links';
import { buildRecipients, buildReplyOptions, TEST_NOW } from '@/tests/support/builders';
import { STRANGER } from '@/tests/support/server/createTestServer';
import { listReceivedAddresses } from '@/tests/support/server/deliveries';
import { createSharedEvent } from '@/tests/support/server/eventLinks';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { fetchPage, getText, getToken } from '@/tests/support/server/guestPages';
import { runSchedulerAt } from '@/tests/support/server/runSchedulerAt';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readUser } from '@/tests/support/server/subscriptions';

const server = setUpTestServer();

describe("turning on a draft's link", () => {
  it('marks an event without guests as sent', async () => {
    const event = await createSharedEvent(server);

    expect(await event.readEvent()).toMatchObject({ status: 'sent', shareLink: { isOpen: true } });
  });

  it('keeps its guests and delivers nothing', async () => {
    const event = await createSharedEvent(server, { guests: buildRecipients(1) });

    await runSchedulerAt(server, TEST_NOW);

    expect(await event.listGuests()).toMatchObject([{ delivery: { status: 'unsent' } }]);
    expect(server.relay.messages).toEqual([]);
  });

  it('counts those guests against the monthly allowance', async () => {
    await createSharedEvent(server, { guests: buildRecipients(2) });

    expect((await readUser(server)).recipientUsage.count).toBe(2);
  });

  it('lets a later Send invite those guests once', async () => {
    const event = await createSharedEvent(server, { guests: buildRecipients(1) });

    await event.send();
    await event.send();
    await server.runDeliveryJobs();

    expect(listReceivedAddresses(server)).toEqual(['guest0@example.com']);
  });
});

describe("an event's link", () => {
  let event;

  beforeEach(async () => {
    event = await createSharedEvent(server, {
      replyOptions: buildReplyOptions({ showsAttendees: true }),
    });
  });

  it('shows nothing of any guest', async () => {
    await event.postJoinForm({ note: 'Running late' });

    const page = await fetchPage(event.linkUrl);

    expect(getText(page, 'h1')).toBe('Theo is turning 4');
    expect(page.toString()).not.toMatch(/priya|running late/i);
  });

  it('has a chat preview with catalogue art and no address', async () => {
    const page = await fetchPage(event.linkUrl);

    expect(page.querySelector('[property="og:image"]').getAttribute('content')).toContain(
      server.settings.CATALOGUE_URL,
    );
    expect(page.querySelector('head').toString()).not.toContain('Fernhollow');
  });

  it('shows and takes nothing once it is closed', async () => {
    await event.updateLink({ action: 'close' });

    const responses = await Promise.all([
      ...['', '/event.ics', '/images/0/card.jpg'].map((path) => fetch(event.linkUrl + path)),
      event.postJoinForm(),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });

  it('works again at the same URL once it is reopened', async () => {
    await event.updateLink({ action: 'close' });

    await event.updateLink({ action: 'open' });

    expect((await fetch(event.linkUrl)).status).toBe(200);
  });

  it('is replaced once by a repeated request, and personal links stay', async () => {
    const personalUrl = (await event.postJoinForm()).headers.get('Location');
    const request = { action: 'replace', previousUrl: event.linkUrl };
    await event.updateLink(request);
    const { shareLink } = await event.readEvent();

    await event.updateLink(request);

    const responses = await Promise.all(
      [event.linkUrl, shareLink.url, personalUrl].map((url) => fetch(url)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 200, 200]);
  });

  it('cannot be changed by another user', async () => {
    await expectRefusal(event.updateLink({ action: 'close' }, STRANGER), {
      reason: 'eventNotFound',
    });
  });

  it("has a token that does not open a guest's page", async () => {
    const { status } = await fetch(getGuestPageUrl(server.settings, getToken(event.linkUrl)));

    expect(status).toBe(404);
  });
});
