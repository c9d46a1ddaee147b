import { parse } from 'node-html-parser';
import PostalMime from 'postal-mime';
import type { EventContent } from '@/domain/event';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { createInvitation, fetchPage, getText, listUrls } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();

/** Invites one guest by email and one by text, and returns what they receive. */
async function deliverInvitation(content: Partial<EventContent> = {}, name = 'Aisha Bello') {
  const guests = [buildEmailRecipient({ name }), buildSmsRecipient()];
  const invitation = await createInvitation(server, { ...content, guests });
  await server.runDeliveryJobs();
  const findMessage = (expectedChannel: string) =>
    server.relay.messages.find(({ channel }) => channel === expectedChannel)!;
  const email = await PostalMime.parse(findMessage('email').source);
  const emailPage = parse(email.html!);
  const page = await fetchPage(invitation.pageUrl);
  const texts = {
    page: getText(page),
    emailHtml: getText(emailPage),
    emailText: email.text,
    sms: findMessage('sms').text,
  };
  return { ...invitation, email, emailPage, page, texts };
}

function matchEveryText(expected: string) {
  const matcher = expect.stringContaining(expected);
  return { page: matcher, emailHtml: matcher, emailText: matcher, sms: matcher };
}

describe('an invitation email', () => {
  it('links to the page, each answer, the calendar, directions and the opt-out', async () => {
    const { email, emailPage, pageUrl } = await deliverInvitation();

    const expected = expect.arrayContaining([
      ...['', '?rsvp=yes', '?rsvp=maybe', '?rsvp=no', '/event.ics', '/opt-out'].map(
        (suffix) => pageUrl + suffix,
      ),
      'https://www.google.com/maps/search/?api=1&query=48+Fernhollow+Lane',
    ]);
    expect({ html: listUrls(emailPage), text: email.text!.match(/http\S+/g) }).toEqual({
      html: expected,
      text: expected,
    });
  });

  it('has headers for replies and for the one-click opt-out', async () => {
    const { email, pageUrl } = await deliverInvitation();

    expect(Object.fromEntries(email.headers.map(({ key, value }) => [key, value]))).toMatchObject({
      'reply-to': 'dana@example.com',
      'list-unsubscribe': `<${pageUrl}/opt-out>`,
      'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
    });
  });
});

describe('an invitation email with images off', () => {
  it.each(['emailHtml', 'emailText'] as const)('has the whole event in %s', async (part) => {
    const { texts } = await deliverInvitation({ note: 'Do come!' });

    expect(texts[part]).toMatch(
      /Theo is turning 4.*Saturday, May 15, 2 to 4 PM.*48 Fernhollow Lane.*Hosted by Dana.*Do come!.*Dino dig/s,
    );
  });

  it('has one image, a linked JPEG with a description', async () => {
    const { emailPage } = await deliverInvitation();

    expect(
      emailPage.querySelectorAll('img, svg').map(({ attributes }) => attributes),
    ).toMatchObject([
      { src: expect.stringMatching(/^http.*\.jpg$/), alt: expect.stringMatching(/\w/) },
    ]);
  });
});

describe('a mail scanner that follows every link', () => {
  it('leaves the guest pending, unopened and subscribed with HEAD and GET', async () => {
    const { emailPage, page, pageUrl, readGuest } = await deliverInvitation();
    const ownUrls = [emailPage, page].flatMap(listUrls).filter((url) => url.startsWith(pageUrl));

    const responses = await Promise.all(
      ['HEAD', 'GET'].flatMap((method) => ownUrls.map((url) => fetch(url, { method }))),
    );

    expect({
      ...(await readGuest()),
      statuses: [...new Set(responses.map(({ status }) => status))],
      isOptedOut: (await server.database.getSuppression('aisha@example.com').get()).exists,
    }).toMatchObject({ statuses: [200], rsvp: 'pending', openedAt: null, isOptedOut: false });
  });
});

describe('the host Zoë "Zo" O\'Hara / Ng & Co', () => {
  const hostName = 'Zoë "Zo" O\'Hara / Ng & Co';

  it('is exact in the page, the email and the text message', async () => {
    expect((await deliverInvitation({ hostName })).texts).toEqual(matchEveryText(hostName));
  });

  it('is exact in the sender and the subject', async () => {
    const { email } = await deliverInvitation({ hostName, title: hostName });

    expect(email).toMatchObject({
      from: { name: `${hostName} via Wrenvite` },
      subject: `You’re invited: ${hostName}`,
    });
  });
});

describe('the host "Rivera, Sam" and the guest "Lee, Jo"', () => {
  it('are one sender and one recipient', async () => {
    const { email } = await deliverInvitation({ hostName: 'Rivera, Sam' }, 'Lee, Jo');

    expect(email).toMatchObject({
      from: { name: 'Rivera, Sam via Wrenvite' },
      to: [{ name: 'Lee, Jo', address: 'aisha@example.com' }],
    });
  });
});

describe('a title with special characters', () => {
  it.each([
    'Ava & Mia <3 🎉',
    '</title><b>Party</b>',
    "{{name}} $t(brandName) $& $' $$",
    'عيد ميلاد ليلى',
  ])('is exact in the page, the email and the text message: %s', async (title) => {
    expect((await deliverInvitation({ title })).texts).toEqual(matchEveryText(title));
  });

  it('is exact in the head of the page', async () => {
    const title = "</title> $& $' $$";

    expect(getText((await deliverInvitation({ title })).page, 'title')).toBe(title);
  });
});

describe('a title with a line break', () => {
  const title = 'Party\r\nBcc: sam@example.com';

  it('adds no mail header', async () => {
    const { email } = await deliverInvitation({ title });

    expect(email.headers.map(({ key }) => key)).not.toContain('bcc');
  });

  it('is shown on one line', async () => {
    expect((await deliverInvitation({ title })).texts).toEqual(
      matchEveryText('Party Bcc: sam@example.com'),
    );
  });
});
