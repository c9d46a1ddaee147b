import { createDefaultReplyOptions } from '@/domain/replyOptions';
import { markPastEvents } from '@/functions/src/events/markPastEvents';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { buildSchedule } from '@/tests/support/buildSchedule';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { createInvitation, fetchPage, getText, postReply } from '@/tests/support/server/guestPages';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';

const server = setUpTestServer();
let event;

beforeEach(async () => {
  event = await createInvitation(server, {
    ...buildSchedule({ date: '2027-09-04', isAllDay: true, timeZone: 'Europe/Berlin' }),
    kind: 'saveTheDate',
    designId: 'hand-tied',
    title: 'Ana and Jo',
    location: '',
    replyOptions: createDefaultReplyOptions(),
    guests: [buildEmailRecipient(), buildSmsRecipient()],
  });
});

describe('a save-the-date for 2027-09-04, made in Berlin', () => {
  it('names September 4 and no time in its email, text and page', async () => {
    await server.runDeliveryJobs();

    const texts = [
      ...server.relay.messages.map(({ text }) => text),
      getText(await fetchPage(event.pageUrl)),
    ];
    expect(texts).toEqual(
      Array(3).fill(expect.stringMatching(/Saturday, September 4.*Invitation to follow/s)),
    );
    expect(texts.join()).not.toMatch(/\d\s[AP]M/);
  });

  it.each([
    ['sent', 'in the last minute of that day in Honolulu', '2027-09-05T09:59:00.000Z'],
    ['past', 'once that day has ended everywhere', '2027-09-05T12:00:00.000Z'],
  ])('is %s %s', async (status, _name, now) => {
    server.clock.now = now;

    await markPastEvents(server.dependencies);

    expect((await event.readEvent()).status).toBe(status);
  });

  it('is an all-day calendar entry', async () => {
    const response = await fetch(`${event.pageUrl}/event.ics`);

    expect((await response.text()).split('\r\n')).toEqual(
      expect.arrayContaining(['DTSTART;VALUE=DATE:20270904', 'DTEND;VALUE=DATE:20270905']),
    );
  });

  it('takes no reply', async () => {
    const { status } = await postReply(event.pageUrl);

    expect([status, (await event.readGuest()).rsvp]).toEqual([409, 'pending']);
  });

  it('cannot have a shared link', async () => {
    await expectRefusal(
      server.call('updateEventLink', { action: 'open', eventId: event.eventId }),
      { reason: 'invalidRequest' },
    );
  });
});
