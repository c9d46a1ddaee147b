import { HOUR_MS } from '@/domain/primitives';
import { RSVP_ANSWERS } from '@/domain/rsvp';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { buildRecipients, TEST_NOW } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import {
  createInvitation,
  exhaustFormLimit,
  fetchPage,
  getText,
  parseResponse,
  postForm,
  postReply,
} from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const DEADLINE = '2027-05-11T03:59:59.999Z';
const TYPED_FIELDS = { rsvp: 'maybe', adults: '2', kids: '3', note: 'Late & <hungry>' };
const server = setUpTestServer();
let invitation: Awaited<ReturnType<typeof createInvitation>>;

captureLogs();
beforeEach(async () => {
  invitation = await createInvitation(server, { rsvpDeadline: DEADLINE });
});

async function readRefusedForm(response: Response) {
  const page = await parseResponse(response);
  const getValue = (selector: string) => page.querySelector(selector)?.getAttribute('value');
  return {
    status: response.status,
    message: getText(page, '[role=alert]'),
    fields: {
      rsvp: getValue('[checked]'),
      adults: getValue('#adults'),
      kids: getValue('#kids'),
      note: getText(page, '#note'),
    },
  };
}

describe('a reply of "yes, 2 adults, 1 kid"', () => {
  const fields = { adults: '2', kids: '1', note: ' Hooray!\r\nSee you ' };

  it('is stored on the guest', async () => {
    await postReply(invitation.pageUrl, fields);

    expect(await invitation.readGuest()).toMatchObject({
      rsvp: 'yes',
      adults: 2,
      kids: 1,
      note: 'Hooray!\nSee you',
      respondedAt: TEST_NOW,
      openedAt: TEST_NOW,
    });
  });

  it('moves the totals', async () => {
    await postReply(invitation.pageUrl, fields);

    expect(await invitation.readSummary()).toMatchObject({
      yes: 1,
      pending: 0,
      adults: 2,
      kids: 1,
    });
  });

  it('redirects to the public URL of the page', async () => {
    const { status, headers } = await postReply(invitation.pageUrl, fields);

    expect([status, headers.get('Location')]).toEqual([303, `${invitation.pageUrl}#reply`]);
  });

  it('is confirmed on the page', async () => {
    await postReply(invitation.pageUrl, fields);

    expect(getText(await fetchPage(invitation.pageUrl))).toContain('Yes · 2 adults, 1 child');
  });

  it('is counted once when it is sent twice at the same time', async () => {
    await Promise.all([
      postReply(invitation.pageUrl, fields),
      postReply(invitation.pageUrl, fields),
    ]);

    expect(await invitation.readSummary()).toMatchObject({
      yes: 1,
      pending: 0,
      adults: 2,
      kids: 1,
    });
  });

  it('leaves the totals when it is changed to "maybe"', async () => {
    await postReply(invitation.pageUrl, fields);

    await postReply(invitation.pageUrl, { rsvp: 'maybe' });

    expect(await invitation.readSummary()).toMatchObject({
      yes: 0,
      adults: 0,
      kids: 0,
      maybe: 1,
      maybeAdults: 1,
    });
  });
});

describe('a "no" with 3 adults', () => {
  it('stores 0 adults and 0 kids', async () => {
    await postReply(invitation.pageUrl, { rsvp: 'no', adults: '3', kids: '2' });

    expect(await invitation.readGuest()).toMatchObject({ rsvp: 'no', adults: 0, kids: 0 });
  });
});

describe('200 simultaneous replies', () => {
  it('are all counted exactly', async () => {
    const { eventId, readSummary } = await createInvitation(server, {
      guests: buildRecipients(200),
    });
    const { docs } = await server.database.links.where('eventId', '==', eventId).get();

    const responses = await Promise.all(
      docs.map(({ id }, index) =>
        postReply(getGuestPageUrl(server.settings, id), {
          rsvp: RSVP_ANSWERS[index % 3],
          adults: '2',
          kids: '1',
        }),
      ),
    );

    expect({
      errorCount: responses.filter(({ status }) => status !== 303).length,
      ...(await readSummary()),
    }).toEqual({
      errorCount: 0,
      yes: 67,
      maybe: 67,
      no: 66,
      pending: 0,
      adults: 134,
      kids: 67,
      maybeAdults: 134,
      maybeKids: 67,
    });
  });
});

describe('a reply in the last millisecond of the deadline', () => {
  it('is saved', async () => {
    server.clock.now = DEADLINE;

    await postReply(invitation.pageUrl);

    expect((await invitation.readGuest()).rsvp).toBe('yes');
  });
});

describe.each([
  {
    state: 'the deadline has passed',
    now: '2027-05-11T04:00:00.000Z',
    status: 'sent',
    heading: 'Replies are closed',
  },
  {
    state: 'the event has ended',
    now: '2027-05-15T20:00:00.000Z',
    status: 'sent',
    heading: 'This event has ended',
  },
  {
    state: 'the event is cancelled',
    now: TEST_NOW,
    status: 'cancelled',
    heading: 'This event is cancelled',
  },
] as const)('when $state', ({ now, status, heading }) => {
  beforeEach(async () => {
    server.clock.now = now;
    await server.database.events.doc(invitation.eventId).update({ status });
  });

  it('replaces the form by the reason and a link to the host', async () => {
    const page = await fetchPage(invitation.pageUrl);

    expect({
      form: page.querySelector('form'),
      heading: getText(page, '#reply h2'),
      link: page.querySelector('#reply a')?.getAttribute('href'),
    }).toEqual({
      form: null,
      heading,
      link: 'mailto:dana@example.com?subject=Theo%20is%20turning%204',
    });
  });

  it('refuses a reply', async () => {
    const response = await postReply(invitation.pageUrl);

    expect([response.status, (await invitation.readGuest()).rsvp]).toEqual([409, 'pending']);
  });

  it('shows what the refused reply said', async () => {
    const page = await parseResponse(await postReply(invitation.pageUrl, TYPED_FIELDS));

    expect(getText(page, '[role=alert] + p')).toBe('Maybe · 2 adults, 3 children\nLate & <hungry>');
  });
});

describe('a refused form', () => {
  it('keeps an invalid value', async () => {
    const fields = { ...TYPED_FIELDS, kids: '21' };

    const response = await postReply(invitation.pageUrl, fields);

    expect(await readRefusedForm(response)).toEqual({
      status: 422,
      message: expect.stringContaining('Please check it'),
      fields,
    });
  });

  it('says when the rate limit ends and keeps the values', async () => {
    await exhaustFormLimit(server, invitation.pageUrl);

    const response = await postReply(invitation.pageUrl, TYPED_FIELDS);

    expect(await readRefusedForm(response)).toEqual({
      status: 429,
      message: expect.stringContaining('in 60 minutes'),
      fields: TYPED_FIELDS,
    });
  });

  it.each([
    ['the write fails', ['runTransaction']],
    ['reads fail as well', ['runTransaction', 'getAll']],
  ] as const)('keeps the values when %s', async (_description, methods) => {
    for (const method of methods)
      jest.spyOn(server.firestore, method).mockRejectedValue(new Error('UNAVAILABLE'));

    const response = await postReply(invitation.pageUrl, TYPED_FIELDS);

    expect(await readRefusedForm(response)).toEqual({
      status: 500,
      message: expect.stringContaining('couldn’t save'),
      fields: TYPED_FIELDS,
    });
  });
});

describe('POST /:token/opened', () => {
  it('records only the first time', async () => {
    await postForm(`${invitation.pageUrl}/opened`);
    server.clock.advance(HOUR_MS);

    await postForm(`${invitation.pageUrl}/opened`);

    expect((await invitation.readGuest()).openedAt).toBe(TEST_NOW);
  });
});
