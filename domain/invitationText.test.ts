import { buildContent, buildPublishedEvent } from '@/tests/support/builders';
import { evaluateInTimeZone } from '@/tests/support/evaluateInTimeZone';
import {
  createInvitationMessage,
  formatMessageSms,
  formatMessageSubject,
  formatSenderName,
} from './eventMessage';
import type { SendableContent } from './eventValidation';
import { getCardText } from './invitationText';

function formatInvitationSubject(content: SendableContent) {
  return formatMessageSubject(content, createInvitationMessage(content));
}

function formatInvitationSms(content: SendableContent) {
  return formatMessageSms(content, createInvitationMessage(content));
}

describe.each(['UTC', 'Asia/Tokyo', 'Pacific/Honolulu'])(
  'a party on June 12 at 18:00 in Los Angeles, with the server in %s',
  (processTimeZone) => {
    let result: { startsAt: string; cardDateTime: string; sms: string };

    beforeAll(() => {
      result = evaluateInTimeZone(
        processTimeZone,
        `import { createInvitationMessage, formatMessageSms } from '@/domain/eventMessage';
         import { getCardText } from '@/domain/invitationText';
         import { buildContent } from '@/tests/support/builders';
         import { buildSchedule } from '@/tests/support/buildSchedule';
         const content = buildContent(
           buildSchedule({ date: '2027-06-12', startTime: '18:00', timeZone: 'America/Los_Angeles' }),
         );
         export const startsAt = content.startsAt;
         export const cardDateTime = getCardText(content, {}).dateTime;
         export const sms = formatMessageSms(content, createInvitationMessage(content));`,
      );
    });

    it('is stored as 01:00 UTC on June 13', () => {
      expect(result.startsAt).toBe('2027-06-13T01:00:00.000Z');
    });

    it('has its local time on the card', () => {
      expect(result.cardDateTime).toBe('Saturday, June 12 at 6 PM');
    });

    it('has its local time in the text message', () => {
      expect(result.sms).toContain('\nSaturday, June 12, 6 PM\n');
    });
  },
);

describe.each([
  'Zoë "Zo" O\'Hara / Ng & Co',
  'Ava & Mia <3 🎉',
  'Bring $$ & $& for pizza',
  '$t(invitation:messages.invitation.linkPrompt)',
])('the name or title %s', (text) => {
  const content = buildContent({ hostName: text, title: text });

  it('is exact on the card', () => {
    expect(getCardText(content, {})).toMatchObject({ title: text, host: text });
  });

  it('is exact in the subject', () => {
    expect(formatInvitationSubject(content)).toBe(`You’re invited: ${text}`);
  });

  it('is exact in the sender name', () => {
    expect(formatSenderName(text)).toBe(`${text} via Wrenvite`);
  });

  it('is exact in the text message', () => {
    expect(formatInvitationSms(content)).toContain(`${text} invited you: ${text}\n`);
  });
});

describe('a title with a line break', () => {
  const content = buildContent({ title: 'Theo\nis turning 4' });

  it('keeps the break on the card', () => {
    expect(getCardText(content, {}).title).toBe('Theo\nis turning 4');
  });

  it('is one line in the subject', () => {
    expect(formatInvitationSubject(content)).toBe('You’re invited: Theo is turning 4');
  });
});

describe('getCardText', () => {
  const defaultWording = { overline: 'Roar!', replyPrompt: 'RSVP to', footer: 'Wear boots' };

  it('names the host and the local day of the deadline', () => {
    const content = buildContent({ rsvpDeadline: '2027-05-11T03:59:59.999Z' });

    expect(getCardText(content, defaultWording).host).toBe('RSVP to Dana by May 10');
  });

  it('uses the wording of the host, also where it is empty', () => {
    const wording = { overline: 'Stomp!', footer: '' };

    expect(getCardText(buildContent({ wording }), defaultWording)).toMatchObject(wording);
  });

  it('leaves out the date and host lines of a new draft', () => {
    const content = buildContent({ startsAt: null, hostName: ' ' });

    expect(getCardText(content, defaultWording)).toMatchObject({ dateTime: '', host: '' });
  });
});

describe('formatInvitationSms', () => {
  it('puts the title, time, location and note on one line each', () => {
    const content = buildContent({ location: 'Hall 2\nElm Park', note: 'No gifts,\nplease' });

    expect(formatInvitationSms(content).split('\n')).toEqual([
      'Dana invited you: Theo is turning 4',
      'Saturday, May 15, 2 to 4 PM',
      'Hall 2, Elm Park',
      '"No gifts, please"',
      'RSVP or opt out:',
    ]);
  });
});

describe('a wedding on June 10, 2028', () => {
  it.each([
    ['2028-03-01T12:00:00.000Z', 'Saturday, June 10 at 4 PM'],
    ['2027-01-09T12:00:00.000Z', 'Saturday, June 10, 2028 at 4 PM'],
  ])('that was sent at %s reads "%s"', (sentAt, expectedText) => {
    const event = buildPublishedEvent({ startsAt: '2028-06-10T20:00:00.000Z', sentAt });

    expect(getCardText(event, {}).dateTime).toBe(expectedText);
  });
});
